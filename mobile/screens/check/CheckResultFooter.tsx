import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import ButtonRow from '@/components/ButtonRow'
import ProgressBar from '@/components/ProgressBar'
import { useAction } from '@/hooks/useAction'
import { requirePremium } from '@/navigation/requirePremium'
import type { Check } from '@/services/checkService'
import { createCheckReport, useReportProgress } from '@/stores/checkReports'
import { useDocuments } from '@/stores/documents'

interface CheckResultFooterProps {
  check: Check
}

const CheckResultFooter = ({ check }: CheckResultFooterProps) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const report = useDocuments().find(({ id }) => id === check.reportDocumentId)
  const progress = useReportProgress((progressByCheckId) => progressByCheckId[check.id])
  const isPrinting = progress !== undefined

  const reportCreation = useAction(async () => {
    if (await requirePremium()) {
      await createCheckReport(check)
    }
  })

  const reportButton = report
    ? {
        label: t('checks.result.openReport'),
        onPress: () => navigation.navigate('DocumentViewer', { documentId: report.id }),
      }
    : {
        label: t('checks.result.createReport'),
        isLoading: isPrinting,
        onPress: reportCreation.run,
      }

  return (
    <>
      {isPrinting && <ProgressBar label={t('checks.result.createReport')} progress={progress} />}
      <ButtonRow
        secondary={{
          label: t('checks.result.compare'),
          onPress: () => navigation.navigate('CheckSelection', { checkId: check.id }),
        }}
        primary={reportButton}
      />
    </>
  )
}

export default CheckResultFooter

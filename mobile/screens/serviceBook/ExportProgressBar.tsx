import { useTranslation } from 'react-i18next'

import AppText from '@/components/AppText'
import ProgressBar from '@/components/ProgressBar'
import type { ExportProgress } from '@/stores/historyExport'

const ExportProgressBar = ({ completedCount, totalCount }: ExportProgress) => {
  const { t } = useTranslation()
  const label =
    completedCount < totalCount
      ? t('serviceBook.export.preparing', { completedCount, totalCount })
      : t('serviceBook.export.printing')

  return (
    <>
      <AppText variant="caption" isSecondary>
        {label}
      </AppText>
      {/* Starting and printing count as one step each. */}
      <ProgressBar label={label} progress={(completedCount + 1) / (totalCount + 2)} />
    </>
  )
}

export default ExportProgressBar

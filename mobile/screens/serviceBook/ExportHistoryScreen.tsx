import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import AppText from '@/components/AppText'
import Button from '@/components/Button'
import Card from '@/components/Card'
import MissingRecordScreen from '@/components/MissingRecordScreen'
import Screen from '@/components/Screen'
import SectionHeading from '@/components/SectionHeading'
import { useAction } from '@/hooks/useAction'
import { requirePremium } from '@/navigation/requirePremium'
import type { ScreenProps } from '@/navigation/types'
import CostsChoice from '@/screens/serviceBook/CostsChoice'
import ExportProgressBar from '@/screens/serviceBook/ExportProgressBar'
import HistoryContentsCard from '@/screens/serviceBook/HistoryContentsCard'
import IncompleteExport from '@/screens/serviceBook/IncompleteExport'
import { exportHistory } from '@/stores/historyExport'
import type { ExportProgress, ExportResult } from '@/stores/historyExport'
import { useServiceEntries } from '@/stores/serviceEntries'
import { vehicles } from '@/stores/vehicles'
import { playHaptic } from '@/utils/haptics'
import { countHistory } from '@/utils/serviceEntries'
import { showToast } from '@/utils/toast'

const ExportHistoryScreen = ({ navigation, route }: ScreenProps<'ExportHistory'>) => {
  const { t } = useTranslation()
  const vehicle = vehicles.useRecord(route.params.vehicleId)
  const entries = useServiceEntries(route.params.vehicleId)
  const [includeCostsAndReceipts, setIncludeCostsAndReceipts] = useState(true)
  const [progress, setProgress] = useState<ExportProgress>({ completedCount: 0, totalCount: 0 })
  const [incompleteResult, setIncompleteResult] = useState<ExportResult>()

  const openDocument = (documentId: string): void =>
    navigation.replace('DocumentViewer', { documentId })

  const createDocument = useAction(async () => {
    if (!vehicle || !(await requirePremium())) {
      return
    }
    const request = { vehicle, entries, includeCostsAndReceipts, onProgress: setProgress }
    const result = await exportHistory(request)
    playHaptic('success')
    if (!navigation.isFocused()) {
      showToast(t('serviceBook.export.saved'))
    } else if (result.unreadableFiles.length > 0) {
      setIncompleteResult(result)
    } else {
      openDocument(result.documentId)
    }
  })

  const title = t('serviceBook.export.title')
  if (!vehicle) {
    return <MissingRecordScreen title={title} record="vehicle" />
  }
  if (incompleteResult) {
    const { documentId, unreadableFiles } = incompleteResult
    return (
      <Screen
        title={title}
        footer={
          <Button
            label={t('serviceBook.export.openPdf')}
            onPress={() => openDocument(documentId)}
          />
        }
      >
        <IncompleteExport unreadableFiles={unreadableFiles} />
      </Screen>
    )
  }

  const footer = (
    <>
      {createDocument.isPending && <ExportProgressBar {...progress} />}
      <Button
        icon="file-pdf-box"
        label={t('serviceBook.export.create')}
        onPress={createDocument.run}
        isLoading={createDocument.isPending}
      />
    </>
  )

  return (
    <Screen title={title} footer={footer}>
      <SectionHeading title={t('serviceBook.export.contents')} />
      <HistoryContentsCard
        vehicle={vehicle}
        counts={countHistory(entries)}
        includeCostsAndReceipts={includeCostsAndReceipts}
      />
      <AppText variant="caption" isSecondary>
        {t('serviceBook.export.hint')}
      </AppText>
      <Card>
        <CostsChoice
          value={includeCostsAndReceipts}
          onSelect={setIncludeCostsAndReceipts}
          isReadOnly={createDocument.isPending}
        />
      </Card>
    </Screen>
  )
}

export default ExportHistoryScreen

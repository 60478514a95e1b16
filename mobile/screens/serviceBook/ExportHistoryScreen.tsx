import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import AppText from '@/components/AppText'
import Banner from '@/components/Banner'
import Button from '@/components/Button'
import Card from '@/components/Card'
import MissingRecordScreen from '@/components/MissingRecordScreen'
import ProgressBar from '@/components/ProgressBar'
import Screen from '@/components/Screen'
import SectionHeading from '@/components/SectionHeading'
import { useAction } from '@/hooks/useAction'
import { requirePremium } from '@/navigation/requirePremium'
import type { ScreenProps } from '@/navigation/types'
import type { HistoryFile } from '@/pdf/serviceHistory'
import CostsChoice from '@/screens/serviceBook/CostsChoice'
import HistoryContentsCard from '@/screens/serviceBook/HistoryContentsCard'
import { exportHistory } from '@/stores/historyExport'
import type { ExportProgress } from '@/stores/historyExport'
import { useServiceEntries } from '@/stores/serviceEntries'
import { vehicles } from '@/stores/vehicles'
import { formatDate, joinDetails } from '@/utils/format'
import { playHaptic } from '@/utils/haptics'
import { countHistory, getEntryTitle } from '@/utils/serviceEntries'
import { showToast } from '@/utils/toast'

const ExportHistoryScreen = ({ navigation, route }: ScreenProps<'ExportHistory'>) => {
  const { t } = useTranslation()
  const vehicle = vehicles.useRecord(route.params.vehicleId)
  const entries = useServiceEntries(route.params.vehicleId)
  const [includeCostsAndReceipts, setIncludeCostsAndReceipts] = useState(true)
  const [progress, setProgress] = useState<ExportProgress>({ completedCount: 0, totalCount: 0 })
  const [incompleteResult, setIncompleteResult] =
    useState<Awaited<ReturnType<typeof exportHistory>>>()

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

  const nameFile = ({ entry, attachment }: HistoryFile): string =>
    joinDetails(
      attachment.fileName ?? t(`files.kinds.${attachment.kind}`),
      getEntryTitle(entry),
      formatDate(entry.date),
    )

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
        <Card>
          <AppText role="heading" variant="subtitle">
            {t('serviceBook.export.unreadableTitle')}
          </AppText>
          <AppText isSecondary>{t('serviceBook.export.unreadableMessage')}</AppText>
          {unreadableFiles.map((file) => (
            <Banner key={file.attachment.id} icon="file-alert-outline" message={nameFile(file)} />
          ))}
        </Card>
      </Screen>
    )
  }

  const { completedCount, totalCount } = progress
  const progressLabel =
    completedCount < totalCount
      ? t('serviceBook.export.preparing', { completedCount, totalCount })
      : t('serviceBook.export.printing')
  const footer = (
    <>
      {createDocument.isPending && (
        <>
          <AppText variant="caption" isSecondary>
            {progressLabel}
          </AppText>
          {/* Starting and printing count as one step each. */}
          <ProgressBar label={progressLabel} progress={(completedCount + 1) / (totalCount + 2)} />
        </>
      )}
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

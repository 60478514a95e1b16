import { useTranslation } from 'react-i18next'

import AppText from '@/components/AppText'
import AttachmentGrid from '@/components/attachments/AttachmentGrid'
import Button from '@/components/Button'
import Card from '@/components/Card'
import MissingRecordScreen from '@/components/MissingRecordScreen'
import Screen from '@/components/Screen'
import { useAction } from '@/hooks/useAction'
import type { ScreenProps } from '@/navigation/types'
import ServiceEntrySummary from '@/screens/serviceBook/ServiceEntrySummary'
import type { ServiceEntry } from '@/services/serviceEntryService'
import { requestConfirmation } from '@/stores/dialog'
import { removeServiceEntry, serviceEntries } from '@/stores/serviceEntries'
import { formatDate } from '@/utils/format'
import { ATTACHMENT_KINDS, getEntryTitle } from '@/utils/serviceEntries'
import { showToast } from '@/utils/toast'

const ServiceEntryScreen = ({ navigation, route }: ScreenProps<'ServiceEntry'>) => {
  const { t } = useTranslation()
  const entry = serviceEntries.useRecord(route.params.entryId)

  const deletion = useAction(async (entryToDelete: ServiceEntry) => {
    const isConfirmed = await requestConfirmation({
      title: t('serviceBook.entry.deleteTitle'),
      message: t('serviceBook.entry.deleteMessage', {
        title: getEntryTitle(entryToDelete),
        date: formatDate(entryToDelete.date),
      }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    })
    if (isConfirmed) {
      navigation.goBack()
      await removeServiceEntry(entryToDelete)
      showToast(t('serviceBook.entry.deleted'))
    }
  })

  if (!entry) {
    return <MissingRecordScreen title={t('serviceBook.entry.title')} record="serviceEntry" />
  }
  const openForm = (): void =>
    navigation.navigate('ServiceEntryForm', { vehicleId: entry.vehicleId, entryId: entry.id })

  return (
    <Screen
      title={t('serviceBook.entry.title')}
      footer={<Button icon="pencil-outline" label={t('common.edit')} onPress={openForm} />}
    >
      <ServiceEntrySummary entry={entry} />
      {ATTACHMENT_KINDS.map((kind) => {
        const attachments = entry.attachments.filter((attachment) => attachment.kind === kind)
        return (
          attachments.length > 0 && (
            <Card key={kind}>
              <AppText role="heading" variant="captionStrong">
                {t(`serviceBook.entry.${kind}s`)}
              </AppText>
              <AttachmentGrid attachments={attachments} />
            </Card>
          )
        )
      })}
      <Button
        variant="destructiveText"
        icon="trash-can-outline"
        label={t('serviceBook.entry.delete')}
        onPress={() => deletion.run(entry)}
      />
    </Screen>
  )
}

export default ServiceEntryScreen

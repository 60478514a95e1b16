import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import AppText from '@/components/AppText'
import AttachmentGrid from '@/components/attachments/AttachmentGrid'
import Button from '@/components/Button'
import Card from '@/components/Card'
import MissingRecordScreen from '@/components/MissingRecordScreen'
import Screen from '@/components/Screen'
import WriteStatus from '@/components/WriteStatus'
import { useAction } from '@/hooks/useAction'
import type { ScreenProps } from '@/navigation/types'
import PreviousOwnerPill from '@/screens/serviceBook/PreviousOwnerPill'
import StatisticRow from '@/screens/serviceBook/StatisticRow'
import type { ServiceEntry } from '@/services/serviceEntryService'
import { requestConfirmation } from '@/stores/dialog'
import { removeServiceEntry, serviceEntries } from '@/stores/serviceEntries'
import { formatAmount, formatDate, formatInteger } from '@/utils/format'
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
  const [firstLine, ...otherLines] = entry.description.split('\n')
  const statistics = [
    { label: t('serviceBook.entry.date'), value: formatDate(entry.date, 'numeric') },
    { label: t('serviceBook.totals.mileage'), value: formatInteger(entry.mileageKm) },
  ]
  if (entry.costCents !== null) {
    statistics.push({ label: t('serviceBook.entry.cost'), value: formatAmount(entry.costCents) })
  }
  const openForm = (): void =>
    navigation.navigate('ServiceEntryForm', { vehicleId: entry.vehicleId, entryId: entry.id })

  return (
    <Screen
      title={t('serviceBook.entry.title')}
      footer={<Button icon="pencil-outline" label={t('common.edit')} onPress={openForm} />}
    >
      <WriteStatus recordId={entry.id} />
      <Card>
        <PreviousOwnerPill entry={entry} />
        <AppText selectable variant="subtitle">
          {firstLine}
        </AppText>
        {otherLines.length > 0 && <AppText selectable>{otherLines.join('\n').trim()}</AppText>}
      </Card>
      <Card>
        <StatisticRow statistics={statistics} />
        {entry.workshop ? (
          <View accessible>
            <AppText variant="bodyStrong">{entry.workshop}</AppText>
            <AppText variant="caption" isSecondary>
              {t('serviceBook.entry.workshop')}
            </AppText>
          </View>
        ) : null}
      </Card>
      {ATTACHMENT_KINDS.map((kind) => {
        const attachments = entry.attachments.filter((attachment) => attachment.kind === kind)
        return (
          attachments.length > 0 && (
            <Card key={kind}>
              <AppText variant="captionStrong">{t(`serviceBook.entry.${kind}s`)}</AppText>
              <AttachmentGrid attachments={attachments} />
            </Card>
          )
        )
      })}
      <Button
        variant="destructiveText"
        label={t('serviceBook.entry.delete')}
        onPress={() => deletion.run(entry)}
      />
    </Screen>
  )
}

export default ServiceEntryScreen

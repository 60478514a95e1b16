import { useTranslation } from 'react-i18next'

import AppText from '@/components/AppText'
import Banner from '@/components/Banner'
import ButtonRow from '@/components/ButtonRow'
import Card from '@/components/Card'
import EmptyState from '@/components/EmptyState'
import ListRow from '@/components/ListRow'
import Screen from '@/components/Screen'
import SectionHeading from '@/components/SectionHeading'
import type { ScreenProps } from '@/navigation/types'
import { requestConfirmation } from '@/stores/dialog'
import type { QueuedWrite } from '@/stores/queuedWrite'
import { describeWrite, discardWrites, retryWrite, useQueuedWrites } from '@/stores/writeQueue'

const PendingWritesScreen = ({ navigation }: ScreenProps<'PendingWrites'>) => {
  const { t } = useTranslation()
  const writes = useQueuedWrites()
  const refusedWrites = writes.filter(({ refusal }) => refusal)
  const waitingWrites = writes.filter(({ refusal }) => !refusal)
  const waitingDescriptions = [...new Set(waitingWrites.map(describeWrite))]

  const confirmDiscard = async (write: QueuedWrite): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('common.sync.discardTitle'),
      message: t('common.sync.discardMessage', { description: describeWrite(write) }),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    })
    if (isConfirmed) {
      // Later changes to a record that was never created cannot succeed either.
      const recordWrites = writes.filter(({ recordId }) => recordId === write.recordId)
      await discardWrites(write.createsRecord ? recordWrites : [write])
    }
  }

  return (
    <Screen title={t('common.sync.title')} banner={null}>
      {writes.length === 0 ? (
        <EmptyState
          icon="cloud-check-outline"
          tone="ok"
          title={t('common.sync.emptyTitle')}
          message={t('common.sync.emptyMessage')}
          action={{ label: t('common.done'), onPress: navigation.goBack }}
        />
      ) : (
        <AppText isSecondary>{t('common.sync.explanation')}</AppText>
      )}
      {refusedWrites.length > 0 && <SectionHeading title={t('common.sync.notSaved')} />}
      {refusedWrites.map((write) => (
        <Card key={write.id}>
          <AppText variant="bodyStrong">{describeWrite(write)}</AppText>
          <Banner
            tone="defect"
            icon="alert-circle-outline"
            message={write.refusal?.message ?? ''}
          />
          <ButtonRow
            secondary={{ label: t('common.discard.confirm'), onPress: () => confirmDiscard(write) }}
            primary={{ label: t('common.retry'), onPress: () => retryWrite(write) }}
          />
        </Card>
      ))}
      {waitingDescriptions.length > 0 && (
        <>
          <SectionHeading title={t('common.sync.pending')} />
          <Card isDivided>
            {waitingDescriptions.map((description) => (
              <ListRow key={description} title={description} />
            ))}
          </Card>
        </>
      )}
    </Screen>
  )
}

export default PendingWritesScreen

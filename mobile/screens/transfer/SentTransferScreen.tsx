import { useTranslation } from 'react-i18next'

import Banner from '@/components/Banner'
import Button from '@/components/Button'
import CodeCard from '@/components/CodeCard'
import EmptyState from '@/components/EmptyState'
import Screen from '@/components/Screen'
import SectionHeading from '@/components/SectionHeading'
import type { ScreenProps } from '@/navigation/types'
import HistoryContentsCard from '@/screens/serviceBook/HistoryContentsCard'
import RevokeButton from '@/screens/transfer/RevokeButton'
import { useTransferPolling } from '@/screens/transfer/useTransferPolling'
import { useTransfer } from '@/stores/transfers'
import { formatDate } from '@/utils/format'
import { getMakeAndModel } from '@/utils/vehicles'

/** The seller's view of a transfer: its code, then the confirmation that it arrived. */
const SentTransferScreen = ({ navigation, route }: ScreenProps<'SentTransfer'>) => {
  const { t } = useTranslation()
  const transfer = useTransfer(route.params.transferId)
  useTransferPolling(transfer?.status === 'open')
  const screenProps = {
    title: t('transfers.send.title'),
    footer: (
      <Button
        label={t('common.done')}
        variant={transfer?.status === 'open' && !transfer.isAddressed ? 'outline' : 'primary'}
        onPress={navigation.goBack}
      />
    ),
  }

  if (!transfer?.summary || transfer.status !== 'open') {
    const outcome = transfer?.status === 'redeemed' ? 'received' : 'ended'
    return (
      <Screen {...screenProps}>
        <EmptyState
          icon={outcome === 'received' ? 'book-check-outline' : 'book-cancel-outline'}
          tone={outcome === 'received' ? 'ok' : 'neutral'}
          title={t(`transfers.send.${outcome}Title`)}
          message={t(`transfers.send.${outcome}Message`)}
        />
      </Screen>
    )
  }
  const { summary, expiresAt } = transfer

  return (
    <Screen {...screenProps}>
      {transfer.isAddressed ? (
        <EmptyState
          icon="book-clock-outline"
          title={t('transfers.send.waitingTitle')}
          message={t('transfers.send.waitingMessage', { date: formatDate(expiresAt) })}
        />
      ) : (
        <>
          <CodeCard
            kind="transfer"
            code={transfer.transferCode}
            expiresAt={expiresAt}
            shareMessage={t('transfers.send.shareMessage', {
              vehicle: getMakeAndModel(summary.vehicle),
            })}
          />
          <Banner tone="neutral" message={t('transfers.send.codeInstruction')} />
        </>
      )}
      <SectionHeading title={t('transfers.send.contents')} />
      <HistoryContentsCard
        vehicle={summary.vehicle}
        counts={summary}
        includeCostsAndReceipts={summary.includeCostsAndReceipts}
      />
      <RevokeButton transfer={transfer} />
    </Screen>
  )
}

export default SentTransferScreen

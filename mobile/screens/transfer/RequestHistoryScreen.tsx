import { useCallback, useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import Banner from '@/components/Banner'
import Button from '@/components/Button'
import CodeCard from '@/components/CodeCard'
import EmptyState from '@/components/EmptyState'
import LoadingState from '@/components/LoadingState'
import Screen from '@/components/Screen'
import { useAction } from '@/hooks/useAction'
import { useRefresh } from '@/hooks/useRefresh'
import type { ScreenProps } from '@/navigation/types'
import RevokeButton from '@/screens/transfer/RevokeButton'
import { useTransferPolling } from '@/screens/transfer/useTransferPolling'
import { refreshTransfers, requestHistory, useTransfer } from '@/stores/transfers'

/** Shows the buyer's code until a seller has answered it. */
const RequestHistoryScreen = ({ navigation }: ScreenProps<'RequestHistory'>) => {
  const { t } = useTranslation()
  const [transferId, setTransferId] = useState<string>()
  const hasRequested = useRef(false)
  const transfer = useTransfer(transferId)
  const isAnswered = transfer?.status === 'open' || transfer?.status === 'redeemed'
  useTransferPolling(transfer?.status === 'requested')

  const requestCode = useCallback(async () => {
    setTransferId((await requestHistory()).id)
    hasRequested.current = true
  }, [])
  const renewal = useAction(requestCode)
  // After a return from the share sheet, a second request would replace an answered code.
  const refreshState = useRefresh(
    useCallback(() => (hasRequested.current ? refreshTransfers() : requestCode()), [requestCode]),
  )

  useEffect(() => {
    if (isAnswered) {
      navigation.replace('RedeemTransfer', { transferCode: transfer.transferCode })
    }
  }, [isAnswered, navigation, transfer?.transferCode])

  const title = t('transfers.request.title')
  if (transferId === undefined) {
    return (
      <Screen title={title}>
        <LoadingState refreshState={refreshState} />
      </Screen>
    )
  }
  if (!transfer || transfer.status === 'expired') {
    return (
      <Screen title={title}>
        <EmptyState
          icon="book-cancel-outline"
          tone="neutral"
          title={t('transfers.request.endedTitle')}
          message={t('transfers.request.endedMessage')}
          action={{
            label: t('transfers.request.renew'),
            isLoading: renewal.isPending,
            onPress: renewal.run,
          }}
        />
      </Screen>
    )
  }
  return (
    <Screen
      title={title}
      footer={<Button variant="outline" label={t('common.done')} onPress={navigation.goBack} />}
    >
      <CodeCard
        kind="request"
        code={transfer.transferCode}
        expiresAt={transfer.expiresAt}
        shareMessage={t('transfers.request.shareMessage')}
      />
      <Banner tone="neutral" message={t('transfers.request.instruction')} />
      <RevokeButton transfer={transfer} />
    </Screen>
  )
}

export default RequestHistoryScreen

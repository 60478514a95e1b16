import { useCallback, useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import Banner from '@/components/Banner'
import CodeCard from '@/components/CodeCard'
import LoadingState from '@/components/LoadingState'
import Screen from '@/components/Screen'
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

  // After a return from the share sheet, a second request would replace an answered code.
  const refreshState = useRefresh(
    useCallback(async () => {
      if (hasRequested.current) {
        return refreshTransfers()
      }
      setTransferId((await requestHistory()).id)
      hasRequested.current = true
    }, []),
  )

  useEffect(() => {
    if (isAnswered) {
      navigation.replace('RedeemTransfer', { transferCode: transfer.transferCode })
    }
  }, [isAnswered, navigation, transfer?.transferCode])

  return (
    <Screen title={t('transfers.request.title')}>
      {transfer ? (
        <>
          <CodeCard
            kind="request"
            code={transfer.transferCode}
            expiresAt={transfer.expiresAt}
            shareMessage={t('transfers.request.shareMessage')}
          />
          <Banner tone="neutral" message={t('transfers.request.instruction')} />
          <RevokeButton transfer={transfer} />
        </>
      ) : (
        <LoadingState refreshState={refreshState} />
      )}
    </Screen>
  )
}

export default RequestHistoryScreen

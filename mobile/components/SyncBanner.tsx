import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import Banner from '@/components/Banner'
import { useIsOnline } from '@/stores/connectivity'
import { useIsSignedIn } from '@/stores/session'
import { useIsRetrying, useQueuedWrites } from '@/stores/writeQueue'
import { joinDetails } from '@/utils/format'

interface SyncBannerProps {
  /** Shows the pause although the API is reachable, for a disconnected socket. */
  isPaused?: boolean
}

const SyncBanner = ({ isPaused = false }: SyncBannerProps) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isSignedIn = useIsSignedIn()
  const isOnline = useIsOnline()
  const isRetrying = useIsRetrying()
  const isSyncPaused = isPaused || isRetrying || !isOnline
  const refusedCount = useQueuedWrites((writes) => writes.filter(({ refusal }) => refusal).length)
  const waitingCount = useQueuedWrites((writes) =>
    isSyncPaused ? writes.length - refusedCount : 0,
  )
  const openPendingWrites = (): void => navigation.navigate('PendingWrites')

  return (
    <>
      {isSignedIn && isSyncPaused && (
        <Banner
          isFullWidth
          icon="cloud-off-outline"
          message={joinDetails(
            t('common.sync.paused'),
            waitingCount > 0 && t('common.sync.waiting', { count: waitingCount }),
          )}
          onPress={waitingCount > 0 ? openPendingWrites : undefined}
        />
      )}
      {refusedCount > 0 && (
        <Banner
          isFullWidth
          tone="defect"
          icon="alert-circle-outline"
          message={t('common.sync.refused', { count: refusedCount })}
          onPress={openPendingWrites}
        />
      )}
    </>
  )
}

export default SyncBanner

import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'

import { refreshTransfers } from '@/stores/transfers'

const POLL_INTERVAL_MS = 3000

/** Refreshes the transfers while the screen has focus and the other party has yet to act. */
export const useTransferPolling = (isWaiting: boolean): void => {
  useFocusEffect(
    useCallback(() => {
      if (!isWaiting) {
        return
      }
      // The next interval repeats a failed refresh.
      const timer = setInterval(() => refreshTransfers().catch(() => {}), POLL_INTERVAL_MS)
      return () => clearInterval(timer)
    }, [isWaiting]),
  )
}

import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'

import { useAction } from '@/hooks/useAction'
import { getErrorMessage } from '@/services/ApiError'
import { subscribeToResume } from '@/stores/connectivity'

export interface RefreshState {
  /** The message of the last automatic refresh, if it failed. */
  errorMessage: string | null
  /** True during a refresh that the user asked for. */
  isRefreshing: boolean
  refresh: () => Promise<void>
}

/** Calls `load`, a stable function, when the screen gains focus and when the app resumes. */
export const useRefresh = (load: () => Promise<unknown>): RefreshState => {
  const [errorMessage, setErrorMessage] = useState<string | null>(null)

  useFocusEffect(
    useCallback(() => {
      const loadInBackground = (): void => {
        load().then(
          () => setErrorMessage(null),
          (error: unknown) => setErrorMessage(getErrorMessage(error)),
        )
      }
      loadInBackground()
      return subscribeToResume(loadInBackground)
    }, [load]),
  )

  const manualRefresh = useAction(() => load().then(() => setErrorMessage(null)))

  return { errorMessage, isRefreshing: manualRefresh.isPending, refresh: manualRefresh.run }
}

import { useEffect, useState } from 'react'

import { getErrorMessage } from '@/services/ApiError'
import { subscribeToResume } from '@/stores/connectivity'

export interface FileState {
  /** Undefined while loading and after a failure. */
  uri?: string
  errorMessage?: string
  retry: () => void
}

type LoadUri = () => Promise<string>

/** Runs `loadUri`, a stable function, and again on reconnect if it failed. */
export const useFileUri = (loadUri: LoadUri): FileState => {
  const [attemptCount, setAttemptCount] = useState(0)
  const [result, setResult] = useState<{ source: LoadUri; uri?: string; errorMessage?: string }>()

  useEffect(() => {
    let isCurrent = true
    let unsubscribe: (() => void) | undefined
    loadUri().then(
      (uri) => isCurrent && setResult({ source: loadUri, uri }),
      (error: unknown) => {
        if (isCurrent) {
          setResult({ source: loadUri, errorMessage: getErrorMessage(error) })
          unsubscribe = subscribeToResume(() => setAttemptCount((count) => count + 1))
        }
      },
    )
    return () => {
      isCurrent = false
      unsubscribe?.()
    }
  }, [loadUri, attemptCount])

  const retry = (): void => {
    setResult(undefined)
    setAttemptCount((count) => count + 1)
  }
  const { uri, errorMessage } = result?.source === loadUri ? result : {}
  return { uri, errorMessage, retry }
}

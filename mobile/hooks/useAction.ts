import { useRef, useState } from 'react'

import { getErrorMessage } from '@/services/ApiError'
import { reportError } from '@/services/crashReports'
import { showErrorToast } from '@/utils/toast'

interface Action<TArguments extends unknown[]> {
  run: (...args: TArguments) => Promise<void>
  isPending: boolean
}

/** Runs an async action once at a time. A failure goes to `onError`, by default a toast. */
export const useAction = <TArguments extends unknown[]>(
  action: (...args: TArguments) => Promise<unknown>,
  onError: (message: string, error: unknown) => void = showErrorToast,
): Action<TArguments> => {
  const [isPending, setIsPending] = useState(false)
  // A second tap can arrive before the state update renders.
  const isRunning = useRef(false)

  const run = async (...args: TArguments): Promise<void> => {
    if (isRunning.current) {
      return
    }
    isRunning.current = true
    setIsPending(true)
    try {
      await action(...args)
    } catch (error) {
      reportError(error, 'action')
      onError(getErrorMessage(error), error)
    } finally {
      isRunning.current = false
      setIsPending(false)
    }
  }

  return { run, isPending }
}

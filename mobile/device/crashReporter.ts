import { getApps } from '@react-native-firebase/app'
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics'
import type { Crashlytics } from '@react-native-firebase/crashlytics'

import { sanitizeError } from '@/utils/sanitizeError'

export interface CrashReporter {
  /** Starts reporting uncaught errors and unhandled rejections. A second call has no effect. */
  start: () => void
  /** Takes the result of `sanitizeError`; call it through `reportError`. */
  recordError: (sanitizedError: Error) => void
}

interface HermesRuntime {
  enablePromiseRejectionTracker?: (options: {
    allRejections: boolean
    onUnhandled: (rejectionId: number, reason: unknown) => void
  }) => void
}

let crashlytics: Crashlytics | undefined

const recordSanitizedError = (sanitizedError: Error): void => {
  if (crashlytics) {
    recordError(crashlytics, sanitizedError)
  }
}

/**
 * `getCrashlytics` installs a global handler that uploads the error's message and passes the error
 * on to React Native, whose native crash quotes it again. This handler runs ahead of both.
 */
const sanitizeUncaughtErrors = (): void => {
  const handleWithCrashlytics = ErrorUtils.getGlobalHandler()
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    const sanitizedError = sanitizeError(error, 'uncaught')
    // The library's handler marks every error as fatal.
    if (isFatal) {
      handleWithCrashlytics(sanitizedError, isFatal)
    } else {
      recordSanitizedError(sanitizedError)
    }
  })
}

/** The library's own tracker observes the `promise` polyfill, which Hermes does not use. */
const trackUnhandledRejections = (): void => {
  const { HermesInternal } = globalThis as { HermesInternal?: HermesRuntime | null }
  HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_rejectionId, reason) =>
      recordSanitizedError(sanitizeError(reason, 'unhandledRejection')),
  })
}

export const nativeCrashReporter: CrashReporter = {
  start: () => {
    // A build without the Google services files has no Firebase app; getCrashlytics would throw.
    if (crashlytics || getApps().length === 0) {
      return
    }
    crashlytics = getCrashlytics()
    sanitizeUncaughtErrors()
    trackUnhandledRejections()
  },
  recordError: recordSanitizedError,
}

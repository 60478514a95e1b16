import { getDevice } from '@/device/registry'
import { ApiError } from '@/services/ApiError'
import { sanitizeError } from '@/utils/sanitizeError'
import type { ErrorSource } from '@/utils/sanitizeError'

/** Reports a non-fatal error. An `ApiError` is an expected outcome and is not reported. */
export const reportError = (error: unknown, source: ErrorSource): void => {
  if (!(error instanceof ApiError)) {
    getDevice().crashReporter.recordError(sanitizeError(error, source))
  }
}

import i18n from '@/lang/i18n'
import type { Schemas } from '@/services/apiTypes'

/** A failed request. `message` is translated and fit to show. */
export class ApiError extends Error {
  readonly errorCode: string
  readonly fieldErrors: Record<string, string>

  /** `status` is the HTTP status, or null if no response arrived. */
  constructor(
    readonly status: number | null,
    response: Schemas['ErrorResponse'],
  ) {
    super(response.message)
    this.name = 'ApiError'
    this.errorCode = response.errorCode
    this.fieldErrors = response.fieldErrors ?? {}
  }

  /** Whether the same request can succeed later. A 401 can, after the next sign-in. */
  get isTransient(): boolean {
    return this.status === null || this.status >= 500 || [401, 429].includes(this.status)
  }
}

export const createNetworkError = (): ApiError =>
  new ApiError(null, { errorCode: 'networkError', message: i18n.t('common.errors.network') })

export const getErrorMessage = (error: unknown): string =>
  error instanceof ApiError ? error.message : i18n.t('common.errors.unexpected')

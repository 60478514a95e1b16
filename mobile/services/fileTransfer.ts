import type { TransferRequest } from '@/device/files'
import { getDevice } from '@/device/registry'
import i18n from '@/lang/i18n'
import {
  createResponseError,
  getApiConfiguration,
  getRequestHeaders,
  REQUEST_TIMEOUT_MS,
} from '@/services/apiClient'
import { ApiError, createNetworkError } from '@/services/ApiError'

export type ProgressListener = TransferRequest['onProgress']

// An upload's progress counts the bytes handed to the socket, whose buffer can hold a whole photo.
// No event reports how that buffer drains. Both platforms give up after 60 s themselves.
const RESPONSE_TIMEOUT_MS = 60_000

/** Runs `transfer` with the session's headers, and aborts it after 15 s without progress. */
const runTransfer = async <TResponse extends { status: number }>(
  path: string,
  transfer: (request: TransferRequest) => Promise<TResponse>,
  onProgress?: ProgressListener,
): Promise<TResponse> => {
  const { apiUrl, getToken, onUnauthorized } = getApiConfiguration()
  const token = getToken()
  const controller = new AbortController()
  const startTimer = (timeoutMs: number) => setTimeout(() => controller.abort(), timeoutMs)
  let timer = startTimer(REQUEST_TIMEOUT_MS)

  const response = await transfer({
    url: apiUrl + path,
    headers: getRequestHeaders(),
    signal: controller.signal,
    onProgress: (progress) => {
      clearTimeout(timer)
      timer = startTimer(progress === 1 ? RESPONSE_TIMEOUT_MS : REQUEST_TIMEOUT_MS)
      onProgress?.(progress)
    },
  }).catch(() => null)
  clearTimeout(timer)

  // A response that outlives its session must not reach the next user's files.
  if (!response || token !== getToken()) {
    throw createNetworkError()
  }
  if (response.status === 401) {
    onUnauthorized()
  }
  return response
}

const parseJson = (text: string): unknown => {
  try {
    return JSON.parse(text)
  } catch {
    return null
  }
}

export const uploadFile = async <TResult>(
  path: string,
  uri: string,
  fields: Record<string, string>,
  onProgress?: ProgressListener,
): Promise<TResult> => {
  const { status, body } = await runTransfer(
    path,
    (request) => getDevice().files.upload(uri, fields, request),
    onProgress,
  )
  const result = parseJson(body)
  // A captive portal answers 200 with a web page, which must not acknowledge the upload.
  if (status >= 300 || result === null) {
    throw createResponseError(status, result)
  }
  return result as TResult
}

/** Resolves to the URI of a temporary file. */
export const downloadFile = async (path: string): Promise<string> => {
  const { status, uri } = await runTransfer(path, getDevice().files.download)
  if (uri !== null) {
    return uri
  }
  throw status === 404
    ? new ApiError(status, { errorCode: 'notFound', message: i18n.t('files.errors.missing') })
    : createNetworkError()
}

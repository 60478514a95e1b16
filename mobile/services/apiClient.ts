import axios, { isAxiosError } from 'axios'
import type { InternalAxiosRequestConfig } from 'axios'
import axiosRetry, { exponentialDelay, isNetworkError } from 'axios-retry'

import i18n from '@/lang/i18n'
import { ApiError, createNetworkError } from '@/services/ApiError'
import type { Schemas } from '@/services/apiTypes'

export const REQUEST_TIMEOUT_MS = 15_000
const PAGE_SIZE = 2000

interface ApiConfiguration {
  apiUrl: string
  getToken: () => string | null
  onUnauthorized: () => void
}

let configuration: ApiConfiguration = { apiUrl: '', getToken: () => null, onUnauthorized: () => {} }

export const apiClient = axios.create({ timeout: REQUEST_TIMEOUT_MS })

export const configureApi = (nextConfiguration: ApiConfiguration): void => {
  configuration = nextConfiguration
  apiClient.defaults.baseURL = configuration.apiUrl
}

/** For transports other than `apiClient`: the socket, uploads and downloads. */
export const getApiConfiguration = (): ApiConfiguration => configuration

export const getRequestHeaders = (): Record<string, string> => {
  const token = configuration.getToken()
  return { 'Accept-Language': i18n.language, ...(token && { Authorization: `Bearer ${token}` }) }
}

/** A body without `errorCode` comes from a proxy or a captive portal, not from the API. */
export const createResponseError = (status: number, body: unknown): ApiError => {
  const isApiBody = typeof body === 'object' && body !== null && 'errorCode' in body
  return isApiBody ? new ApiError(status, body as Schemas['ErrorResponse']) : createNetworkError()
}

const isFromCurrentSession = (request: InternalAxiosRequestConfig): boolean =>
  !request.headers.Authorization ||
  request.headers.Authorization === getRequestHeaders().Authorization

apiClient.interceptors.request.use((request) => {
  request.headers.set(getRequestHeaders())
  return request
})

// Reads only: the write queue repeats writes.
axiosRetry(apiClient, {
  retries: 2,
  retryDelay: exponentialDelay,
  retryCondition: (error) => error.config?.method === 'get' && isNetworkError(error),
})

apiClient.interceptors.response.use(
  (response) => {
    // A response that outlives its session must not reach the next user's cache.
    if (!isFromCurrentSession(response.config)) {
      throw createNetworkError()
    }
    return response
  },
  (error: unknown) => {
    if (!isAxiosError(error)) {
      throw error
    }
    if (!error.response || !isFromCurrentSession(error.response.config)) {
      throw createNetworkError()
    }
    const apiError = createResponseError(error.response.status, error.response.data)
    if (apiError.status === 401) {
      configuration.onUnauthorized()
    }
    throw apiError
  },
)

interface Page<T> {
  items: T[]
  nextCursor: string | null
}

export const fetchAllPages = async <T>(path: string, params: object = {}): Promise<T[]> => {
  const items: T[] = []
  let cursor: string | null = null
  do {
    const response: { data: Page<T> } = await apiClient.get(path, {
      params: { ...params, limit: PAGE_SIZE, cursor },
    })
    items.push(...response.data.items)
    cursor = response.data.nextCursor
  } while (cursor !== null)
  return items
}

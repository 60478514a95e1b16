import { AxiosError } from 'axios'

import { apiClient } from '@/services/apiClient'

class ErrorReply {
  constructor(
    public status,
    public body,
  ) {}
}

export const NETWORK_FAILURE = Symbol('network failure')

export const createErrorReply = (status, message, errorCode = 'refused') =>
  new ErrorReply(status, { errorCode, message })

export const createPage = (items) => ({ items, nextCursor: null })

/**
 * Answers requests from `routes`, keyed like "POST /vehicles". A value is a reply or a function
 * from the request body to one. An unlisted request fails like a lost connection. Returns the
 * list of requests; `routes` can be changed afterwards.
 */
export const mockApi = (routes) => {
  const requests = []
  apiClient.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data
    requests.push({ route, body, params: config.params })
    const handler = route in routes ? routes[route] : NETWORK_FAILURE
    const reply = typeof handler === 'function' ? await handler(body) : handler
    if (reply === NETWORK_FAILURE) {
      // axios-retry does not repeat a timeout, so no timer outlives the test.
      throw new AxiosError('Timeout', 'ECONNABORTED', config)
    }
    if (reply instanceof ErrorReply) {
      const response = { status: reply.status, data: reply.body, headers: {}, config }
      throw new AxiosError('Request failed', 'ERR_BAD_RESPONSE', config, null, response)
    }
    return { status: 200, data: reply, headers: {}, config }
  }
  return requests
}

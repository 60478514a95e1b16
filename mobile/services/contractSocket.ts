import { io } from 'socket.io-client'
import type { Socket } from 'socket.io-client'

import { getLocale } from '@/lang/i18n'
import { getApiConfiguration, REQUEST_TIMEOUT_MS } from '@/services/apiClient'
import { ApiError, createNetworkError } from '@/services/ApiError'
import type { Schemas } from '@/services/apiTypes'

const TRANSIENT_ERROR_CODES = ['serviceUnavailable', 'internalError']

interface ServerEvents {
  'field:updated': (event: Schemas['FieldUpdatedEvent']) => void
  presence: (event: Schemas['PresenceEvent']) => void
  'status:changed': (event: Schemas['StatusChangedEvent']) => void
  'signatures:cleared': (event: Schemas['SignaturesClearedEvent']) => void
}

export interface SocketRequests {
  'contract:join': { body: Schemas['ContractRoomRequest']; result: Schemas['SocketSuccess'] }
  'contract:leave': { body: Schemas['ContractRoomRequest']; result: Schemas['SocketSuccess'] }
  'field:update': { body: Schemas['FieldUpdateRequest']; result: Schemas['FieldUpdateSuccess'] }
  presence: { body: Schemas['PresenceRequest']; result: Schemas['SocketSuccess'] }
}

type Acknowledgement = Schemas['SocketSuccess'] | Schemas['SocketFailure']

type ClientEvents = Record<
  keyof SocketRequests,
  (body: object, acknowledge: (acknowledgement: Acknowledgement) => void) => void
>

export type ContractSocket = Socket<ServerEvents, ClientEvents>

/** Connects at once, and reconnects with backoff after a transport failure. */
export const createContractSocket = (): ContractSocket => {
  const { apiUrl, getToken } = getApiConfiguration()
  // `io` reads the path of its URL as a namespace, so a base path moves to the `path` option.
  const { origin, pathname } = new URL(apiUrl)
  return io(origin, {
    path: `${pathname.replace(/\/$/, '')}/socket.io`,
    transports: ['websocket'],
    forceNew: true,
    timeout: REQUEST_TIMEOUT_MS,
    auth: (sendAuth) => sendAuth({ token: getToken(), locale: getLocale() }),
  })
}

/** Rejects with an `ApiError`, whose `status` is null if no acknowledgement arrived. */
export const emitRequest = async <TEvent extends keyof SocketRequests>(
  socket: ContractSocket,
  event: TEvent,
  body: SocketRequests[TEvent]['body'],
): Promise<SocketRequests[TEvent]['result']> => {
  const acknowledgement: Acknowledgement = await socket
    .timeout(REQUEST_TIMEOUT_MS)
    .emitWithAck<keyof SocketRequests>(event, body)
    .catch(() => Promise.reject(createNetworkError()))
  if (!acknowledgement.ok) {
    const isTransient = TRANSIENT_ERROR_CODES.includes(acknowledgement.errorCode)
    throw new ApiError(isTransient ? 503 : 422, acknowledgement)
  }
  return acknowledgement
}

/** The one socket. It is open while a contract is on screen or an edit is waiting. */
import { create } from 'zustand'

import { ApiError, createNetworkError } from '@/services/ApiError'
import type { Schemas } from '@/services/apiTypes'
import { createContractSocket, emitRequest } from '@/services/contractSocket'
import type { ContractSocket, SocketRequests } from '@/services/contractSocket'
import type { ContractFieldKey } from '@/services/contractTypes'
import { subscribeToResume, useIsOnline } from '@/stores/connectivity'
import { applyClearedSignatures, applyStatusChange } from '@/stores/contractEvents'
import {
  isContractSynced,
  isPendingEdit,
  refreshContract,
  storeFieldUpdate,
  updateContract,
} from '@/stores/contracts'
import { addSessionEndListener, endSession } from '@/stores/session'
import { flushQueue, useQueuedWrites } from '@/stores/writeQueue'

const HANDSHAKE_RETRY_DELAY_MS = 5000
// Merges the blur of one field and the focus of the next into one message.
const PRESENCE_DELAY_MS = 100

interface Room {
  subscriberCount: number
  focusedFieldKey: ContractFieldKey | null
  presenceTimer?: ReturnType<typeof setTimeout>
}

/** `connecting` lasts until the first attempt ends; `interrupted` until the next success. */
export const useConnectionStatus = create<'connecting' | 'connected' | 'interrupted'>(
  () => 'connecting',
)

export const usePartiesByContractId = create<Record<string, Schemas['PartyPresence'][]>>(() => ({}))

const roomByContractId = new Map<string, Room>()
let connection: { socket: ContractSocket; stopMonitoring: () => void } | null = null
let handshakeTimer: ReturnType<typeof setTimeout> | undefined

// For requests that the next reconnect repeats.
const ignoreFailure = (): void => {}

const markInterrupted = (): void => {
  useConnectionStatus.setState('interrupted', true)
  usePartiesByContractId.setState({}, true)
}

/** Drops a transport that may be dead, and skips the backoff. */
const reconnect = (): void => {
  markInterrupted()
  connection?.socket.disconnect().connect()
}

/** Rejects with a transient `ApiError` while the connection is interrupted. */
export const sendRequest = async <TEvent extends keyof SocketRequests>(
  event: TEvent,
  body: SocketRequests[TEvent]['body'],
): Promise<SocketRequests[TEvent]['result']> => {
  const socket = openConnection()
  if (useConnectionStatus.getState() === 'interrupted') {
    throw createNetworkError()
  }
  const socketId = socket.id
  try {
    return await emitRequest(socket, event, body)
  } catch (error) {
    const isUnanswered = error instanceof ApiError && error.status === null
    if (isUnanswered && socket === connection?.socket && socket.id === socketId) {
      reconnect()
    }
    throw error
  }
}

const sendPresence = (contractId: string): void => {
  const room = roomByContractId.get(contractId)
  if (room) {
    sendRequest('presence', { contractId, fieldKey: room.focusedFieldKey }).catch(ignoreFailure)
  }
}

/** Pulls after the join, so that no change falls between the response and the first event. */
const synchronizeRoom = async (contractId: string): Promise<void> => {
  try {
    await sendRequest('contract:join', { contractId })
    if (roomByContractId.get(contractId)?.focusedFieldKey) {
      sendPresence(contractId)
    }
  } catch (error) {
    // The server answered with a 5xx code. Outside the room, the screen would go stale unnoticed.
    if (error instanceof ApiError && error.status !== null && error.isTransient) {
      scheduleReconnect()
    }
  }
  await refreshContract(contractId).catch(ignoreFailure)
}

const synchronizeRooms = (): void => roomByContractId.forEach((_, id) => void synchronizeRoom(id))

const scheduleReconnect = (): void => {
  markInterrupted()
  clearTimeout(handshakeTimer)
  handshakeTimer = setTimeout(reconnect, HANDSHAKE_RETRY_DELAY_MS)
}

const addConnectionListeners = (socket: ContractSocket): void => {
  socket.on('connect', () => {
    useConnectionStatus.setState('connected', true)
    synchronizeRooms()
    flushQueue()
  })
  socket.on('disconnect', (reason) => {
    markInterrupted()
    // Socket.IO does not reconnect after this reason. The handshake tells if the token is revoked.
    if (reason === 'io server disconnect') {
      socket.connect()
    }
  })
  socket.on('connect_error', ({ message }) => {
    if (message === 'signInRequired') {
      void endSession('expiry')
    } else if (socket.active) {
      markInterrupted()
    } else {
      scheduleReconnect()
    }
  })
}

const addContractListeners = (socket: ContractSocket): void => {
  socket.on('field:updated', (event) => void storeFieldUpdate(event))
  socket.on('signatures:cleared', (event) => {
    void updateContract(event.contractId, (contract) => applyClearedSignatures(contract, event))
    refreshContract(event.contractId).catch(ignoreFailure)
  })
  socket.on('status:changed', (event) => {
    void updateContract(event.contractId, (contract) => applyStatusChange(contract, event))
    refreshContract(event.contractId).catch(ignoreFailure)
  })
  socket.on('presence', ({ contractId, parties, revision }) => {
    usePartiesByContractId.setState({ [contractId]: parties })
    // The server repeats this event, so it repairs a lost broadcast and a failed pull.
    if (!isContractSynced(contractId, revision)) {
      refreshContract(contractId).catch(ignoreFailure)
    }
  })
}

const openConnection = (): ContractSocket => {
  if (!connection) {
    const socket = createContractSocket()
    addConnectionListeners(socket)
    addContractListeners(socket)
    const cleanups = [
      // Without this, a lost network shows only after Socket.IO's ping timeout.
      useIsOnline.subscribe((isOnline) => !isOnline && reconnect()),
      subscribeToResume(() => (socket.connected ? synchronizeRooms() : reconnect())),
    ]
    connection = { socket, stopMonitoring: () => cleanups.forEach((cleanup) => cleanup()) }
    useConnectionStatus.setState(useIsOnline.getState() ? 'connecting' : 'interrupted', true)
  }
  return connection.socket
}

const closeConnection = (): void => {
  clearTimeout(handshakeTimer)
  connection?.stopMonitoring()
  connection?.socket.off().disconnect()
  connection = null
  useConnectionStatus.setState('connecting', true)
  usePartiesByContractId.setState({}, true)
}

const closeIdleConnection = (): void => {
  if (
    connection &&
    roomByContractId.size === 0 &&
    !useQueuedWrites.getState().some(isPendingEdit)
  ) {
    closeConnection()
  }
}

useQueuedWrites.subscribe(closeIdleConnection)
addSessionEndListener(closeConnection)

/** Keeps the contract's room joined until every returned function has been called. */
export const subscribeToContract = (contractId: string): (() => void) => {
  const room = roomByContractId.get(contractId) ?? { subscriberCount: 0, focusedFieldKey: null }
  room.subscriberCount += 1
  roomByContractId.set(contractId, room)
  if (openConnection().connected && room.subscriberCount === 1) {
    void synchronizeRoom(contractId)
  }

  return () => {
    room.subscriberCount -= 1
    if (room.subscriberCount > 0) {
      return
    }
    clearTimeout(room.presenceTimer)
    roomByContractId.delete(contractId)
    closeIdleConnection()
    if (connection?.socket.connected) {
      sendRequest('contract:leave', { contractId }).catch(ignoreFailure)
    }
  }
}

/** Tells the other party which field the user is in. */
export const reportFocusedField = (contractId: string, fieldKey: ContractFieldKey | null): void => {
  const room = roomByContractId.get(contractId)
  if (room && room.focusedFieldKey !== fieldKey) {
    room.focusedFieldKey = fieldKey
    clearTimeout(room.presenceTimer)
    room.presenceTimer = setTimeout(() => sendPresence(contractId), PRESENCE_DELAY_MS)
  }
}

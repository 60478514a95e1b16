import { randomUUID } from 'expo-crypto'
import { create } from 'zustand'

import { ApiError, getErrorMessage } from '@/services/ApiError'
import { reportError } from '@/services/crashReports'
import { selectSendableWrites } from '@/stores/queuedWrite'
import type { QueuedWrite } from '@/stores/queuedWrite'
import { createUserStore } from '@/stores/userStore'
import { hideToast } from '@/utils/toast'

const INITIAL_RETRY_DELAY_MS = 500
const MAX_RETRY_DELAY_MS = 30_000

interface WriteHandler<TPayload, TResult> {
  type: string
  /** Must be idempotent. A transient `ApiError` retries; any other error is a refusal. */
  send: (payload: TPayload) => Promise<TResult>
  /** Stores the result. The write leaves the queue afterwards, so a crash loses nothing. */
  onAcknowledged?: (result: TResult, payload: TPayload) => Promise<void>
  onDiscarded?: (payload: TPayload) => Promise<void>
  /** Names the change in the user's words, for the list of pending changes. */
  describe: (payload: TPayload) => string
}

type NewWrite<TPayload> = Omit<QueuedWrite<TPayload>, 'id' | 'sequence' | 'type' | 'refusal'>

export interface WriteType<TPayload> {
  /** Resolves once the write is on disk. `superseded` writes are dropped unless in flight. */
  enqueue: (write: NewWrite<TPayload>, superseded?: QueuedWrite[]) => Promise<void>
  matches: (write: QueuedWrite) => write is QueuedWrite<TPayload>
}

interface Retry {
  attemptCount: number
  timer?: ReturnType<typeof setTimeout>
}

const queueStore = createUserStore<QueuedWrite>('writeQueue', { survivesExpiry: true })
const handlerByType = new Map<string, WriteHandler<unknown, unknown>>()
const inFlightWriteIdByPartition = new Map<string, string>()
const retryByPartition = new Map<string, Retry>()

/** Every queued write, refused ones included, oldest first. */
export const useQueuedWrites = create<QueuedWrite[]>(() => [])

/** Whether any partition is backing off after a transient failure. */
export const useIsRetrying = create<boolean>(() => false)

queueStore.useEntries.subscribe((entries) => {
  const writes = Object.values(entries).sort((a, b) => a.sequence - b.sequence)
  useQueuedWrites.setState(writes, true)
})

const getHandler = (write: QueuedWrite): WriteHandler<unknown, unknown> =>
  handlerByType.get(write.type) as WriteHandler<unknown, unknown>

const isQueued = (write: QueuedWrite): boolean => write.id in queueStore.getEntries()

const scheduleRetry = (partitionKey: string): void => {
  const attemptCount = retryByPartition.get(partitionKey)?.attemptCount ?? 0
  const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** attemptCount, MAX_RETRY_DELAY_MS)
  const retry: Retry = { attemptCount: attemptCount + 1 }
  retry.timer = setTimeout(() => {
    retry.timer = undefined
    processQueue()
  }, delayMs)
  retryByPartition.set(partitionKey, retry)
}

const recordFailure = async (write: QueuedWrite, error: unknown): Promise<void> => {
  if (error instanceof ApiError && error.isTransient) {
    scheduleRetry(write.partitionKey)
    return
  }
  reportError(error, 'writeQueue')
  const { errorCode = 'unexpected', fieldErrors = {} } = error instanceof ApiError ? error : {}
  const refusal = { errorCode, fieldErrors, message: getErrorMessage(error) }
  // The form's "saved" toast would contradict the refusal.
  hideToast()
  await queueStore.putEntries({ [write.id]: { ...write, refusal } })
}

const sendWrite = async (write: QueuedWrite): Promise<void> => {
  const handler = getHandler(write)
  inFlightWriteIdByPartition.set(write.partitionKey, write.id)
  try {
    const result = await handler.send(write.payload)
    retryByPartition.delete(write.partitionKey)
    // The session can end while the request is in flight.
    if (isQueued(write)) {
      await handler.onAcknowledged?.(result, write.payload)
      await queueStore.removeEntries([write.id])
    }
  } catch (error) {
    if (isQueued(write)) {
      await recordFailure(write, error)
    }
  }
  inFlightWriteIdByPartition.delete(write.partitionKey)
  processQueue()
}

const processQueue = (): void => {
  const writes = selectSendableWrites(useQueuedWrites.getState())
  useIsRetrying.setState(
    writes.some((write) => retryByPartition.has(write.partitionKey)),
    true,
  )
  for (const write of writes) {
    const isBackingOff = retryByPartition.get(write.partitionKey)?.timer !== undefined
    if (!isBackingOff && !inFlightWriteIdByPartition.has(write.partitionKey)) {
      void sendWrite(write)
    }
  }
}

/** Cancels every backoff and sends now: after sign-in, reconnect and foregrounding. */
export const flushQueue = (): void => {
  retryByPartition.forEach(({ timer }) => clearTimeout(timer))
  retryByPartition.clear()
  processQueue()
}

export const defineWriteType = <TPayload, TResult>(
  handler: WriteHandler<TPayload, TResult>,
): WriteType<TPayload> => {
  handlerByType.set(handler.type, handler as WriteHandler<unknown, unknown>)
  return {
    matches: (write): write is QueuedWrite<TPayload> => write.type === handler.type,
    enqueue: async (newWrite, superseded = []) => {
      const sequence = (useQueuedWrites.getState().at(-1)?.sequence ?? 0) + 1
      const write = { ...newWrite, id: randomUUID(), sequence, type: handler.type }
      const supersededIds = superseded
        .filter(({ id, partitionKey }) => inFlightWriteIdByPartition.get(partitionKey) !== id)
        .map(({ id }) => id)
      const persistence = Promise.all([
        queueStore.putEntries({ [write.id]: write }),
        queueStore.removeEntries(supersededIds),
      ])
      processQueue()
      await persistence
    },
  }
}

export const describeWrite = (write: QueuedWrite): string =>
  getHandler(write).describe(write.payload)

export const retryWrite = async (write: QueuedWrite): Promise<void> => {
  await queueStore.putEntries({ [write.id]: { ...write, refusal: undefined } })
  flushQueue()
}

export const discardWrites = async (writes: QueuedWrite[]): Promise<void> => {
  await queueStore.removeEntries(writes.map(({ id }) => id))
  await Promise.all(writes.map((write) => getHandler(write).onDiscarded?.(write.payload)))
  processQueue()
}

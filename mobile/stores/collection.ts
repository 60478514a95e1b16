import { create } from 'zustand'
import { shallow } from 'zustand/shallow'

import { ApiError } from '@/services/ApiError'
import type { QueuedWrite } from '@/stores/queuedWrite'
import { createRecordCache } from '@/stores/recordCache'
import type { Identified, RecordCache } from '@/stores/recordCache'
import { defineWriteType, useQueuedWrites } from '@/stores/writeQueue'

interface CollectionOptions<T> {
  name: string
  fetchAll: () => Promise<T[]>
  sendCreate: (record: T) => Promise<T>
  sendUpdate: (id: string, changes: Partial<T>) => Promise<T>
  sendDelete: (id: string) => Promise<void>
  getPartitionKey: (record: T) => string
  getDependencyIds?: (record: T) => string[]
  describe: (record: T) => string
}

type DeleteListener = (id: string) => Promise<void>

/** A cached resource whose records show queued writes on top of the server's last known state. */
export interface Collection<T> {
  cache: RecordCache<T>
  useRecords: () => T[]
  useRecord: (id: string | undefined) => T | undefined
  getRecords: () => T[]
  getRecord: (id: string) => T | undefined
  subscribe: (listener: () => void) => () => void
  refresh: () => Promise<void>
  createRecord: (record: T) => Promise<void>
  updateRecord: (id: string, changes: Partial<T>) => Promise<void>
  deleteRecord: (id: string) => Promise<void>
  /** `listener` runs when `deleteRecord` is called, so that dependent stores can clean up. */
  addDeleteListener: (listener: DeleteListener) => void
}

/** `record` is the state after the change. It outlives the cache, which a 401 clears. */
type Change<T> =
  | { operation: 'create'; record: T }
  | { operation: 'update'; record: T; changes: Partial<T> }
  | { operation: 'delete'; record: T }

const applyChanges = <T extends Identified>(
  cachedRecords: Record<string, T>,
  changes: Change<T>[],
): Record<string, T> => {
  const records = { ...cachedRecords }
  for (const change of changes) {
    const { id } = change.record
    if (change.operation === 'delete') {
      delete records[id]
    } else if (change.operation === 'update') {
      records[id] = { ...(records[id] ?? change.record), ...change.changes }
    } else {
      records[id] = change.record
    }
  }
  return records
}

export const ignoreNotFound = (error: unknown): void => {
  if (!(error instanceof ApiError && error.status === 404)) {
    throw error
  }
}

export const createCollection = <T extends Identified>(
  options: CollectionOptions<T>,
): Collection<T> => {
  const cache = createRecordCache<T>(options.name)
  const deleteListeners: DeleteListener[] = []
  const useView = create(() => ({ recordById: {} as Record<string, T>, records: [] as T[] }))

  const writeType = defineWriteType<Change<T>, T | void>({
    type: options.name,
    describe: ({ record }) => options.describe(record),
    send: (change) => {
      switch (change.operation) {
        case 'create':
          return options.sendCreate(change.record)
        case 'update':
          return options.sendUpdate(change.record.id, change.changes)
        case 'delete':
          return options.sendDelete(change.record.id).catch(ignoreNotFound)
      }
    },
    onAcknowledged: (storedRecord, { record }) =>
      storedRecord ? cache.putRecord(storedRecord) : cache.removeRecords([record.id]),
  })

  const listWrites = (): QueuedWrite<Change<T>>[] =>
    useQueuedWrites.getState().filter(writeType.matches)

  const updateView = (): void => {
    const changes = listWrites().map(({ payload }) => payload)
    const recordById = applyChanges(cache.useRecordById.getState(), changes)
    useView.setState({ recordById, records: Object.values(recordById) })
  }
  cache.useRecordById.subscribe(updateView)
  useQueuedWrites.subscribe((writes, previousWrites) => {
    if (!shallow(writes.filter(writeType.matches), previousWrites.filter(writeType.matches))) {
      updateView()
    }
  })

  const getRecord = (id: string): T | undefined => useView.getState().recordById[id]

  /** Returns all queued writes of a record if one was refused; the next change replaces them. */
  const listWritesToCorrect = (id: string): QueuedWrite<Change<T>>[] => {
    const writes = listWrites().filter(({ recordId }) => recordId === id)
    return writes.some(({ refusal }) => refusal) ? writes : []
  }

  const enqueueChange = (change: Change<T>): Promise<void> =>
    writeType.enqueue(
      {
        partitionKey: options.getPartitionKey(change.record),
        recordId: change.record.id,
        createsRecord: change.operation === 'create',
        dependencyIds:
          change.operation === 'delete' ? [] : options.getDependencyIds?.(change.record),
        payload: change,
      },
      listWritesToCorrect(change.record.id),
    )

  const updateRecord = async (id: string, changes: Partial<T>): Promise<void> => {
    const currentRecord = getRecord(id)
    if (!currentRecord) {
      throw new Error(`Cannot update ${options.name} record ${id}: it is not in the collection`)
    }
    const record = { ...currentRecord, ...changes }
    const correctedChanges = listWritesToCorrect(id).map(({ payload }) => payload)
    if (correctedChanges.some(({ operation }) => operation === 'create')) {
      return enqueueChange({ operation: 'create', record })
    }
    const earlierChanges = correctedChanges.map((change) =>
      change.operation === 'update' ? change.changes : {},
    )
    const mergedChanges: Partial<T> = Object.assign({}, ...earlierChanges, changes)
    return enqueueChange({ operation: 'update', record, changes: mergedChanges })
  }

  const deleteRecord = async (id: string): Promise<void> => {
    const record = getRecord(id)
    if (record) {
      await Promise.all([
        enqueueChange({ operation: 'delete', record }),
        ...deleteListeners.map((listener) => listener(id)),
      ])
    }
  }

  return {
    cache,
    useRecords: () => useView((view) => view.records),
    useRecord: (id) => useView((view) => (id === undefined ? undefined : view.recordById[id])),
    getRecords: () => useView.getState().records,
    getRecord,
    subscribe: useView.subscribe,
    refresh: () => cache.refresh(options.fetchAll),
    createRecord: (record) => enqueueChange({ operation: 'create', record }),
    updateRecord,
    deleteRecord,
    addDeleteListener: (listener) => void deleteListeners.push(listener),
  }
}

import type { StoreApi, UseBoundStore } from 'zustand'

import { createUserStore } from '@/stores/userStore'

export interface Identified {
  id: string
}

/** The server's last known state of one resource. */
export interface RecordCache<T> {
  useRecordById: UseBoundStore<StoreApi<Record<string, T>>>
  /** Whether a refresh has ever succeeded, which tells an empty list from an unknown one. */
  useHasLoaded: () => boolean
  putRecord: (record: T) => Promise<void>
  removeRecords: (ids: string[]) => Promise<void>
  /** Replaces the records for which `isInScope` holds, by default all, with the fetched ones. */
  refresh: (fetchRecords: () => Promise<T[]>, isInScope?: (record: T) => boolean) => Promise<void>
}

const loadedCaches = createUserStore<boolean>('loadedCaches')

export const createRecordCache = <T extends Identified>(name: string): RecordCache<T> => {
  const store = createUserStore<T>(name)
  // A refresh that started before a record changed carries a stale copy of that record.
  const changeSequenceById = new Map<string, number>()
  let lastSequence = 0

  const markChanged = (ids: string[], sequence = ++lastSequence): void =>
    ids.forEach((id) => changeSequenceById.set(id, sequence))

  const refresh: RecordCache<T>['refresh'] = async (fetchRecords, isInScope = () => true) => {
    const startSequence = ++lastSequence
    const fetchedRecords = await fetchRecords()

    const cachedRecords = store.getEntries()
    const isFresh = ({ id }: T): boolean => (changeSequenceById.get(id) ?? 0) < startSequence
    const fetchedIds = new Set(fetchedRecords.map(({ id }) => id))
    const changedRecords = fetchedRecords
      .filter(isFresh)
      .filter((record) => JSON.stringify(record) !== JSON.stringify(cachedRecords[record.id]))
    const removedIds = Object.values(cachedRecords)
      .filter((record) => isInScope(record) && isFresh(record) && !fetchedIds.has(record.id))
      .map(({ id }) => id)

    markChanged([...changedRecords.map(({ id }) => id), ...removedIds], startSequence)
    await Promise.all([
      store.putEntries(Object.fromEntries(changedRecords.map((record) => [record.id, record]))),
      store.removeEntries(removedIds),
      loadedCaches.putEntries({ [name]: true }),
    ])
  }

  return {
    useRecordById: store.useEntries,
    useHasLoaded: () => loadedCaches.useEntries((entries) => name in entries),
    putRecord: (record) => {
      markChanged([record.id])
      return store.putEntries({ [record.id]: record })
    },
    removeRecords: (ids) => {
      markChanged(ids)
      return store.removeEntries(ids)
    },
    refresh,
  }
}

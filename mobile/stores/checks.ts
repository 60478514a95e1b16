import { randomUUID } from 'expo-crypto'
import { useMemo } from 'react'
import { useShallow } from 'zustand/shallow'

import type { ChecklistEntry, ChecklistKey } from '@/config/checklist'
import i18n from '@/lang/i18n'
import type { CheckSetup } from '@/models/checkForm'
import {
  deleteCheck,
  fetchChecks,
  patchCheck,
  patchCheckItem,
  postCheck,
} from '@/services/checkService'
import type { Check, CheckItem, CheckItemUpdate } from '@/services/checkService'
import { discardAttachments } from '@/stores/attachments'
import { createCollection, ignoreNotFound } from '@/stores/collection'
import type { QueuedWrite } from '@/stores/queuedWrite'
import { createUserStore } from '@/stores/userStore'
import { defineWriteType, discardWrites, useQueuedWrites } from '@/stores/writeQueue'
import { applyItemUpdate, mergeItemUpdates, replaceItem } from '@/utils/checkItemUpdates'
import { joinDetails } from '@/utils/format'

export type ItemChanges = Omit<CheckItemUpdate, 'category'>

interface ItemEdit {
  checkId: string
  checkTitle: string
  itemKey: ChecklistKey
  update: CheckItemUpdate
}

// Its records lack the queued item edits, so it stays private to this module.
const collection = createCollection<Check>({
  name: 'checks',
  fetchAll: fetchChecks,
  sendCreate: postCheck,
  sendUpdate: patchCheck,
  sendDelete: deleteCheck,
  getPartitionKey: ({ id }) => id,
  describe: ({ title }) => title,
})

const currentItemKeys = createUserStore<ChecklistKey>('currentCheckItemKeys')

const itemWriteType = defineWriteType<ItemEdit, CheckItem | void>({
  type: 'checkItem',
  describe: ({ checkTitle, itemKey }) =>
    joinDetails(checkTitle, i18n.t(`checks.items.${itemKey}.title`)),
  // A 404 means that the user deleted the check, or discarded its refused creation.
  send: ({ checkId, itemKey, update }) =>
    patchCheckItem(checkId, itemKey, update).catch(ignoreNotFound),
  onAcknowledged: async (item, { checkId }) => {
    const cachedCheck = collection.cache.useRecordById.getState()[checkId]
    if (item && cachedCheck) {
      await collection.cache.putRecord(replaceItem(cachedCheck, item))
    }
  },
})

const selectItemWrites = (writes: QueuedWrite[]): QueuedWrite<ItemEdit>[] =>
  writes.filter(itemWriteType.matches)

const applyItemWrites = (check: Check, writes: QueuedWrite<ItemEdit>[]): Check =>
  writes
    .filter(({ payload }) => payload.checkId === check.id)
    .reduce(
      (result, { payload }) => applyItemUpdate(result, payload.itemKey, payload.update),
      check,
    )

export const useChecks = (): Check[] => {
  const checks = collection.useRecords()
  const writes = useQueuedWrites(useShallow(selectItemWrites))
  return useMemo(() => checks.map((check) => applyItemWrites(check, writes)), [checks, writes])
}

export const useCheck = (checkId: string | undefined): Check | undefined =>
  useChecks().find(({ id }) => id === checkId)

export const getCheck = (checkId: string): Check | undefined => {
  const check = collection.getRecord(checkId)
  return check && applyItemWrites(check, selectItemWrites(useQueuedWrites.getState()))
}

export const useHaveChecksLoaded = collection.cache.useHasLoaded
export const refreshChecks = collection.refresh

/** Resolves to the new check's ID. */
export const addCheck = async (setup: CheckSetup): Promise<string> => {
  const id = randomUUID()
  await collection.createRecord({
    ...setup,
    id,
    status: 'inProgress',
    reportDocumentId: null,
    items: [],
    createdAt: new Date().toISOString(),
  })
  return id
}

export const updateCheck: (
  checkId: string,
  changes: Partial<Omit<Check, 'items'>>,
) => Promise<void> = collection.updateRecord

export const getItemRecordId = (checkId: string, itemKey: ChecklistKey): string =>
  `${checkId}/${itemKey}`

/** Resolves once the edit is on disk. It absorbs the item's queued edits, refused ones included. */
export const updateCheckItem = (
  { id: checkId, title: checkTitle }: Check,
  { key: itemKey, category }: ChecklistEntry,
  changes: ItemChanges,
): Promise<void> => {
  const recordId = getItemRecordId(checkId, itemKey)
  const earlierWrites = selectItemWrites(useQueuedWrites.getState()).filter(
    (write) => write.recordId === recordId,
  )
  const updates = [...earlierWrites.map(({ payload }) => payload.update), { ...changes, category }]
  const update = updates.reduce(mergeItemUpdates)
  return itemWriteType.enqueue(
    {
      partitionKey: checkId,
      recordId,
      dependencyIds: [checkId, ...(update.addedAttachmentIds ?? [])],
      payload: { checkId, checkTitle, itemKey, update },
    },
    earlierWrites,
  )
}

export const removeCheck = async (check: Check): Promise<void> => {
  const itemWrites = selectItemWrites(useQueuedWrites.getState()).filter(
    ({ payload }) => payload.checkId === check.id,
  )
  await Promise.all([
    collection.deleteRecord(check.id),
    discardWrites(itemWrites),
    currentItemKeys.removeEntries([check.id]),
  ])
  await discardAttachments(
    check.items.flatMap(({ attachmentIds }) => attachmentIds.map((id) => ({ id }))),
  )
}

/** The step that this phone showed last. */
export const useCurrentItemKey = (checkId: string): ChecklistKey | undefined =>
  currentItemKeys.useEntries((itemKeys) => itemKeys[checkId])

export const setCurrentItemKey = (checkId: string, itemKey: ChecklistKey): Promise<void> =>
  currentItemKeys.putEntries({ [checkId]: itemKey })

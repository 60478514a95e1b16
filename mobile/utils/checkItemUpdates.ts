import type { Check, CheckItem, CheckItemUpdate } from '@/services/checkService'
import { UNANSWERED } from '@/utils/checks'

const mergeIds = (ids: string[] = [], addedIds: string[] = [], removedIds: string[] = []) =>
  [...new Set([...ids, ...addedIds])].filter((id) => !removedIds.includes(id))

/** Returns one update with the effect of `earlier` followed by `later`. */
export const mergeItemUpdates = (
  earlier: CheckItemUpdate,
  later: CheckItemUpdate,
): CheckItemUpdate => ({
  ...earlier,
  ...later,
  addedAttachmentIds: mergeIds(
    earlier.addedAttachmentIds,
    later.addedAttachmentIds,
    later.removedAttachmentIds,
  ),
  removedAttachmentIds: mergeIds(earlier.removedAttachmentIds, later.removedAttachmentIds),
})

export const replaceItem = (check: Check, item: CheckItem): Check => ({
  ...check,
  items: [...check.items.filter(({ key }) => key !== item.key), item],
})

/** Predicts what the server makes of `update`. */
export const applyItemUpdate = (check: Check, itemKey: string, update: CheckItemUpdate): Check => {
  const { addedAttachmentIds, removedAttachmentIds, ...values } = update
  const item = check.items.find(({ key }) => key === itemKey) ?? UNANSWERED
  const attachmentIds = mergeIds(item.attachmentIds, addedAttachmentIds, removedAttachmentIds)
  return replaceItem(check, { ...item, ...values, key: itemKey, attachmentIds })
}

/** Turns the result of the entry form into a queued update, or drops its unsaved files. */
import type { ServiceEntryFormOutput } from '@/models/serviceEntryForm'
import type { Attachment } from '@/services/attachmentService'
import type { AttachmentChanges, ServiceEntry } from '@/services/serviceEntryService'
import { discardAttachments } from '@/stores/attachments'
import { hasPendingPick } from '@/stores/pendingPick'
import { serviceEntries } from '@/stores/serviceEntries'
import { useSession } from '@/stores/session'
import { listIds, pickChanges } from '@/utils/records'

const subtractIds = (ids: string[], excludedIds: string[]): string[] =>
  ids.filter((id) => !excludedIds.includes(id))

/** The attachment changes that the entry's queued writes hold. */
const getQueuedAttachmentChanges = (entryId: string): AttachmentChanges => {
  const entry = serviceEntries.getRecord(entryId)
  const storedEntry = serviceEntries.cache.useRecordById.getState()[entryId]
  // A queued create, and an edit from an earlier version of the app, hold only the complete list.
  return (
    entry?.attachmentChanges ?? {
      addedAttachmentIds: subtractIds(
        listIds(entry?.attachments ?? []),
        listIds(storedEntry?.attachments ?? []),
      ),
      removedAttachmentIds: [],
    }
  )
}

/** Repeats the queued changes, because a new write replaces a refused one. */
const buildAttachmentChanges = (
  entryId: string,
  addedIds: string[],
  removedIds: string[],
): AttachmentChanges => {
  const queued = getQueuedAttachmentChanges(entryId)
  return {
    addedAttachmentIds: subtractIds([...queued.addedAttachmentIds, ...addedIds], removedIds),
    removedAttachmentIds: [...queued.removedAttachmentIds, ...removedIds],
  }
}

/**
 * Queues the values that differ from `original`, the entry as the form was opened with it, so
 * that the fields and attachments that another phone changed in the meantime are kept.
 */
export const correctServiceEntry = async (
  original: ServiceEntry,
  { attachments, ...fields }: ServiceEntryFormOutput,
): Promise<void> => {
  const changes: Partial<ServiceEntry> = pickChanges(original, fields)
  const addedIds = subtractIds(listIds(attachments), listIds(original.attachments))
  const removedIds = subtractIds(listIds(original.attachments), listIds(attachments))
  if (addedIds.length > 0 || removedIds.length > 0) {
    changes.attachments = attachments
    changes.attachmentChanges = buildAttachmentChanges(original.id, addedIds, removedIds)
  }
  if (Object.keys(changes).length > 0) {
    // The server sets the same mark; this shows it before the write is acknowledged.
    changes.isEditedAfterTransfer = original.isFromPreviousOwner
    await serviceEntries.updateRecord(original.id, changes)
  }
}

/** Drops the files that a closed form had picked without saving them in its entry. */
export const discardUnsavedAttachments = async (
  entryId: string,
  attachments: Attachment[],
): Promise<void> => {
  // A form also closes when the session ends, and then no record tells which files are saved.
  // It also closes when Android destroys the activity behind a picker, and is then restored.
  if (useSession.getState().user && !hasPendingPick()) {
    const savedIds = listIds(serviceEntries.getRecord(entryId)?.attachments ?? [])
    await discardAttachments(attachments.filter(({ id }) => !savedIds.includes(id)))
  }
}

import { useMemo } from 'react'

import i18n from '@/lang/i18n'
import type { ServiceEntryFormOutput } from '@/models/serviceEntryForm'
import type { Attachment } from '@/services/attachmentService'
import {
  deleteServiceEntry,
  fetchServiceEntries,
  patchServiceEntry,
  postServiceEntry,
} from '@/services/serviceEntryService'
import type { AttachmentChanges, ServiceEntry } from '@/services/serviceEntryService'
import type { Vehicle } from '@/services/vehicleService'
import { discardAttachments } from '@/stores/attachments'
import { createCollection } from '@/stores/collection'
import { hasPendingPick } from '@/stores/pendingPick'
import type { Identified } from '@/stores/recordCache'
import { useSession } from '@/stores/session'
import { vehicles } from '@/stores/vehicles'
import { discardWrites, useQueuedWrites } from '@/stores/writeQueue'
import { getDisplayedMileage } from '@/utils/mileage'
import { pickChanges } from '@/utils/records'
import { getEntryTitle, sortNewestFirst } from '@/utils/serviceEntries'

const listIds = (records: Identified[]): string[] => records.map(({ id }) => id)

const subtractIds = (ids: string[], excludedIds: string[]): string[] =>
  ids.filter((id) => !excludedIds.includes(id))

export const serviceEntries = createCollection<ServiceEntry>({
  name: 'serviceEntries',
  fetchAll: fetchServiceEntries,
  sendCreate: postServiceEntry,
  sendUpdate: patchServiceEntry,
  sendDelete: deleteServiceEntry,
  getPartitionKey: ({ vehicleId }) => vehicleId,
  getDependencyIds: ({ vehicleId, attachments }) => [vehicleId, ...listIds(attachments)],
  describe: (entry) => i18n.t('serviceBook.entry.describeWrite', { title: getEntryTitle(entry) }),
})

export const refreshServiceBook = async (): Promise<void> => {
  await Promise.all([vehicles.refresh(), serviceEntries.refresh()])
}

const filterByVehicle = (entries: ServiceEntry[], vehicleId: string): ServiceEntry[] =>
  entries.filter((entry) => entry.vehicleId === vehicleId)

/** Newest first. */
export const useServiceEntries = (vehicleId: string): ServiceEntry[] => {
  const entries = serviceEntries.useRecords()
  return useMemo(() => sortNewestFirst(filterByVehicle(entries, vehicleId)), [entries, vehicleId])
}

/** The highest of the vehicle's own mileage and its entries'. */
export const useDisplayedMileage = (vehicle: Pick<Vehicle, 'id' | 'mileageKm'>): number =>
  getDisplayedMileage(vehicle.mileageKm, useServiceEntries(vehicle.id))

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

export const removeServiceEntry = async (entry: ServiceEntry): Promise<void> => {
  await serviceEntries.deleteRecord(entry.id)
  await discardAttachments(entry.attachments)
}

// The server deletes a vehicle's entries with it, so their queued writes and files are obsolete.
vehicles.addDeleteListener(async (vehicleId) => {
  const entries = filterByVehicle(serviceEntries.getRecords(), vehicleId)
  const entryIds = listIds(entries)
  await discardWrites(
    useQueuedWrites.getState().filter((write) => entryIds.includes(write.recordId)),
  )
  await serviceEntries.cache.removeRecords(entryIds)
  await discardAttachments(entries.flatMap(({ attachments }) => attachments))
})

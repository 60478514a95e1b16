import { useMemo } from 'react'

import i18n from '@/lang/i18n'
import {
  deleteServiceEntry,
  fetchServiceEntries,
  patchServiceEntry,
  postServiceEntry,
} from '@/services/serviceEntryService'
import type { ServiceEntry } from '@/services/serviceEntryService'
import type { Vehicle } from '@/services/vehicleService'
import { discardAttachments } from '@/stores/attachments'
import { createCollection } from '@/stores/collection'
import { vehicles } from '@/stores/vehicles'
import { discardWrites, useQueuedWrites } from '@/stores/writeQueue'
import { getDisplayedMileage } from '@/utils/mileage'
import { listIds } from '@/utils/records'
import { getEntryTitle, sortNewestFirst } from '@/utils/serviceEntries'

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

import i18n from '@/lang/i18n'
import type { ServiceEntry } from '@/services/serviceEntryService'
import { requestConfirmation } from '@/stores/dialog'
import { formatDate, formatDistance } from '@/utils/format'
import { findMileageConflict } from '@/utils/mileage'
import { getEntryTitle } from '@/utils/serviceEntries'

/** Resolves to true if the mileage of `entry` fits its neighbours, or if the user insists on it. */
export const confirmMileage = async (
  entry: ServiceEntry,
  entries: ServiceEntry[],
): Promise<boolean> => {
  const conflict = findMileageConflict(entry, entries)
  if (!conflict) {
    return true
  }
  const { side, neighbour } = conflict
  return requestConfirmation({
    title: i18n.t('serviceBook.mileageWarning.title'),
    message: i18n.t(`serviceBook.mileageWarning.${side}`, {
      mileage: formatDistance(entry.mileageKm),
      title: getEntryTitle(neighbour),
      date: formatDate(neighbour.date),
      otherMileage: formatDistance(neighbour.mileageKm),
    }),
    confirmLabel: i18n.t('serviceBook.mileageWarning.confirm'),
    cancelLabel: i18n.t('serviceBook.mileageWarning.cancel'),
  })
}

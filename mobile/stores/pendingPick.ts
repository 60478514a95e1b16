/** Android can kill the app while the camera or a picker, which is another app, is in front. */

import type { ChecklistKey } from '@/config/checklist'
import { getDevice } from '@/device/registry'
import type { ServiceEntryFormInput } from '@/models/serviceEntryForm'
import type { Attachment } from '@/services/attachmentService'
import type { ServiceEntry } from '@/services/serviceEntryService'
import { addAttachments } from '@/stores/attachments'
import { createUserStore } from '@/stores/userStore'

/** The screen that opened a picker, with the state that it has not saved. */
export type PickOrigin =
  | { screen: 'CheckStep'; checkId: string; itemKey: ChecklistKey }
  | {
      screen: 'ServiceEntryForm'
      vehicleId: string
      entryId: string
      /** The entry as the form was opened with it, which tells what `draft` has changed. */
      original?: ServiceEntry
      draft: ServiceEntryFormInput
    }

interface PickRequest {
  origin: PickOrigin
  kind: Attachment['kind']
  maxCount: number
}

export interface RecoveredPick {
  origin: PickOrigin
  /** Empty if the user cancelled. The uploads are already queued. */
  attachments: Attachment[]
}

const pickStore = createUserStore<PickRequest & { startedAtMs: number }>('pendingPick')

export const hasPendingPick = (): boolean => 'pick' in pickStore.getEntries()

/** Keeps `request` on disk until `runPick` settles. */
export const trackPick = async (
  request: PickRequest,
  runPick: () => Promise<void>,
): Promise<void> => {
  await pickStore.putEntries({ pick: { ...request, startedAtMs: Date.now() } })
  await runPick().finally(() => pickStore.removeEntries(['pick']))
}

/** Imports the photos of a pick that never settled. Resolves to null if there was no such pick. */
export const recoverPendingPick = async (): Promise<RecoveredPick | null> => {
  const { pick } = pickStore.getEntries()
  if (!pick) {
    return null
  }
  // Removed first, so that an image that crashes the decoder does not crash every launch.
  await pickStore.removeEntries(['pick'])
  const photos = await getDevice().imagePicker.listUndeliveredPhotos(pick.startedAtMs)
  const attachments = await addAttachments(photos.slice(0, pick.maxCount), pick.kind)
  return { origin: pick.origin, attachments }
}

import { useEffect } from 'react'

import { CHECKLIST } from '@/config/checklist'
import { navigationRef } from '@/navigation/stack'
import { reportError } from '@/services/crashReports'
import { getCheck, setCurrentItemKey, updateCheckItem } from '@/stores/checks'
import { deleteStaleFiles } from '@/stores/fileCleanup'
import { recoverPendingPick } from '@/stores/pendingPick'
import type { RecoveredPick } from '@/stores/pendingPick'

const reopenOrigin = async ({ origin, attachments }: RecoveredPick): Promise<void> => {
  if (origin.screen === 'ServiceEntryForm') {
    const { vehicleId, entryId, original } = origin
    const draft = { ...origin.draft, attachments: [...origin.draft.attachments, ...attachments] }
    navigationRef.navigate('ServiceEntryForm', { vehicleId, entryId, original, draft })
    return
  }
  const check = getCheck(origin.checkId)
  const item = CHECKLIST.find(({ key }) => key === origin.itemKey)
  if (check && item) {
    if (attachments.length > 0) {
      await updateCheckItem(check, item, { addedAttachmentIds: attachments.map(({ id }) => id) })
    }
    await setCurrentItemKey(check.id, item.key)
    navigationRef.navigate('CheckStep', { checkId: check.id })
  }
}

const recoverPreviousLaunch = async (): Promise<void> => {
  // The cleanup deletes an undelivered photo, and any download that the reopened screen starts.
  const pick = await recoverPendingPick()
  await deleteStaleFiles().catch((error: unknown) => reportError(error, 'files'))
  if (pick) {
    await reopenOrigin(pick)
  }
}

/** Handles what the previous launch left behind: an interrupted pick and stale files. */
export const useLaunchRecovery = (): void => {
  useEffect(() => void recoverPreviousLaunch(), [])
}

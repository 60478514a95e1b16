import { getDocuments } from '@/stores/documents'
import { useSession } from '@/stores/session'
import { listQueuedRecordIds, pruneUserFiles } from '@/stores/userFiles'

const ATTACHMENT_RETENTION_MS = 90 * 24 * 60 * 60 * 1000

/** Deletes temporary files and old uploaded attachments, which download again on use. */
export const deleteStaleFiles = async (): Promise<void> => {
  const { user } = useSession.getState()
  if (user) {
    const retainedIds = [...listQueuedRecordIds(), ...getDocuments().map(({ id }) => id)]
    await pruneUserFiles(user.id, retainedIds, Date.now() - ATTACHMENT_RETENTION_MS)
  }
}

import { useEffect } from 'react'

import { getDocuments } from '@/stores/documents'
import { useSession } from '@/stores/session'
import { listQueuedRecordIds, pruneUserFiles } from '@/stores/userFiles'

const ATTACHMENT_RETENTION_MS = 90 * 24 * 60 * 60 * 1000

/** Frees storage at launch. An uploaded attachment that is removed here downloads again on use. */
export const useFileCleanup = (): void => {
  const userId = useSession(({ user }) => user?.id)

  useEffect(() => {
    if (userId) {
      const retainedIds = [...listQueuedRecordIds(), ...getDocuments().map(({ id }) => id)]
      void pruneUserFiles(userId, retainedIds, Date.now() - ATTACHMENT_RETENTION_MS)
    }
  }, [userId])
}

import { apiClient, fetchAllPages } from '@/services/apiClient'
import type { Schemas } from '@/services/apiTypes'

export interface AttachmentChanges {
  addedAttachmentIds: string[]
  removedAttachmentIds: string[]
}

export type ServiceEntry = Schemas['ServiceEntryResponse'] & {
  /** Set on the phone while an edit of `attachments` is queued. */
  attachmentChanges?: AttachmentChanges
}

const buildBodyWithAllAttachments = ({ attachments, ...fields }: Partial<ServiceEntry>) => ({
  ...fields,
  attachmentChanges: undefined,
  attachmentIds: attachments?.map(({ id }) => id),
})

/** A write that an earlier version of the app queued has `attachments` only. */
const buildUpdateBody = ({ attachmentChanges, ...changes }: Partial<ServiceEntry>) =>
  attachmentChanges
    ? { ...changes, ...attachmentChanges, attachments: undefined }
    : buildBodyWithAllAttachments(changes)

export const fetchServiceEntries = (): Promise<ServiceEntry[]> => fetchAllPages('/service-entries')

export const postServiceEntry = async (entry: ServiceEntry): Promise<ServiceEntry> =>
  (await apiClient.post('/service-entries', buildBodyWithAllAttachments(entry))).data

export const patchServiceEntry = async (
  entryId: string,
  changes: Partial<ServiceEntry>,
): Promise<ServiceEntry> =>
  (await apiClient.patch(`/service-entries/${entryId}`, buildUpdateBody(changes))).data

export const deleteServiceEntry = async (entryId: string): Promise<void> => {
  await apiClient.delete(`/service-entries/${entryId}`)
}

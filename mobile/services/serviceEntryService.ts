import { apiClient, fetchAllPages } from '@/services/apiClient'
import type { Schemas } from '@/services/apiTypes'

export type ServiceEntry = Schemas['ServiceEntryResponse']

/** A request names attachments by ID. */
const buildBody = ({ attachments, ...fields }: Partial<ServiceEntry>) => ({
  ...fields,
  attachmentIds: attachments?.map(({ id }) => id),
})

export const fetchServiceEntries = (): Promise<ServiceEntry[]> => fetchAllPages('/service-entries')

export const postServiceEntry = async (entry: ServiceEntry): Promise<ServiceEntry> =>
  (await apiClient.post('/service-entries', buildBody(entry))).data

export const patchServiceEntry = async (
  entryId: string,
  changes: Partial<ServiceEntry>,
): Promise<ServiceEntry> =>
  (await apiClient.patch(`/service-entries/${entryId}`, buildBody(changes))).data

export const deleteServiceEntry = async (entryId: string): Promise<void> => {
  await apiClient.delete(`/service-entries/${entryId}`)
}

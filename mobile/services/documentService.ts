import { apiClient, fetchAllPages } from '@/services/apiClient'
import type { Schemas } from '@/services/apiTypes'
import { downloadFile, uploadFile } from '@/services/fileTransfer'

export type SavedDocument = Schemas['DocumentResponse']

export const fetchDocuments = (): Promise<SavedDocument[]> => fetchAllPages('/documents')

export const uploadDocument = (
  { id, kind, sourceId, title }: SavedDocument,
  uri: string,
): Promise<SavedDocument> => uploadFile('/documents', uri, { id, kind, sourceId, title })

export const downloadDocument = (id: string): Promise<string> =>
  downloadFile(`/documents/${id}/file`)

export const sendDocumentDeletion = async (id: string): Promise<void> => {
  await apiClient.delete(`/documents/${id}`)
}

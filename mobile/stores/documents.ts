import { randomUUID } from 'expo-crypto'

import { getDevice } from '@/device/registry'
import { MAX_SINGLE_LINE_LENGTH } from '@/models/fields'
import {
  downloadDocument,
  fetchDocuments,
  sendDocumentDeletion,
  uploadDocument,
} from '@/services/documentService'
import type { SavedDocument } from '@/services/documentService'
import { createCollection } from '@/stores/collection'
import { useSession } from '@/stores/session'
import {
  checkFileSize,
  deleteUserFile,
  getUserFileUri,
  loadUserFile,
  storeUserFile,
} from '@/stores/userFiles'
import { discardWrites, useQueuedWrites } from '@/stores/writeQueue'
import { buildPdfFileName } from '@/utils/fileName'
import { formatDate } from '@/utils/format'
import { truncateText } from '@/utils/text'

const MAX_DOCUMENT_MEGABYTES = 100

const getFileName = (id: string): string => `${id}.pdf`

const collection = createCollection<SavedDocument>({
  name: 'documents',
  fetchAll: fetchDocuments,
  sendCreate: async (document) =>
    uploadDocument(document, await getUserFileUri(getFileName(document.id))),
  sendUpdate: (id) => Promise.reject(new Error(`Cannot update document ${id}: it is immutable`)),
  sendDelete: sendDocumentDeletion,
  getPartitionKey: () => 'documents',
  describe: ({ title }) => title,
})

// A file goes with its record, whether that was deleted here, on another phone or discarded.
let listedDocuments: SavedDocument[] = []
collection.subscribe(() => {
  const removedDocuments = listedDocuments.filter(({ id }) => !collection.getRecord(id))
  listedDocuments = collection.getRecords()
  if (useSession.getState().user) {
    removedDocuments.forEach(({ id }) => void deleteUserFile(getFileName(id)))
  }
})

export const useDocuments = collection.useRecords
export const useHasLoadedDocuments = collection.cache.useHasLoaded
export const getDocuments = collection.getRecords
export const refreshDocuments = collection.refresh

export const compareNewestFirst = (a: SavedDocument, b: SavedDocument): number =>
  Date.parse(b.createdAt) - Date.parse(a.createdAt)

/** Returns the newest document of a contract version, check or vehicle. */
export const findDocumentBySource = (
  documents: SavedDocument[],
  sourceId: string,
): SavedDocument | undefined =>
  documents.filter((document) => document.sourceId === sourceId).sort(compareNewestFirst)[0]

/** Keeps a copy of the PDF at `uri` and queues its upload. A contract version is saved once. */
export const saveDocument = async (
  { kind, sourceId, title }: Pick<SavedDocument, 'kind' | 'sourceId' | 'title'>,
  uri: string,
): Promise<SavedDocument> => {
  const savedContract = kind === 'contract' && findDocumentBySource(getDocuments(), sourceId)
  if (savedContract) {
    return savedContract
  }
  const document: SavedDocument = {
    id: randomUUID(),
    kind,
    sourceId,
    title: truncateText(title, MAX_SINGLE_LINE_LENGTH),
    sizeBytes: await getDevice().files.getSizeBytes(uri),
    createdAt: new Date().toISOString(),
  }
  checkFileSize(document.sizeBytes, MAX_DOCUMENT_MEGABYTES)
  await storeUserFile(uri, getFileName(document.id))
  await collection.createRecord(document)
  return document
}

/** Resolves to the URI of the phone's copy, which is downloaded first if necessary. */
export const loadDocumentUri = (id: string): Promise<string> =>
  loadUserFile(getFileName(id), () => downloadDocument(id))

export const deleteDocument = async (id: string): Promise<void> => {
  const uploads = useQueuedWrites.getState().filter(({ recordId }) => recordId === id)
  // The deletion is sent even for a waiting upload, whose response may have been lost.
  await Promise.all([collection.deleteRecord(id), discardWrites(uploads)])
}

/** Shares any PDF as "<title> <date>.pdf". */
export const sharePdf = (uri: string, title: string, date: Date | string = new Date()) =>
  getDevice().sharing.sharePdf(uri, buildPdfFileName(title, formatDate(date, 'numeric', 'de')))

export const shareDocument = async ({ id, title, createdAt }: SavedDocument): Promise<void> =>
  sharePdf(await loadDocumentUri(id), title, createdAt)

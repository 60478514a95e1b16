import { createTemporaryFile } from '@/__tests__/support/fakes/files'
import { createErrorReply, createPage, mockApi } from '@/__tests__/support/mockApi'
import { flushUntilEmpty, listStoredPaths, signInOffline } from '@/__tests__/support/userFiles'
import {
  deleteDocument,
  getDocuments,
  loadDocumentUri,
  refreshDocuments,
  saveDocument,
} from '@/stores/documents'

const CONTRACT = { kind: 'contract', sourceId: 'version-1', title: 'Kaufvertrag VW Golf' }
const STORED_CONTRACT = { ...CONTRACT, id: 'stored', createdAt: '2027-01-10T10:00:00Z' }

const listRoutes = (requests) => requests.map(({ route }) => route)

beforeEach(signInOffline)

test('a document saved offline is readable', async () => {
  const { id } = await saveDocument(CONTRACT, createTemporaryFile())

  await expect(loadDocumentUri(id)).resolves.toContain(id)
})

test('a document saved offline uploads later', async () => {
  const { id } = await saveDocument(CONTRACT, createTemporaryFile())

  const requests = mockApi({ 'POST /documents': (fields) => fields })
  await flushUntilEmpty()

  expect(requests.at(-1).body).toEqual({ ...CONTRACT, id })
})

test('saving a contract version twice gives one document', async () => {
  await saveDocument(CONTRACT, createTemporaryFile())
  await saveDocument(CONTRACT, createTemporaryFile())

  expect(getDocuments()).toHaveLength(1)
})

test('the copy that another phone saved first replaces the local one', async () => {
  mockApi({ 'POST /documents': STORED_CONTRACT })

  await saveDocument(CONTRACT, createTemporaryFile())
  await flushUntilEmpty()

  expect(getDocuments()).toEqual([STORED_CONTRACT])
  expect(listStoredPaths()).toEqual([])
})

test('a document deleted before its upload is never uploaded', async () => {
  const { id } = await saveDocument(CONTRACT, createTemporaryFile())

  await deleteDocument(id)
  const requests = mockApi({ [`DELETE /documents/${id}`]: createErrorReply(404, 'Not found') })
  await flushUntilEmpty()

  expect(listRoutes(requests)).toEqual([`DELETE /documents/${id}`])
  expect(listStoredPaths()).toEqual([])
})

test('a document deleted on another phone loses its local file', async () => {
  mockApi({
    'GET /documents': createPage([STORED_CONTRACT]),
    'GET /documents/stored/file': new Uint8Array(1),
  })
  await refreshDocuments()
  await loadDocumentUri('stored')

  mockApi({ 'GET /documents': createPage([]) })
  await refreshDocuments()

  expect(listStoredPaths()).toEqual([])
})

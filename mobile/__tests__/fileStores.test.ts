import { waitFor } from '@testing-library/react-native'

import { createTemporaryFile } from '@/__tests__/support/fakes/files'
import { createErrorReply, createPage, mockApi } from '@/__tests__/support/mockApi'
import { signIn } from '@/__tests__/support/session'
import { getDevice } from '@/device/registry'
import { configureApi } from '@/services/apiClient'
import { uploadFile } from '@/services/fileTransfer'
import { addAttachment, discardAttachments, loadAttachmentUri } from '@/stores/attachments'
import {
  deleteDocument,
  getDocuments,
  loadDocumentUri,
  refreshDocuments,
  saveDocument,
} from '@/stores/documents'
import { endSession, useSession } from '@/stores/session'
import { pruneUserFiles } from '@/stores/userFiles'
import { defineWriteType, flushQueue, useQueuedWrites } from '@/stores/writeQueue'

const MEGABYTE = 1024 * 1024
const CONTRACT = { kind: 'contract', sourceId: 'version-1', title: 'Kaufvertrag VW Golf' }
const STORED_CONTRACT = { ...CONTRACT, id: 'stored', createdAt: '2027-01-10T10:00:00Z' }

const sendEntry = jest.fn(async () => {})
const entryWrite = defineWriteType({ type: 'testEntry', describe: () => 'Entry', send: sendEntry })

const enqueueEntry = ({ id }) =>
  entryWrite.enqueue({ partitionKey: 'car', recordId: 'entry', dependencyIds: [id], payload: {} })
const addPhoto = () => addAttachment({ uri: createTemporaryFile() }, 'photo')
const listStoredPaths = () => [...getDevice().files.storedFiles.keys()]
const listRoutes = (requests) => requests.map(({ route }) => route)
const flushUntilEmpty = () =>
  waitFor(() => {
    flushQueue()
    expect(useQueuedWrites.getState()).toEqual([])
  })

beforeEach(async () => {
  sendEntry.mockClear()
  configureApi({
    apiUrl: 'http://api.test',
    getToken: () => useSession.getState().token,
    onUnauthorized: () => void endSession('expiry'),
  })
  mockApi({})
  await signIn()
})

describe('attachments', () => {
  test('an image above 2 MB is encoded again with lower settings', async () => {
    const oversizedUri = createTemporaryFile(new Uint8Array(2 * MEGABYTE + 1))
    getDevice().imageCompressor.encodeJpeg.mockResolvedValueOnce({ uri: oversizedUri })

    const { sizeBytes } = await addPhoto()

    expect(sizeBytes).toBeLessThanOrEqual(2 * MEGABYTE)
  })

  test.each([
    [new Uint8Array(10 * MEGABYTE + 1), 'The limit is 10 MB'],
    [new Uint8Array(100), 'not a PDF'],
  ])('bad PDF receipt %# is refused before it is stored', async (bytes, expectedMessage) => {
    const addition = addAttachment({ uri: createTemporaryFile(bytes), pdfName: 'a.pdf' }, 'receipt')

    await expect(addition).rejects.toThrow(expectedMessage)
    expect(listStoredPaths()).toEqual([])
  })

  test('a record waits until its attachment is uploaded', async () => {
    await enqueueEntry(await addPhoto())
    expect(sendEntry).not.toHaveBeenCalled()

    mockApi({ 'POST /attachments': (fields) => fields })
    await flushUntilEmpty()

    expect(sendEntry).toHaveBeenCalledTimes(1)
  })

  test('discarding drops the waiting upload and its file', async () => {
    await discardAttachments([await addPhoto()])

    expect(useQueuedWrites.getState()).toEqual([])
    expect(listStoredPaths()).toEqual([])
  })

  test('discarding keeps an attachment that a queued record lists', async () => {
    const photo = await addPhoto()
    await enqueueEntry(photo)

    await discardAttachments([photo])

    expect(listStoredPaths()).toEqual([`users/user-1/${photo.id}.jpg`])
  })

  test('concurrent and later reads share one download', async () => {
    const requests = mockApi({ 'GET /attachments/a': new Uint8Array(1) })

    await Promise.all([loadAttachmentUri({ id: 'a' }), loadAttachmentUri({ id: 'a' })])
    await loadAttachmentUri({ id: 'a' })

    expect(requests).toHaveLength(1)
  })
})

describe('files on the phone', () => {
  test('sign-out deletes them all', async () => {
    await addPhoto()

    await endSession('signOut')

    expect(listStoredPaths()).toEqual([])
  })

  test('a 401 keeps only those that wait for their upload', async () => {
    mockApi({ 'GET /attachments/a': new Uint8Array(1) })
    await loadAttachmentUri({ id: 'a' })
    mockApi({ 'POST /attachments': createErrorReply(401, 'Please sign in again.') })

    const photo = await addPhoto()

    await waitFor(() => expect(listStoredPaths()).toEqual([`users/user-1/${photo.id}.jpg`]))
    expect(useSession.getState().hasExpired).toBe(true)
  })

  test('pruning keeps files that are newer than the cutoff', async () => {
    await addPhoto()

    await pruneUserFiles('user-1', [], Date.now() - 60_000)

    expect(listStoredPaths()).toHaveLength(1)
  })
})

describe('uploadFile', () => {
  const startStalledUpload = () => {
    jest.useFakeTimers()
    const { upload } = getDevice().files
    upload.mockImplementation(() => new Promise(() => {}))
    void uploadFile('/attachments', 'uri', {})
    return upload.mock.lastCall[2]
  }

  test('aborts after 15 s without progress', () => {
    const { signal } = startStalledUpload()

    jest.advanceTimersByTime(15_000)

    expect(signal.aborted).toBe(true)
  })

  test('continues beyond 15 s while it makes progress', () => {
    const { signal, onProgress } = startStalledUpload()

    jest.advanceTimersByTime(14_000)
    onProgress(0.5)
    jest.advanceTimersByTime(14_000)

    expect(signal.aborted).toBe(false)
  })

  test('treats a web page with status 200 as a lost connection', async () => {
    getDevice().files.upload.mockResolvedValue({ status: 200, body: '<h1>Hotel WLAN</h1>' })

    await expect(uploadFile('/attachments', 'uri', {})).rejects.toMatchObject({ isTransient: true })
  })
})

describe('documents', () => {
  test('a document saved offline is readable and uploads later', async () => {
    const { id } = await saveDocument(CONTRACT, createTemporaryFile())
    await expect(loadDocumentUri(id)).resolves.toContain(id)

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
})

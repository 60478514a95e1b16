import { createTemporaryFile } from '@/__tests__/support/fakes/files'
import { mockApi } from '@/__tests__/support/mockApi'
import {
  addPhoto,
  flushUntilEmpty,
  listStoredPaths,
  signInOffline,
} from '@/__tests__/support/userFiles'
import { getDevice } from '@/device/registry'
import { addAttachment, discardAttachments, loadAttachmentUri } from '@/stores/attachments'
import { MEGABYTE } from '@/stores/userFiles'
import { defineWriteType, useQueuedWrites } from '@/stores/writeQueue'

const sendEntry = jest.fn(async () => {})
const entryWrite = defineWriteType({ type: 'testEntry', describe: () => 'Entry', send: sendEntry })

const enqueueEntry = ({ id }) =>
  entryWrite.enqueue({ partitionKey: 'car', recordId: 'entry', dependencyIds: [id], payload: {} })

beforeEach(async () => {
  sendEntry.mockClear()
  await signInOffline()
})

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

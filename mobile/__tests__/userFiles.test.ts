import { waitFor } from '@testing-library/react-native'

import { createTemporaryFile } from '@/__tests__/support/fakes/files'
import { createErrorReply, mockApi } from '@/__tests__/support/mockApi'
import {
  addPhoto,
  flushUntilEmpty,
  listStoredPaths,
  signInOffline,
} from '@/__tests__/support/userFiles'
import { getDevice } from '@/device/registry'
import { loadAttachmentUri } from '@/stores/attachments'
import { saveDocument } from '@/stores/documents'
import { deleteStaleFiles } from '@/stores/fileCleanup'
import { endSession } from '@/stores/session'
import { startApp } from '@/stores/startup'

const DAY_MS = 24 * 60 * 60 * 1000

const downloadPhoto = () => {
  mockApi({ 'GET /attachments/a': new Uint8Array(1) })
  return loadAttachmentUri({ id: 'a' })
}

beforeEach(signInOffline)

test('a launch excludes the directory of all user files from backups', async () => {
  const stopApp = await startApp(getDevice(), 'http://api.test')
  stopApp()

  expect(getDevice().files.excludeFromBackup).toHaveBeenCalledWith('users')
})

test('sign-out deletes all files', async () => {
  await addPhoto()

  await endSession('signOut')

  expect(listStoredPaths()).toEqual([])
})

test('a 401 keeps only the files that wait for their upload', async () => {
  await downloadPhoto()
  mockApi({ 'POST /attachments': createErrorReply(401, 'Please sign in again.') })

  const photo = await addPhoto()

  await waitFor(() => expect(listStoredPaths()).toEqual([`users/user-1/${photo.id}.jpg`]))
})

describe('deleteStaleFiles', () => {
  const deleteStaleFilesAtAge = (dayCount) => {
    getDevice().files.storedFiles.forEach((file) => (file.modifiedAtMs -= dayCount * DAY_MS))
    return deleteStaleFiles()
  }

  test.each([
    [89, 1],
    [91, 0],
  ])('after %i days leaves %i uploaded attachment', async (dayCount, expectedFileCount) => {
    await downloadPhoto()

    await deleteStaleFilesAtAge(dayCount)

    expect(listStoredPaths()).toHaveLength(expectedFileCount)
  })

  test('keeps an old attachment that waits for its upload', async () => {
    await addPhoto()

    await deleteStaleFilesAtAge(91)

    expect(listStoredPaths()).toHaveLength(1)
  })

  test('keeps an old uploaded document', async () => {
    mockApi({ 'POST /documents': (fields) => fields })
    await saveDocument({ kind: 'contract', sourceId: 'v1', title: 'Golf' }, createTemporaryFile())
    await flushUntilEmpty()

    await deleteStaleFilesAtAge(91)

    expect(listStoredPaths()).toHaveLength(1)
  })
})

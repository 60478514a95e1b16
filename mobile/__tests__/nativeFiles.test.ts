import { File, Paths } from 'expo-file-system'
import { Platform } from 'react-native'
import ReactNativeBlobUtil from 'react-native-blob-util'

import { nativeFiles } from '@/device/files'

jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }))

const writeFile = async (...pathSegments) => {
  const file = new File(...pathSegments)
  file.parentDirectory.create({ intermediates: true, idempotent: true })
  await file.write('content')
  return file
}

afterEach(() => jest.restoreAllMocks())

describe('excludeFromBackup', () => {
  const { excludeFromBackupKey } = ReactNativeBlobUtil.ios

  beforeEach(() => excludeFromBackupKey.mockClear())

  test('passes the directory to iOS as a path without a scheme', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios')

    await nativeFiles.excludeFromBackup('users')

    expect(excludeFromBackupKey).toHaveBeenCalledWith('/mock/document/users')
  })

  test('keeps the files that the directory already holds', async () => {
    const { uri } = await writeFile(Paths.document, 'users/user-1/contract.pdf')

    await nativeFiles.excludeFromBackup('users')

    expect(await nativeFiles.findUri('users/user-1/contract.pdf')).toBe(uri)
  })

  test('does not call the iOS function on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android')

    await nativeFiles.excludeFromBackup('users')

    expect(excludeFromBackupKey).not.toHaveBeenCalled()
  })
})

test.each(['temporary', 'DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'])(
  'clearTemporaryFiles deletes a file in the cache directory %s',
  async (directoryName) => {
    const file = await writeFile(Paths.cache, directoryName, 'leftover')

    await nativeFiles.clearTemporaryFiles()

    expect(file.exists).toBe(false)
  },
)

test("deleteTemporaryFile keeps a file outside the cache, which can be the user's original", async () => {
  const file = await writeFile(Paths.document, 'original.jpg')

  await nativeFiles.deleteTemporaryFile(file.uri)

  expect(file.exists).toBe(true)
})

describe('download', () => {
  const request = { url: 'http://api.test/file', headers: {}, onProgress: () => {} }

  // The messages are those of the library's Swift and Kotlin sources.
  test.each(['response has status 404', 'response has status: 404'])(
    'reads the status from the error "%s"',
    async (message) => {
      jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error(message))

      expect(await nativeFiles.download(request)).toEqual({ status: 404, uri: null })
    },
  )

  test('rejects if no response arrives', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('no response'))

    await expect(nativeFiles.download(request)).rejects.toThrow('no response')
  })
})

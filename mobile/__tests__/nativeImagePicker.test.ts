import { File, Paths } from 'expo-file-system'
import {
  launchCameraAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker'
import { Platform } from 'react-native'

import { nativeImagePicker } from '@/device/imagePicker'

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}))

afterEach(() => jest.restoreAllMocks())

describe('takePhoto without the storage permission', () => {
  const mockAndroidVersion = (apiLevel) => {
    jest.replaceProperty(Platform, 'OS', 'android')
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel)
  }

  beforeEach(() => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: true })
    requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false })
    launchCameraAsync.mockResolvedValue({ assets: [{ uri: 'photo' }] })
  })

  test('is denied on Android 9', async () => {
    mockAndroidVersion(28)

    expect(await nativeImagePicker.takePhoto()).toBe('denied')
  })

  test('returns the photo on Android 10', async () => {
    mockAndroidVersion(29)

    expect(await nativeImagePicker.takePhoto()).toEqual([{ uri: 'photo' }])
  })
})

describe('listUndeliveredPhotos', () => {
  const writeCameraFile = async (content) => {
    const file = new File(Paths.cache, 'ImagePicker', 'photo.jpeg')
    file.parentDirectory.create({ idempotent: true })
    await file.write(content)
    return file
  }

  test('returns the file that the camera has filled', async () => {
    const { uri, lastModified } = await writeCameraFile('JPEG')

    expect(await nativeImagePicker.listUndeliveredPhotos(lastModified)).toEqual([{ uri }])
  })

  test('omits the empty file of a cancelled camera', async () => {
    const { lastModified } = await writeCameraFile('')

    expect(await nativeImagePicker.listUndeliveredPhotos(lastModified)).toEqual([])
  })

  test('omits a file of an earlier pick', async () => {
    const { lastModified } = await writeCameraFile('JPEG')

    expect(await nativeImagePicker.listUndeliveredPhotos(lastModified + 1)).toEqual([])
  })
})

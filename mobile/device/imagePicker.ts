import { Directory, File, Paths } from 'expo-file-system'
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker'
import type { ImagePickerResult } from 'expo-image-picker'
import { Platform } from 'react-native'

export interface PickedFile {
  uri: string
  /** Set for a PDF, which keeps its name. Any other file is treated as an image. */
  pdfName?: string
}

/** An empty list means that the user cancelled. */
export type PickResult = PickedFile[] | 'denied'

export interface ImagePicker {
  takePhoto: () => Promise<PickResult>
  pickImages: (maxCount: number) => Promise<PickResult>
  /** Returns the photos of a call that began at `startedAtMs`, in a launch that was then killed. */
  listUndeliveredPhotos: (startedAtMs: number) => Promise<PickedFile[]>
}

const ANDROID_10_API_LEVEL = 29

const listPickedFiles = ({ assets }: ImagePickerResult): PickedFile[] =>
  (assets ?? []).map(({ uri }) => ({ uri }))

/** Before Android 10, `launchCameraAsync` also rejects without the permission to write storage. */
const requestCameraAccess = async (): Promise<boolean> => {
  const { granted } = await requestCameraPermissionsAsync()
  const needsStorage = Platform.OS === 'android' && Platform.Version < ANDROID_10_API_LEVEL
  const writeOnly = true
  return (
    granted && (!needsStorage || (await requestMediaLibraryPermissionsAsync(writeOnly)).granted)
  )
}

export const nativeImagePicker: ImagePicker = {
  takePhoto: async () =>
    (await requestCameraAccess())
      ? listPickedFiles(await launchCameraAsync({ mediaTypes: 'images' }))
      : 'denied',
  // The system's photo picker runs outside the app and needs no permission.
  pickImages: async (maxCount) =>
    listPickedFiles(
      await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
        orderedSelection: true,
        shouldDownloadFromNetwork: true,
      }),
    ),
  // `getPendingResultAsync` is null after a kill, because Expo saves the request only in onDestroy,
  // which a killed process skips. The camera app still fills the empty file that it was given.
  listUndeliveredPhotos: async (startedAtMs) => {
    const directory = new Directory(Paths.cache, 'ImagePicker')
    return (directory.exists ? directory.list() : [])
      .filter((entry) => entry instanceof File)
      .filter(({ size, lastModified }) => size > 0 && (lastModified ?? 0) >= startedAtMs)
      .map(({ uri }) => ({ uri }))
  },
}

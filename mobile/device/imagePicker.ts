import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker'
import type { ImagePickerResult } from 'expo-image-picker'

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
}

const listPickedFiles = ({ assets }: ImagePickerResult): PickedFile[] =>
  (assets ?? []).map(({ uri }) => ({ uri }))

export const nativeImagePicker: ImagePicker = {
  takePhoto: async () => {
    const { granted } = await requestCameraPermissionsAsync()
    return granted ? listPickedFiles(await launchCameraAsync({ mediaTypes: 'images' })) : 'denied'
  },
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
}

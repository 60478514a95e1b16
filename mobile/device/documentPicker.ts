import { getDocumentAsync } from 'expo-document-picker'

import type { PickedFile } from '@/device/imagePicker'

export interface DocumentPicker {
  /** Offers PDFs and images. An empty list means that the user cancelled. */
  pickFiles: () => Promise<PickedFile[]>
}

export const nativeDocumentPicker: DocumentPicker = {
  pickFiles: async () => {
    const { assets } = await getDocumentAsync({
      type: ['application/pdf', 'image/*'],
      multiple: true,
      copyToCacheDirectory: true,
    })
    return (assets ?? []).map(({ uri, name, mimeType }) =>
      mimeType === 'application/pdf' ? { uri, pdfName: name } : { uri },
    )
  },
}

import { File } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

import { reserveTemporaryFile } from '@/device/files'

export interface Sharing {
  /** Opens the share sheet. The recipient sees `fileName`. */
  sharePdf: (uri: string, fileName: string) => Promise<void>
}

export const nativeSharing: Sharing = {
  sharePdf: async (uri, fileName) => {
    // The copy stays until the next launch: Android's receiving app reads it after the sheet closes.
    const namedCopy = reserveTemporaryFile(fileName)
    await new File(uri).copy(namedCopy)
    await shareAsync(namedCopy.uri, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
      dialogTitle: fileName,
    })
  },
}

import { printToFileAsync } from 'expo-print'
import { Platform } from 'react-native'

import { appendPageRule, PAGE_MARGINS, PAGE_SIZE } from '@/pdf/page'

export interface PdfPrinter {
  /** Prints on A4 with `PAGE_MARGINS` and resolves to the URI of a temporary file. */
  printHtml: (markup: string) => Promise<string>
}

export const nativePdfPrinter: PdfPrinter = {
  printHtml: async (markup) => {
    // Only iOS reads `margins`, and only Android needs `@page`. Both together could add up.
    const options =
      Platform.OS === 'ios'
        ? { html: markup, margins: PAGE_MARGINS }
        : // Without textZoom, Android applies the phone's font size to the document.
          { html: appendPageRule(markup), textZoom: 100 }
    return (await printToFileAsync({ ...PAGE_SIZE, ...options })).uri
  },
}

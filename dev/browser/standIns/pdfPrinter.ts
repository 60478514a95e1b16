import type { PdfPrinter } from '@/device/pdfPrinter'
import { appendPageRule } from '@/pdf/page'
import { createResponseError, getApiConfiguration } from '@/services/apiClient'

export const pdfPrinterStandIn: PdfPrinter = {
  printHtml: async (markup) => {
    const response = await fetch(`${getApiConfiguration().apiUrl}/dev/print`, {
      method: 'POST',
      headers: { 'Content-Type': 'text/html' },
      body: new Blob([appendPageRule(markup)]),
    })
    if (!response.ok) {
      throw createResponseError(response.status, await response.json())
    }
    return URL.createObjectURL(await response.blob())
  },
}

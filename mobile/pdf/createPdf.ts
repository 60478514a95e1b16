import { PDFDocument } from '@cantoo/pdf-lib'

import { getDevice } from '@/device/registry'
import type { PdfAppendix } from '@/pdf/appendix'
import type { Html } from '@/pdf/html'
import { renderPage } from '@/pdf/page'
import { stampFooters } from '@/pdf/stamp'

export interface PdfContent {
  /** Stored as the file's metadata. */
  title: string
  body: Html
  /** Trusted CSS, added to the shared page style. */
  styles?: string
  appendices?: PdfAppendix[]
}

/** Prints `body`, adds the appendices and the footers, and resolves to a temporary file's URI. */
export const createPdf = async ({
  title,
  body,
  styles,
  appendices = [],
}: PdfContent): Promise<string> => {
  const { files, pdfPrinter } = getDevice()
  const printedUri = await pdfPrinter.printHtml(renderPage(body, styles))
  const printedBytes = await files.readBytes(printedUri)
  await files.deleteTemporaryFile(printedUri)

  const pdf = await PDFDocument.load(printedBytes)
  for (const appendix of appendices) {
    const pages = await pdf.copyPages(appendix, appendix.getPageIndices())
    pages.forEach((page) => pdf.addPage(page))
  }
  await stampFooters(pdf)
  pdf.setTitle(title)
  pdf.setCreator('Handschlag')
  pdf.setLanguage('de-DE')
  return files.writeTemporaryPdf(await pdf.save())
}

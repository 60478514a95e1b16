import { degrees, grayscale, PDFDocument, StandardFonts } from '@cantoo/pdf-lib'
import type { PDFPage } from '@cantoo/pdf-lib'

import { getDevice } from '@/device/registry'
import { PAGE_MARGINS, PAGE_SIZE } from '@/pdf/page'
import { fitLine } from '@/pdf/stamp'

export type PdfAppendix = PDFDocument

const HEADING_FONT_SIZE = 10.5
const HEADING_HEIGHT = 22
const CONTENT_WIDTH = PAGE_SIZE.width - PAGE_MARGINS.left - PAGE_MARGINS.right
const CONTENT_TOP = PAGE_SIZE.height - PAGE_MARGINS.top - HEADING_HEIGHT
const CONTENT_HEIGHT = CONTENT_TOP - PAGE_MARGINS.bottom

/** Draws `source` as a reader shows it, scaled to stay clear of heading and footer. */
const drawSourcePage = async (page: PDFPage, source: PDFPage): Promise<void> => {
  const box = source.getCropBox()
  const embeddedPage = await page.doc.embedPage(source, {
    left: box.x,
    bottom: box.y,
    right: box.x + box.width,
    top: box.y + box.height,
  })
  // Scanners store landscape pages with a clockwise /Rotate, which embedding ignores.
  const angle = ((source.getRotation().angle % 360) + 360) % 360
  const isSideways = angle % 180 === 90
  const sourceWidth = isSideways ? box.height : box.width
  const sourceHeight = isSideways ? box.width : box.height
  const scale = Math.min(1, CONTENT_WIDTH / sourceWidth, CONTENT_HEIGHT / sourceHeight)
  const width = sourceWidth * scale
  const height = sourceHeight * scale
  const x = PAGE_MARGINS.left
  const y = CONTENT_TOP - height
  page.drawPage(embeddedPage, {
    // The page rotates around its own lower left corner.
    x: angle >= 180 ? x + width : x,
    y: angle === 90 || angle === 180 ? y + height : y,
    xScale: scale,
    yScale: scale,
    rotate: degrees(-angle),
  })
  page.drawRectangle({ x, y, width, height, borderWidth: 0.5, borderColor: grayscale(0.8) })
}

const layOutAppendix = async (bytes: Uint8Array, heading: string): Promise<PdfAppendix | null> => {
  // Many invoices are encrypted only to restrict editing, and open with the empty password.
  const source = await PDFDocument.load(bytes, { password: '' })
  // Embedding drops annotations, which hold the values of a filled-in form.
  source.getForm().flatten({ updateFieldAppearances: false })
  const appendix = await PDFDocument.create()
  const font = await appendix.embedFont(StandardFonts.HelveticaBold)
  // A page without a content stream is blank and cannot be embedded.
  for (const sourcePage of source.getPages().filter((page) => page.node.Contents())) {
    const page = appendix.addPage([PAGE_SIZE.width, PAGE_SIZE.height])
    page.drawText(fitLine(font, heading, HEADING_FONT_SIZE, CONTENT_WIDTH), {
      font,
      size: HEADING_FONT_SIZE,
      x: PAGE_MARGINS.left,
      y: CONTENT_TOP + HEADING_HEIGHT - HEADING_FONT_SIZE,
    })
    await drawSourcePage(page, sourcePage)
  }
  // Embedding is deferred; a damaged stream must fail here and not in the finished document.
  await appendix.flush()
  return appendix.getPageCount() > 0 ? appendix : null
}

/**
 * Prepares the PDF at `uri` for `createPdf`, with `heading` above each page. Resolves to null if it
 * is damaged or needs a password, so that the caller can name it in the document.
 */
export const loadPdfAppendix = async (
  uri: string,
  heading: string,
): Promise<PdfAppendix | null> => {
  const bytes = await getDevice().files.readBytes(uri)
  return layOutAppendix(bytes, heading).catch(() => null)
}

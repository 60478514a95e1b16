import { degrees, grayscale, PDFDocument, StandardFonts } from '@cantoo/pdf-lib'
import type { PDFFont, PDFPage } from '@cantoo/pdf-lib'

import type { JpegSettings } from '@/device/imageCompressor'
import { getDevice } from '@/device/registry'
import { PAGE_MARGINS, PAGE_SIZE } from '@/pdf/page'
import { fitLine } from '@/pdf/stamp'

export type PdfAppendix = PDFDocument

const HEADING_FONT_SIZE = 10.5
const HEADING_HEIGHT = 22
const CONTENT_WIDTH = PAGE_SIZE.width - PAGE_MARGINS.left - PAGE_MARGINS.right
const CONTENT_TOP = PAGE_SIZE.height - PAGE_MARGINS.top - HEADING_HEIGHT
const CONTENT_HEIGHT = CONTENT_TOP - PAGE_MARGINS.bottom
const FRAME_STYLE = { borderWidth: 0.5, borderColor: grayscale(0.8) }
// About 170 dpi on A4, which keeps an invoice's small print legible.
const APPENDIX_JPEG: JpegSettings = { maxDimension: 1600, quality: 0.6 }

const addPageWithHeading = (appendix: PdfAppendix, font: PDFFont, heading: string): PDFPage => {
  const page = appendix.addPage([PAGE_SIZE.width, PAGE_SIZE.height])
  page.drawText(fitLine(font, heading, HEADING_FONT_SIZE, CONTENT_WIDTH), {
    font,
    size: HEADING_FONT_SIZE,
    x: PAGE_MARGINS.left,
    y: CONTENT_TOP + HEADING_HEIGHT - HEADING_FONT_SIZE,
  })
  return page
}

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
  page.drawRectangle({ x, y, width, height, ...FRAME_STYLE })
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
    await drawSourcePage(addPageWithHeading(appendix, font, heading), sourcePage)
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

/**
 * Prepares the image at `uri` as one page for `createPdf`. The JPEG is copied into the PDF, which
 * spares the print engine from decoding it and from holding it as base64.
 */
export const loadImageAppendix = async (uri: string, heading: string): Promise<PdfAppendix> => {
  const { files, imageCompressor } = getDevice()
  const jpeg = await imageCompressor.encodeJpeg(uri, APPENDIX_JPEG)
  const bytes = await files.readBytes(jpeg.uri)
  await files.deleteTemporaryFile(jpeg.uri)

  const appendix = await PDFDocument.create()
  const image = await appendix.embedJpg(bytes)
  const { width, height } = image.scaleToFit(CONTENT_WIDTH, CONTENT_HEIGHT)
  const box = { x: PAGE_MARGINS.left, y: CONTENT_TOP - height, width, height }
  const font = await appendix.embedFont(StandardFonts.HelveticaBold)
  const page = addPageWithHeading(appendix, font, heading)
  page.drawImage(image, box)
  page.drawRectangle({ ...box, ...FRAME_STYLE })
  return appendix
}

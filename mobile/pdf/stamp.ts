import { grayscale, StandardFonts } from '@cantoo/pdf-lib'
import type { PDFDocument, PDFFont } from '@cantoo/pdf-lib'

import common from '@/lang/de/common'
import { PAGE_MARGINS } from '@/pdf/page'

const FOOTER_FONT_SIZE = 7.5
const FOOTER_BASELINE = 32
const FOOTER_RULE_Y = 44
const TEXT_COLOR = grayscale(0.33)
const RULE_COLOR = grayscale(0.8)

/** A standard font covers Western European letters only: "Ş" becomes "S", anything else "?". */
const toEncodableText = (font: PDFFont, text: string): string => {
  const codePoints = new Set(font.getCharacterSet())
  const isEncodable = (character: string): boolean => codePoints.has(character.codePointAt(0) ?? 0)
  return [...text.normalize('NFC').replace(/\s+/g, ' ')]
    .map((character) => [character, character.normalize('NFD').charAt(0)].find(isEncodable) ?? '?')
    .join('')
}

/** Returns `text` as one drawable line of at most `maxWidth` points. */
export const fitLine = (font: PDFFont, text: string, size: number, maxWidth: number): string => {
  let line = toEncodableText(font, text)
  while (font.widthOfTextAtSize(line, size) > maxWidth) {
    line = `${line.slice(0, -2)}…`
  }
  return line
}

/** Draws the disclaimer and the page number, because iOS does not repeat CSS footers. */
export const stampFooters = async (pdf: PDFDocument): Promise<void> => {
  const font = await pdf.embedFont(StandardFonts.Helvetica)
  const textOptions = { font, size: FOOTER_FONT_SIZE, color: TEXT_COLOR, y: FOOTER_BASELINE }
  const pages = pdf.getPages()
  pages.forEach((page, index) => {
    const right = page.getWidth() - PAGE_MARGINS.right
    const pageLabel = `Seite ${index + 1} von ${pages.length}`
    page.drawLine({
      start: { x: PAGE_MARGINS.left, y: FOOTER_RULE_Y },
      end: { x: right, y: FOOTER_RULE_Y },
      thickness: 0.5,
      color: RULE_COLOR,
    })
    page.drawText(common.disclaimer.text, { ...textOptions, x: PAGE_MARGINS.left })
    page.drawText(pageLabel, {
      ...textOptions,
      x: right - font.widthOfTextAtSize(pageLabel, FOOTER_FONT_SIZE),
    })
  })
}

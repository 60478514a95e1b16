import { colorsByScheme } from '@/config/theme'
import type { Html } from '@/pdf/html'

/** A4, in points. */
export const PAGE_SIZE = { width: 595, height: 842 }

/** In points. The left margin leaves room for punch holes, the bottom one for the footer. */
export const PAGE_MARGINS = { top: 48, right: 48, bottom: 64, left: 62 }

/** Paper is white, whichever colour scheme the app shows. */
export const PDF_COLORS = colorsByScheme.light

const BASE_STYLES = `
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  html { -webkit-text-size-adjust: none; text-size-adjust: none; }
  body {
    margin: 0;
    color: ${PDF_COLORS.text};
    font: 10pt/1.4 'Helvetica Neue', Roboto, 'Liberation Sans', Arial, sans-serif;
    overflow-wrap: anywhere;
    orphans: 2;
    widows: 2;
  }
  h1, h2, h3 { line-height: 1.2; break-after: avoid; page-break-after: avoid; }
  h1 { margin: 0 0 4pt; font-size: 20pt; }
  h2 { margin: 16pt 0 6pt; font-size: 12.5pt; }
  h3 { margin: 10pt 0 4pt; font-size: 10.5pt; }
  p { margin: 0 0 6pt; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 0; text-align: left; vertical-align: top; }
  img, svg { max-width: 100%; break-inside: avoid; page-break-inside: avoid; }
  .secondary { color: ${PDF_COLORS.textSecondary}; }
  .keep-together { break-inside: avoid; page-break-inside: avoid; }
  .new-page { break-before: page; page-break-before: always; }
`

/** `styles` is trusted CSS and must not contain user text. */
export const renderPage = (body: Html, styles = ''): string =>
  '<!doctype html><html lang="de"><head><meta charset="utf-8">' +
  '<meta name="viewport" content="width=device-width, initial-scale=1">' +
  `<style>${BASE_STYLES}${styles}</style></head><body>${body}</body></html>`

/** Sets size and margins for a print engine that takes them from CSS. */
export const appendPageRule = (markup: string): string => {
  const { top, right, bottom, left } = PAGE_MARGINS
  const rule = `@page { size: A4; margin: ${top}pt ${right}pt ${bottom}pt ${left}pt; }`
  return markup.replace('</head>', `<style>${rule}</style></head>`)
}

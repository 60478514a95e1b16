import {
  decodePDFRawStream,
  degrees,
  PDFArray,
  PDFDocument,
  PDFName,
  StandardFonts,
} from '@cantoo/pdf-lib'

import { createTemporaryFile } from '@/__tests__/support/fakes/files'
import { getDevice } from '@/device/registry'
import { loadPdfAppendix } from '@/pdf/appendix'
import { createPdf } from '@/pdf/createPdf'
import { html, renderMultiline } from '@/pdf/html'
import { fitLine } from '@/pdf/stamp'
import { buildPdfFileName } from '@/utils/fileName'

const createReceipt = async (customize = (_pdf) => {}) => {
  const pdf = await PDFDocument.create()
  pdf.addPage().drawText('Rechnung')
  customize(pdf)
  return createTemporaryFile(await pdf.save())
}

/** Returns the strings that pdf-lib drew on each page, which it encodes as hex. */
const readStampedTexts = async (uri) => {
  const pdf = await PDFDocument.load(await getDevice().files.readBytes(uri))
  return pdf.getPages().map((page) => {
    const streams = page.node.lookup(PDFName.of('Contents'), PDFArray).asArray()
    const operators = streams.map((ref) => decodePDFRawStream(pdf.context.lookup(ref)).decode())
    return [...String(Buffer.concat(operators)).matchAll(/<(\w+)> Tj/g)].map(([, hex]) =>
      Buffer.from(hex, 'hex').toString('latin1'),
    )
  })
}

describe('html', () => {
  test('escapes text in elements and attributes', () => {
    const text = `Müller & Söhne <GmbH> "'`

    expect(String(html`<p title="${text}">${text}</p>`)).toBe(
      '<p title="Müller &#38; Söhne &#60;GmbH&#62; &#34;&#39;">Müller &#38; Söhne &#60;GmbH&#62; &#34;&#39;</p>',
    )
  })

  test('keeps nested markup and numbers, and omits absent values', () => {
    const values = [html`<b>${0}</b>`, null, undefined, false, 'a']

    expect(String(html`${values}`)).toBe('<b>0</b>a')
  })

  test('renderMultiline keeps line breaks and escapes each line', () => {
    expect(String(renderMultiline('a<\r\n\nb'))).toBe('a&#60;<br /><br />b')
  })
})

describe('createPdf', () => {
  test('stamps the disclaimer and the page number on printed and appended pages', async () => {
    const appendix = await loadPdfAppendix(await createReceipt(), 'Beleg 1')

    const uri = await createPdf({ title: 'Serviceheft', body: html`Text`, appendices: [appendix] })

    const disclaimer = expect.stringContaining('keine Rechtsberatung')
    expect(await readStampedTexts(uri)).toEqual([
      [disclaimer, 'Seite 1 von 2'],
      ['Beleg 1', disclaimer, 'Seite 2 von 2'],
    ])
  })
})

describe('loadPdfAppendix', () => {
  test.each([
    ['is no PDF', async () => createTemporaryFile(new Uint8Array(100))],
    ['has only a header', async () => createTemporaryFile(new TextEncoder().encode('%PDF-1.7\n'))],
    ['needs a password', () => createReceipt((pdf) => pdf.encrypt({ userPassword: 'secret' }))],
  ])('resolves to null for a file that %s', async (_description, createFile) => {
    expect(await loadPdfAppendix(await createFile(), 'Beleg')).toBeNull()
  })

  test.each([
    ['only restricts editing', (pdf) => pdf.encrypt({ ownerPassword: 'secret' })],
    ['has a blank page', (pdf) => pdf.addPage()],
    ['is rotated', (pdf) => pdf.getPage(0).setRotation(degrees(-90))],
  ])('reads a file that %s', async (_description, customize) => {
    const appendix = await loadPdfAppendix(await createReceipt(customize), 'Beleg')

    expect(appendix.getPageCount()).toBe(1)
  })
})

describe('fitLine', () => {
  const embedFont = async () => (await PDFDocument.create()).embedFont(StandardFonts.Helvetica)

  test('replaces the letters that the font lacks', async () => {
    expect(fitLine(await embedFont(), 'Öl\nŞeyma Олена', 10, 500)).toBe('Öl Seyma ?????')
  })

  test('shortens a long line', async () => {
    expect(fitLine(await embedFont(), 'Rechnung '.repeat(50), 10, 58)).toBe('Rechnung…')
  })
})

test.each([
  ['Kaufvertrag VW Golf · M-AB 1234', 'Kaufvertrag VW Golf M-AB 1234 10.01.2027.pdf'],
  ['../../Golf: 100%?\n', 'Golf 100 10.01.2027.pdf'],
  ['///', 'Dokument 10.01.2027.pdf'],
  ['🚗'.repeat(200), `${'🚗'.repeat(55)} 10.01.2027.pdf`],
])('the title %j gives a safe file name', (title, expectedName) => {
  expect(buildPdfFileName(title, '10.01.2027')).toBe(expectedName)
})

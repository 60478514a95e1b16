import { PDFDocument } from '@cantoo/pdf-lib'
import { screen } from '@testing-library/react-native'

import { pressButton, selectChoice } from '@/__tests__/support/actions'
import { createTemporaryFile } from '@/__tests__/support/fakes/files'
import { openServiceScreen } from '@/__tests__/support/openServiceScreen'
import { createEntry, GOLF } from '@/__tests__/support/serviceBook'
import { getDevice } from '@/device/registry'
import { getDocuments, loadDocumentUri } from '@/stores/documents'

const params = { vehicleId: GOLF.id }

// The start-of-image marker and the frame header of a 400 × 300 image.
const JPEG_HEADER = Uint8Array.from(Buffer.from('ffd8ffc0001108012c019003', 'hex'))

const getPrintedMarkup = () => getDevice().pdfPrinter.printHtml.mock.lastCall[0]

test('the PDF is German while the app is in English', async () => {
  await openServiceScreen('ExportHistory', params)

  await pressButton('Create PDF')

  await screen.findByRole('button', { name: 'Share' })
  expect(getPrintedMarkup()).toMatch(/01\.03\.2026[^]*1\.234,50/)
})

test('costs that are left out are not printed', async () => {
  await openServiceScreen('ExportHistory', params)
  await selectChoice('Leave out')

  await pressButton('Create PDF')

  await screen.findByRole('button', { name: 'Share' })
  expect(getPrintedMarkup()).not.toContain('€')
})

test('a photographed receipt is appended as a page of its own', async () => {
  const entries = [createEntry({ attachments: [{ id: 'a', kind: 'receipt', mime: 'image/jpeg' }] })]
  const routes = { 'GET /attachments/a': JPEG_HEADER }
  await openServiceScreen('ExportHistory', params, { entries, routes })
  const { files, imageCompressor } = getDevice()
  imageCompressor.encodeJpeg.mockResolvedValue({ uri: createTemporaryFile(JPEG_HEADER) })

  await pressButton('Create PDF')

  await screen.findByRole('button', { name: 'Share' })
  const bytes = await files.readBytes(await loadDocumentUri(getDocuments()[0].id))
  expect((await PDFDocument.load(bytes)).getPageCount()).toBe(2)
})

test('a receipt that cannot be downloaded is named on the screen', async () => {
  const receipt = { id: 'a', kind: 'receipt', mime: 'application/pdf', fileName: 'Rechnung.pdf' }
  const entries = [createEntry({ attachments: [receipt] })]
  await openServiceScreen('ExportHistory', params, { entries })

  await pressButton('Create PDF')

  expect(await screen.findByText('Rechnung.pdf')).toBeOnTheScreen()
})

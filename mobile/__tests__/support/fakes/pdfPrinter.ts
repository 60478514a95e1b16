import { createTemporaryFile } from '@/__tests__/support/fakes/files'

/** Prints one blank page. `printHtml.mock.lastCall[0]` is the markup. */
export const createFakePdfPrinter = () => ({
  printHtml: jest.fn(async () => {
    // Loaded on use, because every test file creates this fake.
    const pdf = await require('@cantoo/pdf-lib').PDFDocument.create()
    pdf.addPage()
    return createTemporaryFile(await pdf.save())
  }),
})

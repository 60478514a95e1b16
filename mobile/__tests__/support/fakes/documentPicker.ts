import { createTemporaryFile } from '@/__tests__/support/fakes/files'

export const createFakeDocumentPicker = () => ({
  pickFiles: jest.fn(async () => [
    { uri: createTemporaryFile(Buffer.from('%PDF-1.7')), pdfName: 'Rechnung.pdf' },
  ]),
})

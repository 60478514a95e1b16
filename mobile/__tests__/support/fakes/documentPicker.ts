import { createTemporaryFile } from '@/__tests__/support/fakes/files'

export const createFakeDocumentPicker = () => ({
  pickFiles: jest.fn(async () => [{ uri: createTemporaryFile(), pdfName: 'Rechnung.pdf' }]),
})

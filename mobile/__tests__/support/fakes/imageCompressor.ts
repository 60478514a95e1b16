import { createTemporaryFile } from '@/__tests__/support/fakes/files'

export const createFakeImageCompressor = () => ({
  encodeJpeg: jest.fn(async () => ({ uri: createTemporaryFile(), width: 400, height: 300 })),
})

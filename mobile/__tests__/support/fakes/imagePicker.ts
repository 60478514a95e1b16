import { createTemporaryFile } from '@/__tests__/support/fakes/files'

/** Each source returns one image. */
export const createFakeImagePicker = () => ({
  takePhoto: jest.fn(async () => [{ uri: createTemporaryFile() }]),
  pickImages: jest.fn(async () => [{ uri: createTemporaryFile() }]),
  listUndeliveredPhotos: jest.fn(async () => []),
})

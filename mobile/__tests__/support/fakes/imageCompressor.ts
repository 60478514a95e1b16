export const createFakeImageCompressor = () => ({})

export type ImageCompressor = object

export const nativeImageCompressor: ImageCompressor = {}

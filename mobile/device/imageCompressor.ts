import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'

export interface JpegSettings {
  /** The limit of the longer side, in pixels. A smaller image keeps its size. */
  maxDimension: number
  /** From 0 to 1. */
  quality: number
}

export interface ImageCompressor {
  /** Writes an upright JPEG without metadata to a temporary file. Rejects for a non-image. */
  encodeJpeg: (
    uri: string,
    settings: JpegSettings,
  ) => Promise<{ uri: string; width: number; height: number }>
}

export const nativeImageCompressor: ImageCompressor = {
  encodeJpeg: async (uri, { maxDimension, quality }) => {
    // Loading applies the EXIF orientation and downsamples, so a 48 MP photo is never in memory.
    const context = ImageManipulator.manipulate(uri, {
      maxWidth: maxDimension,
      maxHeight: maxDimension,
    })
    const image = await context.renderAsync().finally(() => context.release())
    return image
      .saveAsync({ format: SaveFormat.JPEG, compress: quality })
      .finally(() => image.release())
  },
}

import type { ImageCompressor } from '@/device/imageCompressor'

import { readBlob } from './files'

export const imageCompressorStandIn: ImageCompressor = {
  encodeJpeg: async (uri, { maxDimension, quality }) => {
    // Decoding applies the EXIF orientation.
    const bitmap = await createImageBitmap(await readBlob(uri))
    const scale = Math.min(1, maxDimension / Math.max(bitmap.width, bitmap.height))
    const width = Math.ceil(bitmap.width * scale)
    const height = Math.ceil(bitmap.height * scale)
    const canvas = new OffscreenCanvas(width, height)
    const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D
    context.fillStyle = 'white'
    context.fillRect(0, 0, width, height)
    context.imageSmoothingQuality = 'high'
    context.drawImage(bitmap, 0, 0, width, height)
    bitmap.close()
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality })
    return { uri: URL.createObjectURL(blob), width, height }
  },
}

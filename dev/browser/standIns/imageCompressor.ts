import type { ImageCompressor } from '@/device/imageCompressor'

export const imageCompressorStandIn: ImageCompressor = {}

import type { ImagePicker } from '@/device/imagePicker'

export const imagePickerStandIn: ImagePicker = {}

import type { ImagePicker } from '@/device/imagePicker'

import { isPermissionDenied } from '../permissions'
import { chooseFiles } from './fileInput'

export const imagePickerStandIn: ImagePicker = {
  takePhoto: async () => (isPermissionDenied('camera') ? 'denied' : chooseFiles('image/*', false)),
  pickImages: async () => (isPermissionDenied('gallery') ? 'denied' : chooseFiles('image/*', true)),
  // A file dialog's selection ends with the page.
  listUndeliveredPhotos: async () => [],
}

import type { DocumentPicker } from '@/device/documentPicker'

import { chooseFiles } from './fileInput'

export const documentPickerStandIn: DocumentPicker = {
  pickFiles: () => chooseFiles('application/pdf,image/*', true),
}

import type { DocumentPicker } from '@/device/documentPicker'

export const documentPickerStandIn: DocumentPicker = {}

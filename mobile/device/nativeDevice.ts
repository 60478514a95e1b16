import { NativeDatePicker } from '@/device/datePicker'
import type { Device } from '@/device/Device'
import { nativeDocumentPicker } from '@/device/documentPicker'
import { nativeFiles } from '@/device/files'
import { nativeImageCompressor } from '@/device/imageCompressor'
import { nativeImagePicker } from '@/device/imagePicker'
import { nativeNotifications } from '@/device/notifications'
import { nativePasskeys } from '@/device/passkeys'
import { nativePdfPrinter } from '@/device/pdfPrinter'
import { nativePdfViewer } from '@/device/pdfViewer'
import { nativeQrScanner } from '@/device/qrScanner'
import { nativeSharing } from '@/device/sharing'
import { nativeSecureStorage } from '@/device/secureStorage'

/** The adapters that need no store or Firebase account. */
export const nativeDevice: Omit<Device, 'billing' | 'crashReporter'> = {
  DatePicker: NativeDatePicker,
  documentPicker: nativeDocumentPicker,
  files: nativeFiles,
  imageCompressor: nativeImageCompressor,
  imagePicker: nativeImagePicker,
  notifications: nativeNotifications,
  passkeys: nativePasskeys,
  pdfPrinter: nativePdfPrinter,
  pdfViewer: nativePdfViewer,
  qrScanner: nativeQrScanner,
  sharing: nativeSharing,
  secureStorage: nativeSecureStorage,
}

import type { BillingService } from '@/device/billing'
import type { CrashReporter } from '@/device/crashReporter'
import type { DatePickerComponent } from '@/device/datePicker'
import type { DocumentPicker } from '@/device/documentPicker'
import type { Files } from '@/device/files'
import type { ImageCompressor } from '@/device/imageCompressor'
import type { ImagePicker } from '@/device/imagePicker'
import type { Notifications } from '@/device/notifications'
import type { Passkeys } from '@/device/passkeys'
import type { PdfPrinter } from '@/device/pdfPrinter'
import type { PdfViewer } from '@/device/pdfViewer'
import type { QrScanner } from '@/device/qrScanner'
import type { Sharing } from '@/device/sharing'
import type { SecureStorage } from '@/device/secureStorage'

/** The capabilities that an entry point passes to `App`. */
export interface Device {
  DatePicker: DatePickerComponent
  billing: BillingService
  crashReporter: CrashReporter
  documentPicker: DocumentPicker
  files: Files
  imageCompressor: ImageCompressor
  imagePicker: ImagePicker
  notifications: Notifications
  passkeys: Passkeys
  pdfPrinter: PdfPrinter
  pdfViewer: PdfViewer
  qrScanner: QrScanner
  sharing: Sharing
  secureStorage: SecureStorage
}

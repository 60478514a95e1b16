import type { Device } from '@/device/Device'

import { billingStandIn } from '../standIns/billing'
import { crashReporterStandIn } from '../standIns/crashReporter'
import { DatePickerStandIn } from './standIns/datePicker'
import { documentPickerStandIn } from './standIns/documentPicker'
import { filesStandIn } from './standIns/files'
import { imageCompressorStandIn } from './standIns/imageCompressor'
import { imagePickerStandIn } from './standIns/imagePicker'
import { notificationsStandIn } from './standIns/notifications'
import { passkeysStandIn } from './standIns/passkeys'
import { pdfPrinterStandIn } from './standIns/pdfPrinter'
import { pdfViewerStandIn } from './standIns/pdfViewer'
import { qrScannerStandIn } from './standIns/qrScanner'
import { sharingStandIn } from './standIns/sharing'
import { secureStorageStandIn } from './standIns/secureStorage'

export const browserDevice: Device = {
  DatePicker: DatePickerStandIn,
  billing: billingStandIn,
  crashReporter: crashReporterStandIn,
  documentPicker: documentPickerStandIn,
  files: filesStandIn,
  imageCompressor: imageCompressorStandIn,
  imagePicker: imagePickerStandIn,
  notifications: notificationsStandIn,
  passkeys: passkeysStandIn,
  pdfPrinter: pdfPrinterStandIn,
  pdfViewer: pdfViewerStandIn,
  qrScanner: qrScannerStandIn,
  sharing: sharingStandIn,
  secureStorage: secureStorageStandIn,
}

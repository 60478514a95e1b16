import { FakeDatePicker } from '@/__tests__/support/fakes/datePicker'
import { createFakeBilling } from '@/__tests__/support/fakes/billing'
import { createFakeCrashReporter } from '@/__tests__/support/fakes/crashReporter'
import { createFakeDocumentPicker } from '@/__tests__/support/fakes/documentPicker'
import { createFakeFiles } from '@/__tests__/support/fakes/files'
import { createFakeImageCompressor } from '@/__tests__/support/fakes/imageCompressor'
import { createFakeImagePicker } from '@/__tests__/support/fakes/imagePicker'
import { createFakeNotifications } from '@/__tests__/support/fakes/notifications'
import { createFakePasskeys } from '@/__tests__/support/fakes/passkeys'
import { createFakePdfPrinter } from '@/__tests__/support/fakes/pdfPrinter'
import { createFakePdfViewer } from '@/__tests__/support/fakes/pdfViewer'
import { createFakeQrScanner } from '@/__tests__/support/fakes/qrScanner'
import { createFakeSharing } from '@/__tests__/support/fakes/sharing'
import { createFakeSecureStorage } from '@/__tests__/support/fakes/secureStorage'

export const createFakeDevice = () => ({
  DatePicker: FakeDatePicker,
  billing: createFakeBilling(),
  crashReporter: createFakeCrashReporter(),
  documentPicker: createFakeDocumentPicker(),
  files: createFakeFiles(),
  imageCompressor: createFakeImageCompressor(),
  imagePicker: createFakeImagePicker(),
  notifications: createFakeNotifications(),
  passkeys: createFakePasskeys(),
  pdfPrinter: createFakePdfPrinter(),
  pdfViewer: createFakePdfViewer(),
  qrScanner: createFakeQrScanner(),
  sharing: createFakeSharing(),
  secureStorage: createFakeSecureStorage(),
})

import type { QrScanner } from '@/device/qrScanner'

export const qrScannerStandIn: QrScanner = {}

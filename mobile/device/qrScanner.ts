export type QrScanner = object

export const nativeQrScanner: QrScanner = {}

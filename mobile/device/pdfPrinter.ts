export type PdfPrinter = object

export const nativePdfPrinter: PdfPrinter = {}

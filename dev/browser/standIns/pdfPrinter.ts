import type { PdfPrinter } from '@/device/pdfPrinter'

export const pdfPrinterStandIn: PdfPrinter = {}

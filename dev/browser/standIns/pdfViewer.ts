import type { PdfViewer } from '@/device/pdfViewer'

export const pdfViewerStandIn: PdfViewer = {}

export type PdfViewer = object

export const nativePdfViewer: PdfViewer = {}

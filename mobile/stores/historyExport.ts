import { getDevice } from '@/device/registry'
import { loadPdfAppendix } from '@/pdf/appendix'
import { createPdf } from '@/pdf/createPdf'
import { getReceiptHeading, isUnreadable, renderServiceHistory } from '@/pdf/serviceHistory'
import type { HistoryFile } from '@/pdf/serviceHistory'
import type { ServiceEntry } from '@/services/serviceEntryService'
import type { Vehicle } from '@/services/vehicleService'
import { isPdfAttachment, loadAttachmentUri, loadEmbeddedImage } from '@/stores/attachments'
import { saveDocument } from '@/stores/documents'
import { getToday } from '@/utils/dates'
import { compareReadings } from '@/utils/mileage'

// About 140 dpi on A4, which keeps an invoice's small print legible.
const RECEIPT_MAX_DIMENSION = 1600
// Overlaps downloads while bounding the number of decoded images in memory.
const FILE_BATCH_SIZE = 4

export interface ExportProgress {
  completedCount: number
  totalCount: number
}

interface ExportRequest {
  vehicle: Vehicle
  entries: ServiceEntry[]
  includeCostsAndReceipts: boolean
  /** Counts prepared attachments. Printing starts when the two counts are equal. */
  onProgress: (progress: ExportProgress) => void
}

/** Image receipts are numbered first, because PDF receipts are appended after the printed pages. */
const listFiles = (entries: ServiceEntry[], includeReceipts: boolean): HistoryFile[] => {
  const files = entries.flatMap((entry) =>
    entry.attachments.map((attachment) => ({ entry, attachment })),
  )
  const photos = files.filter(({ attachment }) => attachment.kind === 'photo')
  const receipts = files
    .filter(({ attachment }) => includeReceipts && attachment.kind === 'receipt')
    .sort((a, b) => Number(isPdfAttachment(a.attachment)) - Number(isPdfAttachment(b.attachment)))
    .map((file, index) => ({ ...file, receiptNumber: index + 1 }))
  return [...receipts, ...photos]
}

const loadContent = async (file: HistoryFile): Promise<HistoryFile> => {
  const { entry, attachment, receiptNumber } = file
  if (receiptNumber === undefined) {
    return { ...file, image: await loadEmbeddedImage(attachment) }
  }
  if (!isPdfAttachment(attachment)) {
    return { ...file, image: await loadEmbeddedImage(attachment, RECEIPT_MAX_DIMENSION) }
  }
  const heading = getReceiptHeading(receiptNumber, entry)
  const appendix = await loadPdfAppendix(await loadAttachmentUri(attachment), heading)
  return { ...file, appendix: appendix ?? undefined }
}

/** A file that fails to load stays without content, and the PDF names it. */
const loadFiles = async (
  files: HistoryFile[],
  onProgress: ExportRequest['onProgress'],
): Promise<HistoryFile[]> => {
  const loadedFiles: HistoryFile[] = []
  while (loadedFiles.length < files.length) {
    onProgress({ completedCount: loadedFiles.length, totalCount: files.length })
    const batch = files.slice(loadedFiles.length, loadedFiles.length + FILE_BATCH_SIZE)
    loadedFiles.push(
      ...(await Promise.all(batch.map((file) => loadContent(file).catch(() => file)))),
    )
  }
  onProgress({ completedCount: files.length, totalCount: files.length })
  return loadedFiles
}

/** Prints the history and saves it under Documents. */
export const exportHistory = async ({
  vehicle,
  entries: unsortedEntries,
  includeCostsAndReceipts: includeCosts,
  onProgress,
}: ExportRequest): Promise<{ documentId: string; unreadableFiles: HistoryFile[] }> => {
  const entries = [...unsortedEntries].sort(compareReadings)
  const files = await loadFiles(listFiles(entries, includeCosts), onProgress)
  const content = renderServiceHistory({
    vehicle,
    entries,
    files,
    includeCosts,
    exportDate: getToday(),
  })
  const uri = await createPdf(content)
  const document = await saveDocument(
    { kind: 'serviceHistory', sourceId: vehicle.id, title: content.title },
    uri,
  )
  await getDevice().files.deleteTemporaryFile(uri)
  return { documentId: document.id, unreadableFiles: files.filter(isUnreadable) }
}

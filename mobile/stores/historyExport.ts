import { getDevice } from '@/device/registry'
import { loadImageAppendix, loadPdfAppendix } from '@/pdf/appendix'
import { createPdf } from '@/pdf/createPdf'
import { getReceiptHeading, isUnreadable, renderServiceHistory } from '@/pdf/serviceHistory'
import type { HistoryFile } from '@/pdf/serviceHistory'
import type { ServiceEntry } from '@/services/serviceEntryService'
import type { Vehicle } from '@/services/vehicleService'
import { isPdfAttachment, loadAttachmentUri, loadEmbeddedImage } from '@/stores/attachments'
import { saveDocument } from '@/stores/documents'
import { getToday } from '@/utils/dates'
import { compareReadings } from '@/utils/mileage'

// Overlaps downloads while bounding the number of decoded images in memory.
const CONCURRENT_FILE_COUNT = 4

export interface ExportProgress {
  completedCount: number
  totalCount: number
}

export interface ExportResult {
  documentId: string
  unreadableFiles: HistoryFile[]
}

interface ExportRequest {
  vehicle: Vehicle
  entries: ServiceEntry[]
  includeCostsAndReceipts: boolean
  /** Counts prepared attachments. Printing starts when the two counts are equal. */
  onProgress: (progress: ExportProgress) => void
}

/** Receipts are numbered in the order of their entries. */
const listFiles = (entries: ServiceEntry[], includeReceipts: boolean): HistoryFile[] => {
  const files = entries.flatMap((entry) =>
    entry.attachments.map((attachment) => ({ entry, attachment })),
  )
  const photos = files.filter(({ attachment }) => attachment.kind === 'photo')
  const receipts = files
    .filter(({ attachment }) => includeReceipts && attachment.kind === 'receipt')
    .map((file, index) => ({ ...file, receiptNumber: index + 1 }))
  return [...receipts, ...photos]
}

const loadContent = async (file: HistoryFile): Promise<HistoryFile> => {
  const { entry, attachment, receiptNumber } = file
  if (receiptNumber === undefined) {
    return { ...file, image: await loadEmbeddedImage(attachment) }
  }
  const loadAppendix = isPdfAttachment(attachment) ? loadPdfAppendix : loadImageAppendix
  const heading = getReceiptHeading(receiptNumber, entry)
  const appendix = await loadAppendix(await loadAttachmentUri(attachment), heading)
  return { ...file, appendix: appendix ?? undefined }
}

/** A file that fails to load stays without content, and the PDF names it. */
const loadFiles = async (
  files: HistoryFile[],
  onProgress: ExportRequest['onProgress'],
): Promise<HistoryFile[]> => {
  const loadedFiles = [...files]
  const waitingFiles = [...files.entries()]
  let completedCount = 0
  const loadWaitingFiles = async (): Promise<void> => {
    for (let next = waitingFiles.shift(); next; next = waitingFiles.shift()) {
      const [index, file] = next
      loadedFiles[index] = await loadContent(file).catch(() => file)
      completedCount += 1
      onProgress({ completedCount, totalCount: files.length })
    }
  }
  onProgress({ completedCount, totalCount: files.length })
  await Promise.all(Array.from({ length: CONCURRENT_FILE_COUNT }, loadWaitingFiles))
  return loadedFiles
}

/** Prints the history and saves it under Documents. */
export const exportHistory = async ({
  vehicle,
  entries: unsortedEntries,
  includeCostsAndReceipts: includeCosts,
  onProgress,
}: ExportRequest): Promise<ExportResult> => {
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

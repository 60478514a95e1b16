import { create } from 'zustand'

import { CHECK_REPORT_STYLES } from '@/pdf/checkReportStyles'
import { renderCheckReport } from '@/pdf/checkReport'
import { createPdf } from '@/pdf/createPdf'
import type { Check } from '@/services/checkService'
import type { SavedDocument } from '@/services/documentService'
import { loadEmbeddedImage } from '@/stores/attachments'
import { updateCheck } from '@/stores/checks'
import { saveDocument } from '@/stores/documents'
import { listSteps } from '@/utils/checks'

// Smaller copies keep a report of 100 photos under 15 MB. They still print at about 290 dpi.
const MAX_LARGE_PHOTO_COUNT = 30
const LARGE_PHOTO_DIMENSION = 900
const SMALL_PHOTO_DIMENSION = 640

/** From 0 to 1, for each check whose report is being printed. */
export const useReportProgress = create<Record<string, number | undefined>>(() => ({}))

/** Loads one photo at a time, because a decoded one takes about 20 MB of memory. */
const loadDataUriById = async (check: Check): Promise<Record<string, string>> => {
  const photoIds = listSteps(check).flatMap(({ attachmentIds }) => attachmentIds)
  const maxDimension =
    photoIds.length > MAX_LARGE_PHOTO_COUNT ? SMALL_PHOTO_DIMENSION : LARGE_PHOTO_DIMENSION
  const dataUriById: Record<string, string> = {}
  for (const [index, id] of photoIds.entries()) {
    useReportProgress.setState({ [check.id]: index / photoIds.length })
    dataUriById[id] = (await loadEmbeddedImage({ id }, maxDimension)).dataUri
  }
  return dataUriById
}

const printReport = async (check: Check): Promise<SavedDocument> => {
  const title = `Prüfbericht ${check.title}`
  const body = renderCheckReport(check, await loadDataUriById(check))
  const uri = await createPdf({ title, body, styles: CHECK_REPORT_STYLES })
  return saveDocument({ kind: 'checkReport', sourceId: check.id, title }, uri)
}

/** Saves the report as a document. Works offline if the photos are on this phone. */
export const createCheckReport = async (check: Check): Promise<void> => {
  useReportProgress.setState({ [check.id]: 0 })
  try {
    const document = await printReport(check)
    await updateCheck(check.id, { reportDocumentId: document.id })
  } finally {
    useReportProgress.setState({ [check.id]: undefined })
  }
}

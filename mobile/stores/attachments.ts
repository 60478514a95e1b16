import { randomUUID } from 'expo-crypto'
import { create } from 'zustand'

import type { JpegSettings } from '@/device/imageCompressor'
import type { PickedFile } from '@/device/imagePicker'
import { getDevice } from '@/device/registry'
import i18n from '@/lang/i18n'
import { MAX_SINGLE_LINE_LENGTH } from '@/models/fields'
import { getErrorMessage } from '@/services/ApiError'
import { downloadAttachment, uploadAttachment } from '@/services/attachmentService'
import type { Attachment } from '@/services/attachmentService'
import {
  checkFileSize,
  createFileError,
  deleteUserFile,
  getUserFileUri,
  loadUserFile,
  MEGABYTE,
  storeUserFile,
} from '@/stores/userFiles'
import { defineWriteType, discardWrites, useQueuedWrites } from '@/stores/writeQueue'
import { truncateText } from '@/utils/text'
import { showErrorToast } from '@/utils/toast'

const MAX_IMAGE_MEGABYTES = 2
const MAX_PDF_MEGABYTES = 10
const PDF_HEADER_WINDOW_BYTES = 1024
// 2,560 pixels keep the small print of a photographed A4 receipt legible.
const JPEG_ATTEMPTS: JpegSettings[] = [
  { maxDimension: 2560, quality: 0.8 },
  { maxDimension: 2048, quality: 0.7 },
  { maxDimension: 1280, quality: 0.6 },
]
const EMBEDDED_JPEG: JpegSettings = { maxDimension: 900, quality: 0.6 }

/** What identifies an attachment's file. Without `mime` it is an image. */
export type AttachmentReference = Pick<Attachment, 'id'> & Partial<Attachment>

export interface EmbeddedImage {
  dataUri: string
  width: number
  height: number
}

/** The one upload in flight; `progress` is from 0 to 1. */
export const useActiveUpload = create<{ id: string; progress: number } | null>(() => null)

export const isPdfAttachment = ({ mime }: AttachmentReference): boolean =>
  mime === 'application/pdf'

const getFileName = (attachment: AttachmentReference): string =>
  `${attachment.id}.${isPdfAttachment(attachment) ? 'pdf' : 'jpg'}`

const attachmentUpload = defineWriteType<Attachment, Attachment>({
  type: 'attachmentUpload',
  describe: ({ kind, fileName }) => fileName ?? i18n.t(`files.kinds.${kind}`),
  send: async (attachment) => {
    const uri = await getUserFileUri(getFileName(attachment))
    const reportProgress = (progress: number): void =>
      useActiveUpload.setState({ id: attachment.id, progress }, true)
    return uploadAttachment(attachment, uri, reportProgress).finally(() =>
      useActiveUpload.setState(null, true),
    )
  },
  onDiscarded: (attachment) => deleteUserFile(getFileName(attachment)),
})

const compressImage = async (sourceUri: string): Promise<string> => {
  const { files, imageCompressor } = getDevice()
  for (const settings of JPEG_ATTEMPTS) {
    const { uri } = await imageCompressor
      .encodeJpeg(sourceUri, settings)
      .catch(() => Promise.reject(createFileError(i18n.t('files.errors.unreadableImage'))))
    if ((await files.getSizeBytes(uri)) <= MAX_IMAGE_MEGABYTES * MEGABYTE) {
      return uri
    }
    await files.deleteTemporaryFile(uri)
  }
  throw createFileError(i18n.t('files.errors.tooLarge', { maxMegabytes: MAX_IMAGE_MEGABYTES }))
}

/** Applies the server's checks now: a refused upload would hold back the record that lists it. */
const checkPdf = async (uri: string): Promise<string> => {
  const { files } = getDevice()
  checkFileSize(await files.getSizeBytes(uri), MAX_PDF_MEGABYTES)
  const header = (await files.readBytes(uri)).subarray(0, PDF_HEADER_WINDOW_BYTES)
  if (!String.fromCharCode(...header).includes('%PDF-')) {
    throw createFileError(i18n.t('files.errors.notPdf'))
  }
  return uri
}

/** Stores a picked file on the phone and queues its upload. An image becomes a JPEG. */
export const addAttachment = async (
  { uri: pickedUri, pdfName }: PickedFile,
  kind: Attachment['kind'],
): Promise<Attachment> => {
  const { files } = getDevice()
  const uri = await (pdfName === undefined ? compressImage(pickedUri) : checkPdf(pickedUri))
  const attachment: Attachment = {
    id: randomUUID(),
    kind,
    mime: pdfName === undefined ? 'image/jpeg' : 'application/pdf',
    sizeBytes: await files.getSizeBytes(uri),
    fileName: pdfName ? truncateText(pdfName, MAX_SINGLE_LINE_LENGTH) : null,
  }
  await storeUserFile(uri, getFileName(attachment))
  await attachmentUpload.enqueue({
    // One upload at a time, beside the records' partitions, so that no edit waits for a file.
    partitionKey: 'attachments',
    recordId: attachment.id,
    createsRecord: true,
    payload: attachment,
  })
  await files.deleteTemporaryFile(uri)
  await files.deleteTemporaryFile(pickedUri)
  return attachment
}

/** Adds each file in turn. One that fails is reported and does not stop the others. */
export const addAttachments = async (
  pickedFiles: PickedFile[],
  kind: Attachment['kind'],
  onProgress?: (progress: number) => void,
): Promise<Attachment[]> => {
  const attachments: Attachment[] = []
  for (const [index, pickedFile] of pickedFiles.entries()) {
    onProgress?.((index + 0.5) / pickedFiles.length)
    try {
      attachments.push(await addAttachment(pickedFile, kind))
    } catch (error) {
      showErrorToast(getErrorMessage(error))
    }
  }
  return attachments
}

/** Drops the phone's copies and waiting uploads, except those that a queued write depends on. */
export const discardAttachments = async (attachments: AttachmentReference[]): Promise<void> => {
  const writes = useQueuedWrites.getState()
  const requiredIds = new Set(writes.flatMap(({ dependencyIds = [] }) => dependencyIds))
  const unusedAttachments = attachments.filter(({ id }) => !requiredIds.has(id))
  const unusedIds = new Set(unusedAttachments.map(({ id }) => id))
  await discardWrites(writes.filter(({ recordId }) => unusedIds.has(recordId)))
  await Promise.all(unusedAttachments.map(getFileName).map(deleteUserFile))
}

/** Resolves to the URI of the phone's copy, which is downloaded first if necessary. */
export const loadAttachmentUri = (attachment: AttachmentReference): Promise<string> =>
  loadUserFile(getFileName(attachment), () => downloadAttachment(attachment.id))

/** Returns a downscaled copy for an `<img>` in a PDF; iOS prints no local file URIs. */
export const loadEmbeddedImage = async (
  attachment: AttachmentReference,
  maxDimension = EMBEDDED_JPEG.maxDimension,
): Promise<EmbeddedImage> => {
  const { files, imageCompressor } = getDevice()
  const { uri, width, height } = await imageCompressor.encodeJpeg(
    await loadAttachmentUri(attachment),
    { ...EMBEDDED_JPEG, maxDimension },
  )
  const base64 = await files.readBase64(uri)
  await files.deleteTemporaryFile(uri)
  return { dataUri: `data:image/jpeg;base64,${base64}`, width, height }
}

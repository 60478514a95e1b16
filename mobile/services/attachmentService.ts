import type { Schemas } from '@/services/apiTypes'
import { downloadFile, uploadFile } from '@/services/fileTransfer'
import type { ProgressListener } from '@/services/fileTransfer'

export type Attachment = Schemas['AttachmentResponse']

export const uploadAttachment = (
  { id, kind, fileName }: Attachment,
  uri: string,
  onProgress: ProgressListener,
): Promise<Attachment> =>
  uploadFile('/attachments', uri, { id, kind, ...(fileName && { fileName }) }, onProgress)

export const downloadAttachment = (id: string): Promise<string> =>
  downloadFile(`/attachments/${id}`)

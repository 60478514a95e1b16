import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { PickResult } from '@/device/imagePicker'
import { getDevice } from '@/device/registry'
import { useAction } from '@/hooks/useAction'
import type { Attachment } from '@/services/attachmentService'
import { addAttachments } from '@/stores/attachments'
import { trackPick } from '@/stores/pendingPick'
import type { PickOrigin } from '@/stores/pendingPick'
import { showErrorToast } from '@/utils/toast'

export type AttachmentSource = 'camera' | 'gallery' | 'file'

interface AttachmentImportOptions {
  kind: Attachment['kind']
  /** The number of files that one pick may add. */
  maxCount: number
  getOrigin: () => PickOrigin
  onAdd: (attachments: Attachment[]) => void
}

interface AttachmentImport {
  importFrom: (source: AttachmentSource) => Promise<void>
  /** From 0 to 1 while picked files are being prepared. */
  progress: number | null
  deniedSource: 'camera' | 'gallery' | null
}

const pickFiles = (source: AttachmentSource, maxCount: number): Promise<PickResult> => {
  const { documentPicker, imagePicker } = getDevice()
  switch (source) {
    case 'camera':
      return imagePicker.takePhoto()
    case 'gallery':
      return imagePicker.pickImages(maxCount)
    case 'file':
      return documentPicker.pickFiles()
  }
}

export const useAttachmentImport = ({
  kind,
  maxCount,
  getOrigin,
  onAdd,
}: AttachmentImportOptions): AttachmentImport => {
  const { t } = useTranslation()
  const [progress, setProgress] = useState<number | null>(null)
  const [deniedSource, setDeniedSource] = useState<AttachmentImport['deniedSource']>(null)

  const pickAndAddFiles = async (source: AttachmentSource): Promise<void> => {
    const result = await pickFiles(source, maxCount)
    if (result === 'denied') {
      setDeniedSource(source === 'camera' ? 'camera' : 'gallery')
      return
    }
    setDeniedSource(null)
    // The file picker, and some Android galleries, have no selection limit.
    if (result.length > maxCount) {
      showErrorToast(t('files.errors.tooMany', { count: maxCount }))
    }
    const attachments = await addAttachments(result.slice(0, maxCount), kind, setProgress)
    setProgress(null)
    if (attachments.length > 0) {
      onAdd(attachments)
    }
  }

  const { run: importFrom } = useAction((source: AttachmentSource) =>
    trackPick({ origin: getOrigin(), kind, maxCount }, () => pickAndAddFiles(source)),
  )

  return { importFrom, progress, deniedSource }
}

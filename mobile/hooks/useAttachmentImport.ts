import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { PickedFile, PickResult } from '@/device/imagePicker'
import { getDevice } from '@/device/registry'
import { useAction } from '@/hooks/useAction'
import { getErrorMessage } from '@/services/ApiError'
import type { Attachment } from '@/services/attachmentService'
import { addAttachment } from '@/stores/attachments'
import { showErrorToast } from '@/utils/toast'

export type AttachmentSource = 'camera' | 'gallery' | 'file'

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

/** Picks up to `freeCount` files. One that fails is reported and does not stop the others. */
export const useAttachmentImport = (
  kind: Attachment['kind'],
  freeCount: number,
  onAdd: (attachments: Attachment[]) => void,
): AttachmentImport => {
  const { t } = useTranslation()
  const [progress, setProgress] = useState<number | null>(null)
  const [deniedSource, setDeniedSource] = useState<AttachmentImport['deniedSource']>(null)

  const addFiles = async (pickedFiles: PickedFile[]): Promise<void> => {
    const attachments: Attachment[] = []
    for (const [index, pickedFile] of pickedFiles.entries()) {
      setProgress((index + 0.5) / pickedFiles.length)
      try {
        attachments.push(await addAttachment(pickedFile, kind))
      } catch (error) {
        showErrorToast(getErrorMessage(error))
      }
    }
    setProgress(null)
    if (attachments.length > 0) {
      onAdd(attachments)
    }
  }

  const { run: importFrom } = useAction(async (source: AttachmentSource) => {
    const result = await pickFiles(source, freeCount)
    if (result === 'denied') {
      setDeniedSource(source === 'camera' ? 'camera' : 'gallery')
      return
    }
    setDeniedSource(null)
    // The file picker, and some Android galleries, have no selection limit.
    if (result.length > freeCount) {
      showErrorToast(t('files.errors.tooMany', { count: freeCount }))
    }
    await addFiles(result.slice(0, freeCount))
  })

  return { importFrom, progress, deniedSource }
}

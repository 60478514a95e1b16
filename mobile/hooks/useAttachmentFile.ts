import { useCallback } from 'react'

import { useFileUri } from '@/hooks/useFileUri'
import type { FileState } from '@/hooks/useFileUri'
import { loadAttachmentUri } from '@/stores/attachments'
import type { AttachmentReference } from '@/stores/attachments'

export const useAttachmentFile = ({ id, mime }: AttachmentReference): FileState =>
  useFileUri(useCallback(() => loadAttachmentUri({ id, mime }), [id, mime]))

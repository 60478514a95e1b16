import i18n from '@/lang/i18n'
import type { SavedDocument } from '@/services/documentService'
import { requestConfirmation } from '@/stores/dialog'
import { deleteDocument } from '@/stores/documents'
import { showToast } from '@/utils/toast'

/** Asks, calls `onConfirm`, and then deletes the document. */
export const confirmDocumentDeletion = async (
  { id, kind, title }: SavedDocument,
  onConfirm?: () => void,
): Promise<void> => {
  const message = i18n.t('documents.deleteMessage', { title })
  const isConfirmed = await requestConfirmation({
    title: i18n.t('documents.deleteTitle'),
    message: kind === 'contract' ? `${message} ${i18n.t('documents.deleteContractNote')}` : message,
    confirmLabel: i18n.t('common.delete'),
    isDestructive: true,
  })
  if (isConfirmed) {
    onConfirm?.()
    await deleteDocument(id)
    showToast(i18n.t('documents.deleted'))
  }
}

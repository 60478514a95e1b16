import { buildContractDocument } from '@/pdf/contractDocument'
import { createPdf } from '@/pdf/createPdf'
import type { ContractContent } from '@/services/contractTypes'
import type { SavedDocument } from '@/services/documentService'
import { saveDocument } from '@/stores/documents'

export const printContent = (content: ContractContent): Promise<string> =>
  createPdf(buildContractDocument(content))

/** `uri` is the printed `content`, which must not be a draft. */
export const saveContent = (
  { sourceId, documentTitle }: ContractContent,
  uri: string,
): Promise<SavedDocument> => {
  if (sourceId === null) {
    throw new Error('Cannot save content without a sourceId: it is a draft')
  }
  return saveDocument({ kind: 'contract', sourceId, title: documentTitle }, uri)
}

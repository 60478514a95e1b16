import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import Button from '@/components/Button'
import { useAction } from '@/hooks/useAction'
import type { Schemas } from '@/services/apiTypes'
import { fetchContractContent } from '@/services/contractService'
import type { SavedDocument } from '@/services/documentService'
import { printContent, saveContent } from '@/stores/contractDocuments'
import { findDocumentBySource, refreshDocuments, useDocuments } from '@/stores/documents'
import { showToast } from '@/utils/toast'

interface SignedPdfButtonProps {
  contractId: string
  signedVersion: Schemas['SignedVersionSummary']
  variant: 'primary' | 'outline'
}

/** Opens the user's PDF of a signed version, after saving it if they have none. */
const SignedPdfButton = ({ contractId, signedVersion, variant }: SignedPdfButtonProps) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { id, stage, version } = signedVersion
  const savedDocument = findDocumentBySource(useDocuments(), id)

  const savePdf = async (): Promise<SavedDocument> => {
    // The user's other phone may have saved this version already.
    await refreshDocuments()
    const content = await fetchContractContent(contractId, stage, version)
    const document = await saveContent(content, await printContent(content))
    showToast(t('signing.preview.saved'))
    return document
  }
  const openPdf = useAction(async () => {
    navigation.navigate('DocumentViewer', { documentId: (savedDocument ?? (await savePdf())).id })
  })

  return (
    <Button
      variant={variant}
      icon={savedDocument ? 'file-document-outline' : 'tray-arrow-down'}
      label={t(`signing.summary.${savedDocument ? 'openPdf' : 'savePdf'}.${stage}`)}
      isLoading={openPdf.isPending}
      onPress={openPdf.run}
    />
  )
}

export default SignedPdfButton

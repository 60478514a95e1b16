import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'

import Button from '@/components/Button'
import MissingRecordScreen from '@/components/MissingRecordScreen'
import PdfPreview from '@/components/PdfPreview'
import Screen from '@/components/Screen'
import { useAction } from '@/hooks/useAction'
import { useFileUri } from '@/hooks/useFileUri'
import { useRefresh } from '@/hooks/useRefresh'
import type { ScreenProps } from '@/navigation/types'
import { confirmDocumentDeletion } from '@/screens/documents/confirmDocumentDeletion'
import type { SavedDocument } from '@/services/documentService'
import {
  findDocumentBySource,
  loadDocumentUri,
  refreshDocuments,
  shareDocument,
  useDocuments,
  useHasLoadedDocuments,
} from '@/stores/documents'

interface DocumentViewProps {
  document: SavedDocument
  onClose: () => void
}

const DocumentView = ({ document, onClose }: DocumentViewProps) => {
  const { t } = useTranslation()
  const file = useFileUri(useCallback(() => loadDocumentUri(document.id), [document.id]))
  const sharing = useAction(() => shareDocument(document))
  const deletion = useAction(() => confirmDocumentDeletion(document, onClose))

  return (
    <Screen
      title={document.title}
      isScrollable={false}
      actions={[{ icon: 'trash-can-outline', label: t('common.delete'), onPress: deletion.run }]}
      footer={
        <Button
          icon="share-variant-outline"
          label={t('common.share')}
          isDisabled={!file.uri}
          isLoading={sharing.isPending}
          onPress={sharing.run}
        />
      }
    >
      <PdfPreview file={file} />
    </Screen>
  )
}

const MissingDocument = () => {
  const { t } = useTranslation()
  const refreshState = useRefresh(refreshDocuments)
  const hasLoaded = useHasLoadedDocuments()

  return (
    <MissingRecordScreen
      title={t('documents.document')}
      record="document"
      refreshState={hasLoaded ? undefined : refreshState}
    />
  )
}

const DocumentViewerScreen = ({ navigation, route }: ScreenProps<'DocumentViewer'>) => {
  const documents = useDocuments()
  const requestedDocument = documents.find(({ id }) => id === route.params.documentId)
  const [initialDocument] = useState(requestedDocument)
  // If another phone saved this contract first, the upload returns that document's ID.
  const document =
    requestedDocument ??
    (initialDocument?.kind === 'contract'
      ? findDocumentBySource(documents, initialDocument.sourceId)
      : undefined)

  return document ? (
    <DocumentView document={document} onClose={navigation.goBack} />
  ) : (
    <MissingDocument />
  )
}

export default DocumentViewerScreen

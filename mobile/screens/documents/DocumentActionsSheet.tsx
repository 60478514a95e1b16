import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'

import BottomSheet from '@/components/BottomSheet'
import Card from '@/components/Card'
import ListRow from '@/components/ListRow'
import { useAction } from '@/hooks/useAction'
import { useColors } from '@/hooks/useTheme'
import { confirmDocumentDeletion } from '@/screens/documents/confirmDocumentDeletion'
import type { SavedDocument } from '@/services/documentService'
import { shareDocument } from '@/stores/documents'

interface DocumentActionsSheetProps {
  document: SavedDocument
  onDismiss: () => void
}

const DocumentActionsSheet = ({ document, onDismiss }: DocumentActionsSheetProps) => {
  const { t } = useTranslation()
  const colors = useColors()
  const sharing = useAction(() => shareDocument(document).then(onDismiss))
  const deletion = useAction(() => {
    onDismiss()
    return confirmDocumentDeletion(document)
  })

  return (
    <BottomSheet title={document.title} onDismiss={onDismiss}>
      <Card isDivided>
        <ListRow
          icon="share-variant-outline"
          title={t('common.share')}
          trailing={
            sharing.isPending ? (
              <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
            ) : undefined
          }
          onPress={sharing.run}
        />
        <ListRow
          icon="trash-can-outline"
          tone="defect"
          title={t('common.delete')}
          onPress={deletion.run}
        />
      </Card>
    </BottomSheet>
  )
}

export default DocumentActionsSheet

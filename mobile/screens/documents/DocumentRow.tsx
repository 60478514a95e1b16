import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import IconButton from '@/components/IconButton'
import ListRow from '@/components/ListRow'
import WriteStatus from '@/components/WriteStatus'
import { useColors } from '@/hooks/useTheme'
import type { SavedDocument } from '@/services/documentService'
import { formatDate, formatFileSize, joinDetails } from '@/utils/format'

const APPEARANCE_BY_KIND = {
  contract: { icon: 'file-sign', tone: 'accent' },
  checkReport: { icon: 'clipboard-check-outline', tone: 'ok' },
  serviceHistory: { icon: 'book-clock-outline', tone: 'buyer' },
} as const

interface DocumentRowProps {
  document: SavedDocument
  onOpen: () => void
  onShowActions: () => void
}

const DocumentRow = ({ document, onOpen, onShowActions }: DocumentRowProps) => {
  const { t } = useTranslation()
  const colors = useColors()

  return (
    <View style={styles.row}>
      <ListRow
        {...APPEARANCE_BY_KIND[document.kind]}
        title={document.title}
        titleLineCount={3}
        subtitle={joinDetails(
          t(`documents.kinds.${document.kind}`),
          formatDate(document.createdAt, 'dayMonth'),
          formatFileSize(document.sizeBytes),
        )}
        trailing={<View style={styles.buttonSpace} />}
        onPress={onOpen}
      >
        <WriteStatus recordId={document.id} />
      </ListRow>
      {/* A sibling, because screen readers cannot reach a button inside a button. */}
      <View style={styles.button}>
        <IconButton
          icon="dots-vertical"
          label={t('documents.actions', { title: document.title })}
          color={colors.textSecondary}
          onPress={onShowActions}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  buttonSpace: { width: 16 },
  button: { position: 'absolute', right: 0 },
})

export default DocumentRow

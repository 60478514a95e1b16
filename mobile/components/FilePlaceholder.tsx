import { useTranslation } from 'react-i18next'
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native'

import AppText from '@/components/AppText'
import EmptyState from '@/components/EmptyState'
import type { FileState } from '@/hooks/useFileUri'
import { useColors } from '@/hooks/useTheme'

interface FilePlaceholderProps {
  file: FileState
  loadingLabel?: string
}

/** Stands in for a file that is loading or failed to load. */
const FilePlaceholder = ({ file, loadingLabel }: FilePlaceholderProps) => {
  const { t } = useTranslation()
  const colors = useColors()
  const label = loadingLabel ?? t('common.loading')

  if (file.errorMessage) {
    return (
      <ScrollView contentContainerStyle={styles.error}>
        <EmptyState
          icon="file-alert-outline"
          tone="neutral"
          title={t('common.errors.loadTitle')}
          message={file.errorMessage}
          action={{ label: t('common.retry'), onPress: file.retry }}
        />
      </ScrollView>
    )
  }
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.loading}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <AppText isSecondary>{label}</AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  error: { flexGrow: 1, padding: 16 },
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 16, padding: 16 },
})

export default FilePlaceholder

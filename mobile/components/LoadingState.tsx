import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import Card from '@/components/Card'
import EmptyState from '@/components/EmptyState'
import { layout } from '@/config/theme'
import type { RefreshState } from '@/hooks/useRefresh'
import { createThemedStyles } from '@/hooks/useTheme'

const SKELETON_ROWS = [0, 1, 2]

interface LoadingStateProps {
  refreshState: RefreshState
}

/** Stands in for content that is not cached yet: a skeleton, or the error with a retry. */
const LoadingState = ({ refreshState }: LoadingStateProps) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const { errorMessage, isRefreshing, refresh } = refreshState

  if (errorMessage) {
    return (
      <EmptyState
        icon="cloud-alert-outline"
        tone="neutral"
        title={t('common.errors.loadTitle')}
        message={errorMessage}
        action={{ label: t('common.retry'), onPress: refresh, isLoading: isRefreshing }}
      />
    )
  }
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {SKELETON_ROWS.map((rowIndex) => (
        <Card key={rowIndex} style={styles.row}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </Card>
      ))}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: 12 },
  row: { flexDirection: 'row', alignItems: 'center' },
  tile: {
    width: 44,
    height: 44,
    borderRadius: layout.radius,
    backgroundColor: colors.tones.neutral.fill,
  },
  lines: { flex: 1, gap: 10 },
  line: { width: '75%', height: 12, borderRadius: 6, backgroundColor: colors.tones.neutral.fill },
  shortLine: { width: '45%' },
}))

export default LoadingState

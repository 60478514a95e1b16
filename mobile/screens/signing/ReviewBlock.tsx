import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import AppText from '@/components/AppText'
import { layout } from '@/config/theme'
import { createThemedStyles } from '@/hooks/useTheme'
import type { Schemas } from '@/services/apiTypes'
import { joinDetails } from '@/utils/format'

/** How far a changed block's fill reaches past its text, which stays aligned with the others. */
export const HIGHLIGHT_OUTSET = 8

interface ReviewBlockProps {
  block: Schemas['ContentBlock']
  /** Undefined if the block is unchanged since the last review, null if it is new. */
  previousText?: string | null
  summary?: string
}

const ReviewBlock = ({ block, previousText, summary }: ReviewBlockProps) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const isChanged = previousText !== undefined

  return (
    <View style={[styles.block, isChanged && styles.changed]}>
      {/* A screen reader reads label and value as one item. */}
      <View accessible accessibilityLanguage={block.text ? 'de' : undefined} style={styles.block}>
        {block.label ? (
          <AppText variant="caption" isSecondary>
            {block.label}
          </AppText>
        ) : null}
        {block.text ? (
          <AppText variant={block.kind === 'row' ? 'bodyStrong' : 'body'}>{block.text}</AppText>
        ) : (
          <AppText isSecondary>{t('signing.review.blank')}</AppText>
        )}
      </View>
      {isChanged && (
        <AppText variant="captionStrong" tone="notice">
          {joinDetails(
            t(previousText ? 'signing.review.changed' : 'signing.review.added'),
            previousText && t('signing.review.previousText', { text: previousText }),
          )}
        </AppText>
      )}
      {summary ? (
        <View accessible style={styles.summary}>
          <AppText variant="pill" tone="buyer">
            {t('signing.review.summary')}
          </AppText>
          <AppText variant="caption">{summary}</AppText>
        </View>
      ) : null}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  block: { gap: 2 },
  changed: {
    marginHorizontal: -HIGHLIGHT_OUTSET,
    padding: HIGHLIGHT_OUTSET,
    borderRadius: layout.radius,
    backgroundColor: colors.tones.notice.fill,
  },
  summary: {
    gap: 2,
    marginTop: 6,
    padding: 10,
    borderRadius: layout.radius,
    backgroundColor: colors.tones.buyer.fill,
  },
}))

export default ReviewBlock

import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'

import AppText from '@/components/AppText'
import { layout } from '@/config/theme'
import type { Tone } from '@/config/theme'
import { useColors } from '@/hooks/useTheme'

interface ValueOfferProps {
  /** Says where the value comes from, or which field it is for. */
  caption: string
  text: string
  tone: Tone
  onAccept?: () => void
}

/** A value that one tap enters into a field. */
const ValueOffer = ({ caption, text, tone, onAccept }: ValueOfferProps) => {
  const { t } = useTranslation()
  const colors = useColors()

  return (
    <Pressable
      role={onAccept && 'button'}
      disabled={!onAccept}
      onPress={onAccept}
      style={({ pressed }) => [
        styles.offer,
        { backgroundColor: colors.tones[tone].fill },
        pressed && styles.pressed,
      ]}
    >
      <View style={styles.texts}>
        <AppText variant="caption" tone={tone}>
          {caption}
        </AppText>
        <AppText>{text}</AppText>
      </View>
      {onAccept && (
        <AppText variant="captionStrong" tone={tone} maxFontSizeMultiplier={1.4}>
          {t('contract.suggestions.accept')}
        </AppText>
      )}
    </Pressable>
  )
}

const styles = StyleSheet.create({
  offer: {
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: layout.radius,
  },
  texts: { flex: 1 },
  pressed: { opacity: 0.7 },
})

export default ValueOffer

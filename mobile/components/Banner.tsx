import { Pressable, StyleSheet, View } from 'react-native'

import AppText from '@/components/AppText'
import Icon from '@/components/Icon'
import type { IconName } from '@/components/Icon'
import { layout, MAX_BAR_FONT_SCALE } from '@/config/theme'
import type { Tone } from '@/config/theme'
import { useColors } from '@/hooks/useTheme'

interface BannerProps {
  message: string
  icon?: IconName
  tone?: Tone
  /** Names what `onPress` does. */
  actionLabel?: string
  onPress?: () => void
  /** Spans the screen below the header, instead of standing among the cards. */
  isFullWidth?: boolean
}

const Banner = ({
  message,
  icon = 'information-outline',
  tone = 'notice',
  actionLabel,
  onPress,
  isFullWidth,
}: BannerProps) => {
  const colors = useColors()
  const bannerStyle = [
    styles.banner,
    !isFullWidth && styles.rounded,
    { backgroundColor: colors.tones[tone].fill },
  ]
  const textProps = { tone, ...(isFullWidth && { maxFontSizeMultiplier: MAX_BAR_FONT_SCALE }) }
  const content = (
    <>
      <Icon name={icon} tone={tone} size={20} />
      <View aria-live="polite" style={styles.texts}>
        <AppText variant={isFullWidth ? 'captionStrong' : 'caption'} {...textProps}>
          {message}
        </AppText>
        {actionLabel && (
          <AppText variant="captionStrong" {...textProps}>
            {actionLabel}
          </AppText>
        )}
      </View>
    </>
  )

  if (!onPress) {
    return <View style={bannerStyle}>{content}</View>
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [bannerStyle, pressed && styles.pressed]}
    >
      {content}
      <Icon name="chevron-right" tone={tone} size={20} />
    </Pressable>
  )
}

const styles = StyleSheet.create({
  banner: {
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  rounded: { borderRadius: layout.radius },
  texts: { flex: 1, gap: 2 },
  pressed: { opacity: 0.75 },
})

export default Banner

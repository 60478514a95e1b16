import { Pressable, View } from 'react-native'

import AppText from '@/components/AppText'
import Icon from '@/components/Icon'
import type { IconName } from '@/components/Icon'
import { layout, MAX_BAR_FONT_SCALE } from '@/config/theme'
import type { Tone } from '@/config/theme'
import { createThemedStyles, useColors } from '@/hooks/useTheme'

interface PartyStatusProps {
  title: string
  status: string
  icon: IconName
  initials?: string
  tone?: Tone
  isOnline?: boolean
  onPress?: () => void
}

/** An avatar with a title and a status line. */
const PartyStatus = ({
  title,
  status,
  icon,
  initials,
  tone = 'neutral',
  isOnline,
  onPress,
}: PartyStatusProps) => {
  const styles = useStyles()
  const colors = useColors()

  return (
    <Pressable
      role={onPress && 'button'}
      disabled={!onPress}
      onPress={onPress}
      style={({ pressed }) => [styles.party, pressed && styles.pressed]}
    >
      <View aria-hidden style={[styles.avatar, { backgroundColor: colors.tones[tone].fill }]}>
        {initials ? (
          <AppText variant="pill" tone={tone} allowFontScaling={false}>
            {initials}
          </AppText>
        ) : (
          <Icon name={icon} tone={tone} size={18} />
        )}
        {isOnline && <View style={styles.onlineDot} />}
      </View>
      <View style={styles.texts}>
        <AppText
          variant="captionStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {title}
        </AppText>
        <AppText
          variant="caption"
          isSecondary
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {status}
        </AppText>
      </View>
    </Pressable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  party: {
    flex: 1,
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  pressed: { opacity: 0.6 },
  avatar: {
    width: 34,
    height: 34,
    borderRadius: 17,
    alignItems: 'center',
    justifyContent: 'center',
  },
  onlineDot: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 13,
    height: 13,
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.tones.ok.solid,
  },
  texts: { flex: 1 },
}))

export default PartyStatus

import { Pressable, View } from 'react-native'

import AppText from '@/components/AppText'
import Icon from '@/components/Icon'
import type { IconName } from '@/components/Icon'
import IconTile from '@/components/IconTile'
import { layout } from '@/config/theme'
import type { Tone } from '@/config/theme'
import { createThemedStyles } from '@/hooks/useTheme'
import { playHaptic } from '@/utils/haptics'

interface OptionCardProps {
  title: string
  description: string
  icon: IconName
  tone?: Tone
  isSelected: boolean
  onPress: () => void
}

/** A radio button with room for an explanation. */
const OptionCard = ({ title, description, icon, tone, isSelected, onPress }: OptionCardProps) => {
  const styles = useStyles()

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => {
        playHaptic('selection')
        onPress()
      }}
      style={({ pressed }) => [
        styles.card,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" isSecondary>
          {description}
        </AppText>
      </View>
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        tone={isSelected ? 'accent' : 'neutral'}
      />
    </Pressable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 16,
    borderWidth: 1,
    borderRadius: layout.radius,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { padding: 15, borderWidth: 2, borderColor: colors.accent },
  pressed: { opacity: 0.75 },
  texts: { flex: 1, gap: 2 },
}))

export default OptionCard

import { Pressable } from 'react-native'
import type { StyleProp, ViewStyle } from 'react-native'

import AppText from '@/components/AppText'
import Icon from '@/components/Icon'
import type { IconName } from '@/components/Icon'
import { layout } from '@/config/theme'
import type { Tone } from '@/config/theme'
import { createThemedStyles, useColors } from '@/hooks/useTheme'
import { playHaptic } from '@/utils/haptics'

interface ChoiceButtonProps {
  label: string
  isSelected: boolean
  onPress: () => void
  role?: 'radio' | 'checkbox'
  icon?: IconName
  tone?: Tone
  isReadOnly?: boolean
  style?: StyleProp<ViewStyle>
}

const ChoiceButton = ({
  label,
  isSelected,
  onPress,
  role = 'radio',
  icon,
  tone = 'accent',
  isReadOnly = false,
  style,
}: ChoiceButtonProps) => {
  const styles = useStyles()
  const colors = useColors()
  const { fill, text } = colors.tones[tone]
  const idleColor = isReadOnly ? colors.textSecondary : colors.text
  const color = isSelected ? text : idleColor

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isReadOnly}
      onPress={() => {
        playHaptic('selection')
        onPress()
      }}
      style={({ pressed }) => [
        styles.choice,
        isReadOnly && styles.readOnly,
        isSelected && [styles.selected, { backgroundColor: fill, borderColor: text }],
        pressed && styles.pressed,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="bodyStrong" style={[styles.label, { color }]}>
        {label}
      </AppText>
    </Pressable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  choice: {
    flexGrow: 1,
    minWidth: 64,
    maxWidth: '100%',
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 11,
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: layout.radius,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  selected: { borderWidth: 2, paddingHorizontal: 10, paddingVertical: 6 },
  readOnly: { borderColor: colors.border, backgroundColor: colors.surfaceMuted },
  pressed: { opacity: 0.7 },
  label: { flexShrink: 1, textAlign: 'center' },
}))

export default ChoiceButton

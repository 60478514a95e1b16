import { ActivityIndicator, Pressable, StyleSheet } from 'react-native'
import type { StyleProp, ViewStyle } from 'react-native'

import AppText from '@/components/AppText'
import Icon from '@/components/Icon'
import type { IconName } from '@/components/Icon'
import { layout } from '@/config/theme'
import type { Colors } from '@/config/theme'
import { useColors } from '@/hooks/useTheme'

export interface ButtonProps {
  label: string
  /** For screen readers, where `label` alone is ambiguous. */
  accessibilityLabel?: string
  onPress: () => void
  variant?: 'primary' | 'outline' | 'text' | 'destructive' | 'destructiveText'
  icon?: IconName
  isLoading?: boolean
  isDisabled?: boolean
  style?: StyleProp<ViewStyle>
}

const getVariantColors = (colors: Colors) => ({
  primary: { fill: colors.accent, border: colors.accent, text: colors.onAccent },
  outline: { fill: colors.surface, border: colors.inputBorder, text: colors.text },
  text: { fill: 'transparent', border: 'transparent', text: colors.accent },
  destructive: { fill: colors.tones.defect.text, border: 'transparent', text: colors.surface },
  destructiveText: { fill: 'transparent', border: 'transparent', text: colors.tones.defect.text },
})

const Button = ({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps) => {
  const { fill, border, text } = getVariantColors(useColors())[variant]

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: fill, borderColor: border },
        pressed && styles.pressed,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={text} />}
      {!isLoading && icon && <Icon name={icon} color={text} />}
      <AppText variant="button" style={[styles.label, { color: text }]}>
        {label}
      </AppText>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: layout.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: layout.radius,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  pressed: { opacity: 0.75 },
  disabled: { opacity: 0.45 },
})

export default Button

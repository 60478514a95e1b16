import { ActivityIndicator, Pressable, StyleSheet } from 'react-native'

import Icon from '@/components/Icon'
import type { IconName } from '@/components/Icon'
import { layout } from '@/config/theme'
import { useColors } from '@/hooks/useTheme'

export interface IconButtonProps {
  icon: IconName
  label: string
  onPress: () => void
  color?: string
  isLoading?: boolean
}

const IconButton = ({ icon, label, onPress, color, isLoading = false }: IconButtonProps) => {
  const colors = useColors()
  const iconColor = color ?? colors.text

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={iconColor} />
      ) : (
        <Icon name={icon} size={24} color={iconColor} />
      )}
    </Pressable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.5 },
})

export default IconButton

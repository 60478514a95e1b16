import { Text } from 'react-native'
import type { TextProps } from 'react-native'

import { typography } from '@/config/theme'
import type { Tone } from '@/config/theme'
import { useColors } from '@/hooks/useTheme'

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography
  tone?: Tone
  isSecondary?: boolean
}

const AppText = ({ variant = 'body', tone, isSecondary, style, ...textProps }: AppTextProps) => {
  const colors = useColors()
  const defaultColor = isSecondary ? colors.textSecondary : colors.text
  const color = tone ? colors.tones[tone].text : defaultColor

  return (
    <Text
      maxFontSizeMultiplier={2}
      android_hyphenationFrequency="normal"
      style={[typography[variant], { color }, style]}
      {...textProps}
    />
  )
}

export default AppText

import { PixelRatio, Text } from 'react-native'
import type { TextProps } from 'react-native'

import { typography } from '@/config/theme'
import type { Tone } from '@/config/theme'
import { useColors } from '@/hooks/useTheme'
import { insertSoftHyphens } from '@/utils/hyphenation'

// Headings grow less than body text, as they do in the type scales of iOS and Android.
const HEADING_VARIANTS = ['display', 'headline', 'title']
const MAX_HEADING_FONT_SCALE = 1.6
const MAX_FONT_SCALE = 2
// Above this scale, a German compound can be wider than its line.
const HYPHENATION_FONT_SCALE = 1.2

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography
  tone?: Tone
  isSecondary?: boolean
}

const AppText = ({
  variant = 'body',
  tone,
  isSecondary,
  style,
  children,
  ...textProps
}: AppTextProps) => {
  const colors = useColors()
  const defaultColor = isSecondary ? colors.textSecondary : colors.text
  const color = tone ? colors.tones[tone].text : defaultColor
  // Selectable text would carry the soft hyphens into the clipboard.
  const isHyphenated =
    typeof children === 'string' &&
    !textProps.selectable &&
    PixelRatio.getFontScale() > HYPHENATION_FONT_SCALE

  return (
    <Text
      maxFontSizeMultiplier={
        HEADING_VARIANTS.includes(variant) ? MAX_HEADING_FONT_SCALE : MAX_FONT_SCALE
      }
      android_hyphenationFrequency="normal"
      style={[typography[variant], { color }, style]}
      {...textProps}
    >
      {isHyphenated ? insertSoftHyphens(children) : children}
    </Text>
  )
}

export default AppText

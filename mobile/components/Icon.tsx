import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'

import type { Tone } from '@/config/theme'
import { useColors } from '@/hooks/useTheme'

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap

interface IconProps {
  name: IconName
  size?: number
  tone?: Tone
  color?: string
}

/** Decorative: the surrounding control carries the accessible label. */
const Icon = ({ name, size = 22, tone = 'neutral', color }: IconProps) => {
  const colors = useColors()

  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors.tones[tone].text}
    />
  )
}

export default Icon

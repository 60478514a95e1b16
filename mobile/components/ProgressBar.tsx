import { View } from 'react-native'
import { Bar } from 'react-native-progress'
import { useReducedMotion } from 'react-native-reanimated'

import type { Tone } from '@/config/theme'
import { useColors } from '@/hooks/useTheme'

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number
  label: string
  tone?: Tone
}

const ProgressBar = ({ progress, label, tone = 'accent' }: ProgressBarProps) => {
  const colors = useColors()
  const isMotionReduced = useReducedMotion()

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
    >
      <Bar
        progress={progress}
        width={null}
        height={6}
        borderWidth={0}
        borderRadius={3}
        animated={!isMotionReduced}
        color={colors.tones[tone].solid}
        unfilledColor={colors.border}
      />
    </View>
  )
}

export default ProgressBar

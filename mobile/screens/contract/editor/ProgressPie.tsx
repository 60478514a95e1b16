import Svg, { Circle } from 'react-native-svg'

import type { Tone } from '@/config/theme'
import { useColors } from '@/hooks/useTheme'

// A circle whose stroke is twice its radius is a disc, and a dash of that stroke is a sector.
const SECTOR_RADIUS = 3.25
const CIRCUMFERENCE = 2 * Math.PI * SECTOR_RADIUS

interface ProgressPieProps {
  /** From 0 to 1. */
  progress: number
  tone: Tone
}

/** Decorative: the text beside it states the progress. */
const ProgressPie = ({ progress, tone }: ProgressPieProps) => {
  const color = useColors().tones[tone].text

  return (
    <Svg aria-hidden width={26} height={26} viewBox="-12 -12 24 24">
      <Circle r={9} fill="none" stroke={color} strokeWidth={2} />
      {progress > 0 && (
        <Circle
          r={SECTOR_RADIUS}
          fill="none"
          stroke={color}
          strokeWidth={2 * SECTOR_RADIUS}
          strokeDasharray={[progress * CIRCUMFERENCE, CIRCUMFERENCE]}
          transform="rotate(-90)"
        />
      )}
    </Svg>
  )
}

export default ProgressPie

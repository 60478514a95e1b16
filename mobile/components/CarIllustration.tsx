import { View } from 'react-native'
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg'

import { objectColors, paintColors } from '@/config/theme'
import { useColors } from '@/hooks/useTheme'
import type { VehicleColor } from '@/services/vehicleService'

interface CarIllustrationProps {
  color: VehicleColor | null
  width: number
}

const VIEW_BOX_WIDTH = 200
const VIEW_BOX_HEIGHT = 72
const WHEEL_POSITIONS_X = [46, 156]
const SPOKE_ANGLES = [0, 72, 144, 216, 288]

const BODY =
  'M14 66C9 66 7 63 7 58V48C7 44 8 41 10 38L21 21L18.5 16.5C19 15.3 24 14.6 31 14C52 11.5 84 11 104 13C111 13.8 116 16 121 19.5L143 34C158 35 175 38 186 42C191 44 194 48 194 53V60C194 64 191 66 187 66H173A17.5 17.5 0 1 0 139 66H63A17.5 17.5 0 1 0 29 66Z'
const SHOULDER = 'M11 37.5L143 36C158 37 172 39.5 181 42.5C150 40.5 60 40 9.5 41Z'
const LOWER_BODY =
  'M7 55H30A17.5 17.5 0 0 0 29 66H14C9 66 7 63 7 58ZM62.5 56L139 54.5V66H63C63.7 62.5 63.5 59 62.5 56ZM172.5 56H194V60C194 64 191 66 187 66H173C173.7 62.5 173.5 59 172.5 56Z'
const WINDOW_FRAME =
  'M35 18.5C56 16 85 15.6 103 17.2C109 17.8 113 19.6 117 22.4L135 35.5L27 34C25 34 24.3 32.8 25.3 31.2L31 21C32 19.4 33 18.8 35 18.5Z'
const WINDOWS =
  'M35.3 20C40 19.4 46 18.9 52 18.5L49 32.8L27.2 32.4L32.3 21.8C33 20.7 33.8 20.2 35.3 20ZM55.5 18.3C66 17.7 77 17.5 86.5 17.7L87.5 33.3L52.5 32.8ZM90.5 17.8C95 18 99 18.3 102.8 18.7C108.5 19.3 112.3 21 116.1 23.6L130.3 33.9L92 33.4Z'
const REFLECTIONS = 'M68 17.8L76 17.6L66 33L58 32.9ZM103 18.7L108.5 19.7L99.5 33.5L94 33.4Z'
const DOOR_SEAMS =
  'M50.5 35C51 40 55 44 59 47.5M89.7 35.5L90.5 62M134 37C135.5 45 135.5 54 134 62H66'

const Wheel = ({ x }: { x: number }) => (
  <G transform={`translate(${x} 62)`}>
    <Circle r={14.5} fill={objectColors.tyre} />
    <Circle r={10} fill={objectColors.rim} />
    {SPOKE_ANGLES.map((angle) => (
      <Path
        key={angle}
        d="M0 -3L-3.4 -7.8Q0 -9.3 3.4 -7.8Z"
        fill={objectColors.tyre}
        transform={`rotate(${angle})`}
      />
    ))}
    <Circle r={1.3} fill={objectColors.tyre} />
  </G>
)

/** A car from the side. Its shading is translucent black and white, so it suits every paint. */
const CarIllustration = ({ color, width }: CarIllustrationProps) => {
  const colors = useColors()
  const paint = paintColors[color ?? 'silver']
  const { black, paper } = objectColors

  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * VIEW_BOX_HEIGHT) / VIEW_BOX_WIDTH}
        viewBox={`0 9 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
      >
        <Ellipse cx={100} cy={76.5} rx={96} ry={3} fill={colors.border} />
        <Rect x={27} y={43} width={148} height={24} rx={4} fill={black} />
        <Path d={BODY} fill={paint} stroke={colors.text} strokeOpacity={0.3} strokeWidth={0.8} />
        <Path d={SHOULDER} fill={paper} opacity={0.2} />
        <Path d={LOWER_BODY} fill={black} opacity={0.16} />
        <Path d={WINDOW_FRAME} fill={objectColors.tyre} />
        <Path d={WINDOWS} fill={objectColors.glass} opacity={0.88} />
        <Path d={REFLECTIONS} fill={paper} opacity={0.55} />
        <Path d={DOOR_SEAMS} fill="none" stroke={black} strokeOpacity={0.32} strokeWidth={0.7} />
        <Path
          d="M59 41.5H66M96 42H103"
          stroke={black}
          strokeOpacity={0.45}
          strokeWidth={1.8}
          strokeLinecap="round"
        />
        <Path
          d="M121 33C121 30.5 122.5 29.8 125 30C128.5 30.5 130 33 130 36.5H124C122 36.5 121 35.5 121 33Z"
          fill={paint}
          stroke={black}
          strokeOpacity={0.4}
          strokeWidth={0.6}
        />
        <Path d="M9.5 39L21 39.8L18 45H7.4Z" fill={objectColors.tailLight} />
        <Path
          d="M175 42L186 43.5C189.5 45 191.5 46.8 192.5 49.5L181 48Z"
          fill={objectColors.headlight}
        />
        <Path d="M184 57H194V60.5L193.5 62H181Z" fill={black} opacity={0.7} />
        {WHEEL_POSITIONS_X.map((x) => (
          <Wheel key={x} x={x} />
        ))}
      </Svg>
    </View>
  )
}

export default CarIllustration

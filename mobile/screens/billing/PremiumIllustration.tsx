import Svg, { Circle, G, Path, Rect } from 'react-native-svg'

import { colorsByScheme, objectColors } from '@/config/theme'
import { useColors } from '@/hooks/useTheme'

// The sheets are white in both schemes, so what is printed on them uses the light colours.
const { tones, border: lineColor } = colorsByScheme.light
const CHECK_ROWS = [
  { y: 40, color: tones.ok.solid },
  { y: 58, color: tones.ok.solid },
  { y: 76, color: tones.notice.solid },
  { y: 94, color: tones.ok.solid },
]

/** A check report, a signed contract and a service history, fanned out. */
const PremiumIllustration = () => {
  const colors = useColors()
  const sheet = { rx: 8, fill: objectColors.paper, stroke: lineColor }
  const pen = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const

  return (
    <Svg aria-hidden width="100%" height={132} viewBox="0 0 288 150">
      <Rect x={4} y={34} width={280} height={104} rx={52} fill={colors.tones.accent.fill} />
      <G transform="translate(22 28) rotate(-8)">
        <Rect width={88} height={112} {...sheet} />
        <Rect x={12} y={14} width={40} height={7} rx={3.5} fill={tones.ok.text} />
        {CHECK_ROWS.map(({ y, color }) => (
          <G key={y}>
            <Circle cx={18} cy={y} r={6} fill={color} />
            <Rect x={30} y={y - 2.5} width={42} height={5} rx={2.5} fill={lineColor} />
          </G>
        ))}
      </G>
      <G transform="translate(179 16) rotate(8)">
        <Rect width={88} height={112} {...sheet} />
        <Rect x={24} y={14} width={40} height={7} rx={3.5} fill={tones.buyer.text} />
        <Path d="M10 72 30 64 46 54 60 50 76 36V76H10Z" fill={tones.buyer.fill} />
        <Path
          d="M10 72 30 64 46 54 60 50 76 36"
          stroke={tones.buyer.solid}
          strokeWidth={2}
          {...pen}
        />
        <Path d="M20 88H74M20 98H56" stroke={lineColor} strokeWidth={5} {...pen} />
      </G>
      <G transform="translate(91 6)">
        <Rect width={106} height={138} {...sheet} />
        <Rect x={14} y={16} width={52} height={8} rx={4} fill={tones.accent.solid} />
        <Path
          d="M16 39H90M16 51H78M16 63H90M16 75H62"
          stroke={lineColor}
          strokeWidth={5}
          {...pen}
        />
        <Path
          d="M15 113c5-18 10-20 9-12s-4 14 0 10 6-9 7-5 2 6 5 2 4 2 10-1"
          stroke={tones.seller.solid}
          strokeWidth={2}
          {...pen}
        />
        <Path
          d="M60 99c1 14 3 16 6 6 2 10 5 9 8-5-1 14 3 12 6 7 1 5 6 3 11 0"
          stroke={tones.buyer.solid}
          strokeWidth={2}
          {...pen}
        />
        <Path d="M14 121H47M59 121H92" stroke={tones.neutral.solid} {...pen} />
        <Circle cx={100} cy={12} r={16} fill={tones.ok.solid} />
        <Path d="m93 12 5 5 9-10" stroke={objectColors.paper} strokeWidth={3} {...pen} />
      </G>
    </Svg>
  )
}

export default PremiumIllustration

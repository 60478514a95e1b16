import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, G, Path } from 'react-native-svg'

import AppText from '@/components/AppText'
import { useColors } from '@/hooks/useTheme'
import { formatDate, formatDistance } from '@/utils/format'
import type { MileageReading } from '@/utils/mileage'
import { buildMileageChart } from '@/utils/mileageChart'

const HEIGHT = 80
// Keeps the marker of the last reading inside the canvas.
const INSET = 5
const MAX_AXIS_FONT_SCALE = 1.4

interface MileageChartViewProps {
  readings: MileageReading[]
}

const MileageChartView = ({ readings }: MileageChartViewProps) => {
  const { t } = useTranslation()
  const { fill, solid } = useColors().tones.accent
  const [width, setWidth] = useState(0)
  const chart = useMemo(
    () => buildMileageChart(readings, width - 2 * INSET, HEIGHT - INSET),
    [readings, width],
  )

  if (!chart) {
    return null
  }
  const lastPoint = chart.points.at(-1)
  const firstDate = formatDate(chart.firstDate, 'monthYear')
  const lastDate = formatDate(chart.lastDate, 'monthYear')
  const lowest = formatDistance(chart.lowestKm)
  const highest = formatDistance(chart.highestKm)

  return (
    <View
      accessible
      role="img"
      aria-label={t('serviceBook.chart', { lowest, highest, firstDate, lastDate })}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      <Svg width="100%" height={HEIGHT}>
        {width > 0 && lastPoint && (
          <G transform={`translate(${INSET} ${INSET})`}>
            <Path d={chart.areaPath} fill={fill} />
            <Path
              d={chart.linePath}
              fill="none"
              stroke={solid}
              strokeWidth={2}
              strokeLinejoin="round"
            />
            <Circle cx={lastPoint.x} cy={lastPoint.y} r={4} fill={solid} />
          </G>
        )}
      </Svg>
      <View style={styles.axis}>
        <AppText variant="caption" isSecondary maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}>
          {firstDate}
        </AppText>
        <AppText variant="caption" isSecondary maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}>
          {lastDate}
        </AppText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  chart: { gap: 4 },
  axis: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
})

export default MileageChartView

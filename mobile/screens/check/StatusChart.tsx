import { StyleSheet, View } from 'react-native'

import { useColors } from '@/hooks/useTheme'
import { STATUS_APPEARANCE } from '@/screens/check/checkAppearance'
import { ITEM_STATUSES } from '@/utils/checks'
import type { StatusCounts } from '@/utils/checks'

interface StatusChartProps {
  counts: StatusCounts
  height?: number
}

/** A stacked bar. Decorative: the counts always stand beside it as text. */
const StatusChart = ({ counts, height = 6 }: StatusChartProps) => {
  const colors = useColors()

  return (
    <View aria-hidden style={[styles.bar, { height }]}>
      {ITEM_STATUSES.filter((status) => counts[status] > 0).map((status) => {
        const { solid } = colors.tones[STATUS_APPEARANCE[status].tone]
        const backgroundColor = status === 'unchecked' ? colors.border : solid
        return (
          <View key={status} style={[styles.segment, { flex: counts[status], backgroundColor }]} />
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    gap: 1,
    borderRadius: 999,
    overflow: 'hidden',
  },
  segment: { minWidth: 3 },
})

export default StatusChart

import { StyleSheet, View } from 'react-native'

import AppText from '@/components/AppText'
import { fonts } from '@/config/theme'

interface Statistic {
  label: string
  value: string
}

interface StatisticRowProps {
  statistics: Statistic[]
}

const StatisticRow = ({ statistics }: StatisticRowProps) => (
  <View style={styles.row}>
    {statistics.map(({ label, value }) => (
      <View accessible key={label} style={styles.statistic}>
        <AppText variant="subtitle" style={styles.value}>
          {value}
        </AppText>
        <AppText variant="caption" isSecondary>
          {label}
        </AppText>
      </View>
    ))}
  </View>
)

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  statistic: { flexGrow: 1, maxWidth: '100%' },
  value: { fontFamily: fonts.bold, fontSize: 19, lineHeight: 25 },
})

export default StatisticRow

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/AppText'
import Icon from '@/components/Icon'
import { STATUS_APPEARANCE } from '@/screens/check/checkAppearance'
import { ITEM_STATUSES } from '@/utils/checks'
import type { StatusCounts } from '@/utils/checks'
import { joinDetails } from '@/utils/format'

interface StatusCountListProps {
  counts: StatusCounts
  /** `legend` names each status; `row` and `column` show only its icon. */
  layout: 'legend' | 'row' | 'column'
  /** Tells a screen reader whose counts these are. */
  subject?: string
}

/** The counts above zero. */
const StatusCountList = ({ counts, layout, subject }: StatusCountListProps) => {
  const { t } = useTranslation()
  const entries = ITEM_STATUSES.filter((status) => counts[status] > 0).map((status) => ({
    status,
    label: t(`checks.statusCounts.${status}`, { count: counts[status] }),
    ...STATUS_APPEARANCE[status],
  }))

  return (
    <View
      accessible
      role="img"
      aria-label={joinDetails(subject, ...entries.map(({ label }) => label))}
      style={layout === 'column' ? styles.column : styles.row}
    >
      {entries.map(({ status, label, icon, tone }) => (
        <View key={status} style={styles.entry}>
          <Icon name={icon} tone={tone} size={15} />
          <AppText variant="captionStrong" tone={tone} maxFontSizeMultiplier={1.4}>
            {layout === 'legend' ? label : counts[status]}
          </AppText>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: 4 },
  column: { gap: 2 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 3 },
})

export default StatusCountList

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/AppText'
import Card from '@/components/Card'
import Icon from '@/components/Icon'
import { VERDICT_APPEARANCE } from '@/screens/check/checkAppearance'
import { CarBadge } from '@/screens/check/ComparisonTable'
import type { ComparedCar } from '@/screens/check/ComparisonTable'
import StatusChart from '@/screens/check/StatusChart'
import { countStatuses, groupFindings } from '@/utils/checks'
import { formatDate, joinDetails } from '@/utils/format'

interface ComparedCarSummaryProps {
  car: ComparedCar
  onPress: () => void
}

const ComparedCarSummary = ({
  car: { letter, check, steps },
  onPress,
}: ComparedCarSummaryProps) => {
  const { t } = useTranslation()

  return (
    <Card onPress={onPress}>
      <View style={styles.row}>
        <CarBadge letter={letter} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{check.title}</AppText>
          <AppText variant="caption" isSecondary>
            {joinDetails(check.location, formatDate(check.date))}
          </AppText>
        </View>
        <Icon name="chevron-right" />
      </View>
      <StatusChart counts={countStatuses(steps)} />
      {groupFindings(steps).criticalDefects.map(({ key }) => (
        <View key={key} style={styles.row}>
          <Icon name={VERDICT_APPEARANCE.critical.icon} tone="defect" size={18} />
          <AppText variant="captionStrong" tone="defect" style={styles.text}>
            {t('checks.critical')}: {t(`checks.items.${key}.title`)}
          </AppText>
        </View>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
})

export default ComparedCarSummary

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/AppText'
import Card from '@/components/Card'
import IconTile from '@/components/IconTile'
import { VERDICT_APPEARANCE } from '@/screens/check/checkAppearance'
import StatusChart from '@/screens/check/StatusChart'
import StatusCountList from '@/screens/check/StatusCountList'
import { countStatuses, getVerdict } from '@/utils/checks'
import type { CheckStep } from '@/utils/checks'

interface VerdictCardProps {
  steps: CheckStep[]
}

const VerdictCard = ({ steps }: VerdictCardProps) => {
  const { t } = useTranslation()
  const { kind, count } = getVerdict(steps)
  const counts = countStatuses(steps)

  return (
    <Card>
      <View style={styles.header}>
        <IconTile {...VERDICT_APPEARANCE[kind]} />
        <AppText role="heading" variant="title" style={styles.title}>
          {t(`checks.verdicts.${kind}.title`, { count })}
        </AppText>
      </View>
      <AppText isSecondary>{t(`checks.verdicts.${kind}.advice`)}</AppText>
      <StatusChart counts={counts} height={10} />
      <StatusCountList counts={counts} layout="legend" />
    </Card>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
})

export default VerdictCard

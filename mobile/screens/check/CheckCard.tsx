import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/AppText'
import Card from '@/components/Card'
import Icon from '@/components/Icon'
import Pill from '@/components/Pill'
import WriteStatus from '@/components/WriteStatus'
import { VERDICT_APPEARANCE } from '@/screens/check/checkAppearance'
import StatusChart from '@/screens/check/StatusChart'
import type { Check } from '@/services/checkService'
import { countAnswered, countStatuses, getVerdict, listSteps } from '@/utils/checks'
import { formatDate, joinDetails } from '@/utils/format'

interface CheckCardProps {
  check: Check
}

const CheckCard = ({ check }: CheckCardProps) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { id: checkId, location } = check
  const steps = listSteps(check)
  const isFinished = check.status === 'finished'
  const { kind, count } = getVerdict(steps)

  return (
    <Card
      onPress={() => navigation.navigate(isFinished ? 'CheckResult' : 'CheckStep', { checkId })}
    >
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="subtitle" numberOfLines={2}>
            {check.title}
          </AppText>
          <AppText variant="caption" isSecondary numberOfLines={2}>
            {joinDetails(
              location ? t('checks.tools.checkAt', { location }) : t('checks.tools.check'),
              isFinished
                ? formatDate(check.date)
                : t('checks.progress', {
                    answeredCount: countAnswered(steps),
                    total: steps.length,
                  }),
            )}
          </AppText>
        </View>
        <Icon name="chevron-right" />
      </View>
      <StatusChart counts={countStatuses(steps)} />
      {isFinished && (
        <View style={styles.row}>
          <Pill
            label={t(`checks.verdicts.${kind}.title`, { count })}
            {...VERDICT_APPEARANCE[kind]}
          />
        </View>
      )}
      <WriteStatus recordId={checkId} />
    </Card>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  texts: { flex: 1, gap: 2 },
})

export default CheckCard

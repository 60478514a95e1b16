import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/AppText'
import Card from '@/components/Card'
import Pill from '@/components/Pill'
import ProgressBar from '@/components/ProgressBar'
import type { Tone } from '@/config/theme'
import { useIsNarrow } from '@/hooks/useIsNarrow'
import type { ContractSummary } from '@/services/contractTypes'
import { formatShortAmount, joinDetails } from '@/utils/format'

const STEPS = ['details', 'signature', 'handover'] as const

const TONE_BY_PHASE = {
  draft: 'neutral',
  invited: 'neutral',
  shared: 'accent',
  signing: 'notice',
  amending: 'notice',
  handover: 'notice',
  completed: 'ok',
  cancelled: 'neutral',
} satisfies Record<string, Tone>

const getPhase = (contract: ContractSummary): keyof typeof TONE_BY_PHASE => {
  if (contract.isAmending) {
    return 'amending'
  }
  if (contract.activeStage === 'handover') {
    return 'handover'
  }
  return contract.status === 'shared' && !contract.hasGuest ? 'invited' : contract.status
}

const getProgressByStep = ({ status, activeStage, progress }: ContractSummary) => {
  const fieldProgress = progress.completedCount / Math.max(progress.requiredCount, 1)
  if (activeStage === 'handover') {
    // The other half of the handover is its signatures.
    return { details: 1, signature: 1, handover: fieldProgress / 2 }
  }
  return { details: fieldProgress, signature: status === 'signing' ? 0.5 : 0, handover: 0 }
}

const ContractCard = ({ contract }: { contract: ContractSummary }) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isNarrow = useIsNarrow()
  const { id: contractId, ownRole, counterpartyName, priceCents } = contract
  const phase = getPhase(contract)
  const progressByStep = getProgressByStep(contract)
  const screenName = contract.status === 'completed' ? 'ContractSummary' : 'ContractEditor'

  return (
    <Card onPress={() => navigation.navigate(screenName, { contractId })}>
      <View style={styles.texts}>
        <View style={isNarrow ? styles.stackedHeading : styles.heading}>
          <AppText variant="subtitle" numberOfLines={3} style={!isNarrow && styles.title}>
            {contract.vehicleTitle ?? t('contract.title')}
          </AppText>
          <Pill label={t(`contract.card.phases.${phase}`)} tone={TONE_BY_PHASE[phase]} />
        </View>
        <AppText variant="caption" isSecondary>
          {joinDetails(
            counterpartyName
              ? t(`contract.card.withCounterparty.${ownRole}`, { name: counterpartyName })
              : t(`contract.card.withoutCounterparty.${ownRole}`),
            priceCents !== null && formatShortAmount(priceCents),
          )}
        </AppText>
      </View>
      {contract.activeStage !== null && (
        <View aria-hidden style={styles.steps}>
          {STEPS.map((step) => (
            <View key={step} style={styles.step}>
              <ProgressBar progress={progressByStep[step]} label={t(`contract.card.${step}`)} />
              <AppText variant="caption" isSecondary numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {t(`contract.card.${step}`)}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  texts: { gap: 4 },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  stackedHeading: { flexDirection: 'column-reverse', alignItems: 'flex-start', gap: 8 },
  title: { flex: 1 },
  steps: { flexDirection: 'row', gap: 6 },
  step: { flex: 1, gap: 6 },
})

export default ContractCard

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import AppText from '@/components/AppText'
import Card from '@/components/Card'
import Icon from '@/components/Icon'
import { createThemedStyles } from '@/hooks/useTheme'
import type { Contract } from '@/services/contractTypes'
import { formatAmount, formatDate } from '@/utils/format'

interface DealCardProps {
  contract: Contract
}

const DealCard = ({ contract }: DealCardProps) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const { vehicleTitle, ownRole, counterpartyName, signedAt } = contract
  const showsBalance = Boolean(contract.depositCents) && contract.activeStage === 'handover'
  const amounts = showsBalance ? (['price', 'deposit', 'balance'] as const) : (['price'] as const)

  return (
    <Card isDivided>
      <View style={styles.hero}>
        <View style={styles.badge}>
          <Icon name="handshake-outline" tone="ok" size={36} />
        </View>
        <AppText role="heading" variant="title">
          {t('signing.summary.completed')}
        </AppText>
        {signedAt && (
          <AppText variant="caption" isSecondary style={styles.centered}>
            {t('signing.summary.signedAt', { date: formatDate(signedAt) })}
          </AppText>
        )}
      </View>
      <View style={styles.details}>
        <View>
          <AppText variant="subtitle">{vehicleTitle}</AppText>
          <AppText variant="caption" isSecondary>
            {t(`signing.summary.counterparty.${ownRole}`, { name: counterpartyName })}
          </AppText>
        </View>
        {amounts.map((name) => (
          <View key={name} style={styles.amount}>
            <AppText isSecondary>{t(`signing.summary.${name}`)}</AppText>
            <AppText variant="bodyStrong">{formatAmount(contract[`${name}Cents`] ?? 0)}</AppText>
          </View>
        ))}
      </View>
    </Card>
  )
}

const useStyles = createThemedStyles((colors) => ({
  hero: { alignItems: 'center', gap: 4, padding: 16 },
  badge: {
    width: 64,
    height: 64,
    marginBottom: 4,
    borderRadius: 32,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tones.ok.fill,
  },
  centered: { textAlign: 'center' },
  details: { gap: 8, padding: 16 },
  amount: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
}))

export default DealCard

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import AppText from '@/components/AppText'
import Card from '@/components/Card'
import Icon from '@/components/Icon'
import { createThemedStyles } from '@/hooks/useTheme'
import AmountRows from '@/screens/contract/AmountRows'
import type { Contract } from '@/services/contractTypes'
import { isHandoverOutstanding } from '@/utils/contracts'
import { formatDate } from '@/utils/format'

interface DealCardProps {
  contract: Contract
}

const DealCard = ({ contract }: DealCardProps) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const { vehicleTitle, ownRole, counterpartyName, signedAt } = contract
  const includesBalance = Boolean(contract.depositCents) && isHandoverOutstanding(contract)

  return (
    <Card isDivided>
      <View style={styles.hero}>
        <View style={styles.badge}>
          <Icon name="handshake-outline" tone="ok" size={36} />
        </View>
        <AppText role="heading" variant="title" style={styles.centered}>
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
            {t(`contract.card.withCounterparty.${ownRole}`, { name: counterpartyName })}
          </AppText>
        </View>
        <AmountRows amounts={contract} includesBalance={includesBalance} />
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
}))

export default DealCard

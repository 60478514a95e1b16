import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import AppText from '@/components/AppText'
import { layout } from '@/config/theme'
import { createThemedStyles } from '@/hooks/useTheme'
import { useEditor } from '@/screens/contract/editor/editorContext'
import { useContractSelector } from '@/stores/contracts'
import { formatAmount } from '@/utils/format'

const ROWS = ['priceCents', 'depositCents', 'balanceCents'] as const

/** Price, deposit and balance, shown once there is a deposit. */
const PaymentBreakdown = () => {
  const { t } = useTranslation()
  const styles = useStyles()
  const amounts = useContractSelector(
    useEditor().contractId,
    ({ priceCents, depositCents, balanceCents }) =>
      priceCents !== null && depositCents && balanceCents !== null
        ? { priceCents, depositCents, balanceCents }
        : null,
  )
  if (!amounts) {
    return null
  }

  return (
    <View style={styles.breakdown}>
      {ROWS.map((name) => {
        const variant = name === 'balanceCents' ? 'bodyStrong' : 'body'
        return (
          <View key={name} accessible style={styles.row}>
            <AppText variant={variant}>{t(`contract.breakdown.${name}`)}</AppText>
            <AppText variant={variant}>{formatAmount(amounts[name])}</AppText>
          </View>
        )
      })}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  breakdown: {
    gap: 4,
    padding: 12,
    borderRadius: layout.radius,
    backgroundColor: colors.tones.neutral.fill,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
}))

export default PaymentBreakdown

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/AppText'
import type { Contract } from '@/services/contractTypes'
import { formatAmount } from '@/utils/format'

interface AmountRowsProps {
  amounts: Pick<Contract, 'priceCents' | 'depositCents' | 'balanceCents'>
  /** Adds the deposit and the balance to the price. */
  includesBalance: boolean
}

/** The last row is emphasized as the amount to pay. */
const AmountRows = ({ amounts, includesBalance }: AmountRowsProps) => {
  const { t } = useTranslation()
  const names = includesBalance ? (['price', 'deposit', 'balance'] as const) : (['price'] as const)

  return names.map((name) => {
    const variant = name === names.at(-1) ? 'bodyStrong' : 'body'
    return (
      <View key={name} accessible style={styles.row}>
        <AppText variant={variant}>{t(`contract.amounts.${name}`)}</AppText>
        <AppText variant={variant} style={styles.amount}>
          {formatAmount(amounts[`${name}Cents`] ?? 0)}
        </AppText>
      </View>
    )
  })
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  amount: { marginLeft: 'auto' },
})

export default AmountRows

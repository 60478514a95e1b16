import { View } from 'react-native'

import { layout } from '@/config/theme'
import { createThemedStyles } from '@/hooks/useTheme'
import AmountRows from '@/screens/contract/AmountRows'
import { useEditor } from '@/screens/contract/editor/editorContext'
import { useContractSelector } from '@/stores/contracts'

/** Price, deposit and balance, shown once there is a deposit. */
const PaymentBreakdown = () => {
  const styles = useStyles()
  const amounts = useContractSelector(
    useEditor().contractId,
    ({ priceCents, depositCents, balanceCents }) => ({ priceCents, depositCents, balanceCents }),
  )
  if (!amounts?.depositCents || amounts.balanceCents === null) {
    return null
  }

  return (
    <View style={styles.breakdown}>
      <AmountRows amounts={amounts} includesBalance />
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
}))

export default PaymentBreakdown

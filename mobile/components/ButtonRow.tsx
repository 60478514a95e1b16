import { StyleSheet, View } from 'react-native'

import Button from '@/components/Button'
import type { ButtonProps } from '@/components/Button'

interface ButtonRowProps {
  primary: ButtonProps
  secondary?: ButtonProps
}

/** Two buttons side by side, which wrap when the labels do not fit. */
const ButtonRow = ({ primary, secondary }: ButtonRowProps) => (
  <View style={styles.row}>
    {secondary && <Button variant="outline" style={styles.secondary} {...secondary} />}
    <Button style={styles.primary} {...primary} />
  </View>
)

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  secondary: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: 12 },
  primary: { flexGrow: 4, maxWidth: '100%', paddingHorizontal: 12 },
})

export default ButtonRow

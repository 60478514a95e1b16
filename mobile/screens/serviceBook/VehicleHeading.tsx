import { StyleSheet, View } from 'react-native'

import AppText from '@/components/AppText'
import LicensePlate from '@/components/LicensePlate'

interface VehicleHeadingProps {
  name: string
  plate: string | null
}

const VehicleHeading = ({ name, plate }: VehicleHeadingProps) => (
  <View style={styles.row}>
    <AppText variant="subtitle" style={styles.name}>
      {name}
    </AppText>
    {plate ? <LicensePlate plate={plate} /> : null}
  </View>
)

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  name: { flexGrow: 1, maxWidth: '100%' },
})

export default VehicleHeading

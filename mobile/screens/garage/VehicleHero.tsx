import { StyleSheet, View } from 'react-native'

import AppText from '@/components/AppText'
import Card from '@/components/Card'
import CarIllustration from '@/components/CarIllustration'
import LicensePlate from '@/components/LicensePlate'
import WriteStatus from '@/components/WriteStatus'
import type { Vehicle } from '@/services/vehicleService'
import { useDisplayedMileage } from '@/stores/serviceEntries'
import { formatDistance } from '@/utils/format'
import { getMakeAndModel } from '@/utils/vehicles'

interface VehicleHeroProps {
  vehicle: Vehicle
}

const VehicleHero = ({ vehicle }: VehicleHeroProps) => {
  const mileageKm = useDisplayedMileage(vehicle)

  return (
    <Card>
      <View style={styles.illustration}>
        <CarIllustration color={vehicle.color} width={250} />
      </View>
      <View style={styles.identity}>
        <View style={styles.texts}>
          <AppText variant="subtitle">{getMakeAndModel(vehicle)}</AppText>
          <AppText isSecondary>{formatDistance(mileageKm)}</AppText>
        </View>
        {vehicle.plate ? (
          <View>
            <LicensePlate plate={vehicle.plate} />
          </View>
        ) : null}
      </View>
      <WriteStatus recordId={vehicle.id} />
    </Card>
  )
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center', paddingTop: 8 },
  identity: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  texts: { flexGrow: 1, flexShrink: 1 },
})

export default VehicleHero

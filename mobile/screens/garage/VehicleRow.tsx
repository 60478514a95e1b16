import CarIllustration from '@/components/CarIllustration'
import ListRow from '@/components/ListRow'
import type { Vehicle } from '@/services/vehicleService'
import { getVehicleName } from '@/utils/vehicles'

interface VehicleRowProps {
  vehicle: Vehicle
  onPress: () => void
}

const VehicleRow = ({ vehicle, onPress }: VehicleRowProps) => (
  <ListRow
    title={getVehicleName(vehicle)}
    subtitle={vehicle.plate ?? undefined}
    trailing={<CarIllustration color={vehicle.color} width={88} />}
    onPress={onPress}
  />
)

export default VehicleRow

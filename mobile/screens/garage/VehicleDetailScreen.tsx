import { useTranslation } from 'react-i18next'

import MissingRecordScreen from '@/components/MissingRecordScreen'
import Screen from '@/components/Screen'
import { useRefresh } from '@/hooks/useRefresh'
import type { ScreenProps } from '@/navigation/types'
import SellVehicleButton from '@/screens/contract/SellVehicleButton'
import VehicleAppointmentsSection from '@/screens/garage/VehicleAppointmentsSection'
import VehicleDataSection from '@/screens/garage/VehicleDataSection'
import VehicleHero from '@/screens/garage/VehicleHero'
import VehicleServiceSection from '@/screens/serviceBook/VehicleServiceSection'
import { refreshGarage } from '@/stores/garage'
import { vehicles } from '@/stores/vehicles'
import { getVehicleName } from '@/utils/vehicles'

const VehicleDetailScreen = ({ navigation, route }: ScreenProps<'VehicleDetail'>) => {
  const { t } = useTranslation()
  const { vehicleId } = route.params
  const vehicle = vehicles.useRecord(vehicleId)
  useRefresh(refreshGarage)
  const openForm = (): void => navigation.navigate('VehicleForm', { vehicleId })

  if (!vehicle) {
    return <MissingRecordScreen title={t('common.tabs.Garage')} record="vehicle" />
  }
  return (
    <Screen
      title={getVehicleName(vehicle)}
      actions={[{ icon: 'pencil-outline', label: t('common.edit'), onPress: openForm }]}
      footer={<SellVehicleButton vehicle={vehicle} />}
    >
      <VehicleHero vehicle={vehicle} />
      <VehicleAppointmentsSection vehicleId={vehicleId} />
      <VehicleServiceSection vehicleId={vehicleId} />
      <VehicleDataSection vehicle={vehicle} onEdit={openForm} />
    </Screen>
  )
}

export default VehicleDetailScreen

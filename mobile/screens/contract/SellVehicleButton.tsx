import { useTranslation } from 'react-i18next'

import Button from '@/components/Button'
import { buildSellerPreset } from '@/screens/contract/presets'
import { openNewContract } from '@/screens/contract/openNewContract'
import type { Vehicle } from '@/services/vehicleService'
import { listAppointments } from '@/stores/appointments'
import { useDisplayedMileage } from '@/stores/serviceEntries'

interface SellVehicleButtonProps {
  vehicle: Vehicle
}

const SellVehicleButton = ({ vehicle }: SellVehicleButtonProps) => {
  const { t } = useTranslation()
  const mileageKm = useDisplayedMileage(vehicle)

  return (
    <Button
      icon="file-sign"
      label={t('signing.sellVehicle')}
      onPress={() =>
        openNewContract(buildSellerPreset(vehicle, mileageKm, listAppointments(vehicle.id)))
      }
    />
  )
}

export default SellVehicleButton

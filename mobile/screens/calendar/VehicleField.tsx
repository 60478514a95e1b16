import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import BottomSheet from '@/components/BottomSheet'
import Card from '@/components/Card'
import PickerField from '@/components/PickerField'
import VehicleRow from '@/screens/garage/VehicleRow'
import { vehicles } from '@/stores/vehicles'
import { getVehicleName, sortVehicles } from '@/utils/vehicles'

interface VehicleFieldProps {
  vehicleId: string
  error?: string
  onChange: (vehicleId: string) => void
}

const VehicleField = ({ vehicleId, error, onChange }: VehicleFieldProps) => {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const allVehicles = vehicles.useRecords()
  const selectedVehicle = vehicles.useRecord(vehicleId)
  const label = t('calendar.fields.vehicle')

  return (
    <>
      <PickerField
        label={label}
        icon="chevron-down"
        displayValue={selectedVehicle ? getVehicleName(selectedVehicle) : null}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={label} onDismiss={() => setIsOpen(false)}>
          <Card isDivided>
            {sortVehicles(allVehicles).map((vehicle) => (
              <VehicleRow
                key={vehicle.id}
                vehicle={vehicle}
                onPress={() => {
                  setIsOpen(false)
                  onChange(vehicle.id)
                }}
              />
            ))}
          </Card>
        </BottomSheet>
      )}
    </>
  )
}

export default VehicleField

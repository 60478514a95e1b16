import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import BottomSheet from '@/components/BottomSheet'
import Card from '@/components/Card'
import CarIllustration from '@/components/CarIllustration'
import ListRow from '@/components/ListRow'
import PickerField from '@/components/PickerField'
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
              <ListRow
                key={vehicle.id}
                title={getVehicleName(vehicle)}
                subtitle={vehicle.plate ?? undefined}
                trailing={<CarIllustration color={vehicle.color} width={88} />}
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

import { useTranslation } from 'react-i18next'

import Button from '@/components/Button'
import { useAction } from '@/hooks/useAction'
import type { Vehicle } from '@/services/vehicleService'
import { listAppointments } from '@/stores/appointments'
import { requestConfirmation } from '@/stores/dialog'
import { useServiceEntries } from '@/stores/serviceEntries'
import { vehicles } from '@/stores/vehicles'
import { showToast } from '@/utils/toast'
import { getVehicleName } from '@/utils/vehicles'

interface DeleteVehicleButtonProps {
  vehicle: Vehicle
  onDeleted: () => void
}

const DeleteVehicleButton = ({ vehicle, onDeleted }: DeleteVehicleButtonProps) => {
  const { t } = useTranslation()
  const serviceEntryCount = useServiceEntries(vehicle.id).length

  const describeLoss = (): string => {
    const appointmentCount = listAppointments(vehicle.id).length
    const items = [
      appointmentCount > 0 && t('garage.deletion.appointments', { count: appointmentCount }),
      serviceEntryCount > 0 && t('garage.deletion.serviceEntries', { count: serviceEntryCount }),
    ].filter(Boolean)
    const message = t('garage.deletion.message', { name: getVehicleName(vehicle) })
    return items.length === 0
      ? message
      : [`${message} ${t('garage.deletion.alsoDeleted')}`, ...items].join('\n• ')
  }

  const deletion = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('garage.deletion.title'),
      message: describeLoss(),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    })
    if (isConfirmed) {
      await vehicles.deleteRecord(vehicle.id)
      onDeleted()
      showToast(t('garage.deletion.deleted'))
    }
  })

  return (
    <Button
      variant="destructiveText"
      icon="trash-can-outline"
      label={t('garage.deletion.action')}
      onPress={deletion.run}
    />
  )
}

export default DeleteVehicleButton

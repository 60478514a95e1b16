import { zodResolver } from '@hookform/resolvers/zod'
import { randomUUID } from 'expo-crypto'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import Button from '@/components/Button'
import Screen from '@/components/Screen'
import WriteStatus from '@/components/WriteStatus'
import { useAction } from '@/hooks/useAction'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { buildVehicleInput, vehicleSchema } from '@/models/vehicleForm'
import type { VehicleFormOutput } from '@/models/vehicleForm'
import { navigationRef } from '@/navigation/stack'
import type { ScreenProps } from '@/navigation/types'
import DeleteVehicleButton from '@/screens/garage/DeleteVehicleButton'
import VehicleFields from '@/screens/garage/VehicleFields'
import { requestConfirmation } from '@/stores/dialog'
import { useDisplayedMileage } from '@/stores/serviceEntries'
import { addVehicle, vehicles } from '@/stores/vehicles'
import { formatDistance } from '@/utils/format'
import { playHaptic } from '@/utils/haptics'
import { pickChanges } from '@/utils/records'
import { showToast } from '@/utils/toast'

const VehicleFormScreen = ({ navigation, route: { params } }: ScreenProps<'VehicleForm'>) => {
  const { t } = useTranslation()
  // Fixed for the life of the form, so that a second save creates no second vehicle.
  const [vehicleId] = useState(() => params?.vehicleId ?? randomUUID())
  const [original] = useState(() => vehicles.getRecord(vehicleId))
  const form = useForm({
    resolver: zodResolver(vehicleSchema),
    defaultValues: buildVehicleInput(original ?? params?.prefill),
  })
  const allowLeaving = useDiscardGuard(form.formState.isDirty)
  const ownMileageKm = original?.mileageKm ?? 0
  const displayedMileageKm = useDisplayedMileage({ id: vehicleId, mileageKm: ownMileageKm })
  const mileageHint =
    displayedMileageKm > ownMileageKm
      ? t('garage.form.higherMileageHint', { mileage: formatDistance(displayedMileageKm) })
      : undefined

  const confirmInspectionOffer = (): Promise<boolean> =>
    requestConfirmation({
      title: t('garage.inspectionOffer.title'),
      message: t('garage.inspectionOffer.message'),
      confirmLabel: t('garage.inspectionOffer.confirm'),
      cancelLabel: t('garage.inspectionOffer.cancel'),
    })

  const saveVehicle = async (values: VehicleFormOutput): Promise<void> => {
    const isFirstVehicle = !original && vehicles.getRecords().length === 0
    if (original) {
      await vehicles.updateRecord(vehicleId, pickChanges(original, values))
    } else {
      await addVehicle(values, vehicleId)
    }
    allowLeaving()
    navigation.goBack()
    if (!isFirstVehicle) {
      showToast(t('garage.form.saved'))
    } else if (await confirmInspectionOffer()) {
      navigationRef.navigate('AppointmentForm', { prefill: { vehicleId, type: 'inspection' } })
    }
  }

  const save = useAction(form.handleSubmit(saveVehicle, () => playHaptic('error')))

  return (
    <Screen
      title={t(original ? 'garage.form.editTitle' : 'garage.form.addTitle')}
      footer={<Button label={t('common.save')} isLoading={save.isPending} onPress={save.run} />}
    >
      <WriteStatus recordId={vehicleId} />
      <VehicleFields control={form.control} mileageHint={mileageHint} />
      {original && (
        <DeleteVehicleButton
          vehicle={original}
          onDeleted={() => {
            allowLeaving()
            navigation.popToTop()
          }}
        />
      )}
    </Screen>
  )
}

export default VehicleFormScreen

import { zodResolver } from '@hookform/resolvers/zod'
import { randomUUID } from 'expo-crypto'
import { useRef, useState } from 'react'
import { useForm } from 'react-hook-form'
import type { FieldErrors } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller'

import Button from '@/components/Button'
import Screen from '@/components/Screen'
import WriteStatus from '@/components/WriteStatus'
import { useAction } from '@/hooks/useAction'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { appointmentSchema, buildAppointmentInput } from '@/models/appointmentForm'
import type { AppointmentFormInput, AppointmentFormOutput } from '@/models/appointmentForm'
import type { ScreenProps } from '@/navigation/types'
import AppointmentFields from '@/screens/calendar/AppointmentFields'
import { addAppointment, appointments } from '@/stores/appointments'
import { requestReminderPermission } from '@/stores/reminders'
import { vehicles } from '@/stores/vehicles'
import { playHaptic } from '@/utils/haptics'
import { pickChanges } from '@/utils/records'
import { showToast } from '@/utils/toast'

const getOnlyVehicleId = (): string | undefined => {
  const records = vehicles.getRecords()
  return records.length === 1 ? records[0]?.id : undefined
}

const AppointmentFormScreen = ({
  navigation,
  route: { params },
}: ScreenProps<'AppointmentForm'>) => {
  const { t } = useTranslation()
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null)
  const dueDateOffsetY = useRef(0)
  // Fixed for the life of the form, so that a second save creates no second appointment.
  const [appointmentId] = useState(() => params?.appointmentId ?? randomUUID())
  const [original] = useState(() => appointments.getRecord(appointmentId))
  const form = useForm({
    resolver: zodResolver(appointmentSchema),
    defaultValues: buildAppointmentInput(
      original ?? { vehicleId: getOnlyVehicleId(), ...params?.prefill },
    ),
  })
  const allowLeaving = useDiscardGuard(form.formState.isDirty)

  const saveAppointment = async (values: AppointmentFormOutput): Promise<void> => {
    if (original) {
      await appointments.updateRecord(appointmentId, pickChanges(original, values))
    } else {
      await addAppointment(values, appointmentId)
    }
    allowLeaving()
    navigation.goBack()
    showToast(t('calendar.form.saved'))
    if (values.isReminderEnabled) {
      await requestReminderPermission()
    }
  }

  const revealErrors = (errors: FieldErrors<AppointmentFormInput>): void => {
    playHaptic('error')
    // Pickers take no focus, so the form does not scroll to them by itself.
    if (errors.vehicleId || errors.dueDate) {
      scrollRef.current?.scrollTo({ y: errors.vehicleId ? 0 : dueDateOffsetY.current })
    }
  }

  const save = useAction(form.handleSubmit(saveAppointment, revealErrors))

  return (
    <Screen
      scrollRef={scrollRef}
      title={t(original ? 'calendar.form.editTitle' : 'calendar.form.addTitle')}
      footer={<Button label={t('common.save')} isLoading={save.isPending} onPress={save.run} />}
    >
      <WriteStatus recordId={appointmentId} />
      <AppointmentFields
        form={form}
        hasTemplate={!original && !params?.prefill?.type}
        onDueDateLayout={(offsetY) => {
          dueDateOffsetY.current = offsetY
        }}
      />
    </Screen>
  )
}

export default AppointmentFormScreen

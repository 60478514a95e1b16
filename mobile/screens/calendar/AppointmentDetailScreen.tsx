import { useTranslation } from 'react-i18next'

import Button from '@/components/Button'
import ButtonRow from '@/components/ButtonRow'
import MissingRecordScreen from '@/components/MissingRecordScreen'
import Screen from '@/components/Screen'
import { useAction } from '@/hooks/useAction'
import { useRefresh } from '@/hooks/useRefresh'
import type { ScreenProps } from '@/navigation/types'
import AppointmentSummary from '@/screens/calendar/AppointmentSummary'
import PermissionBanner from '@/screens/calendar/PermissionBanner'
import type { Appointment } from '@/services/appointmentService'
import { appointments, completeAppointment, reopenAppointment } from '@/stores/appointments'
import { requestConfirmation } from '@/stores/dialog'
import { refreshGarage, useHasGarageLoaded } from '@/stores/garage'
import { vehicles } from '@/stores/vehicles'
import { getAppointmentTitle } from '@/utils/appointments'
import { formatDate } from '@/utils/format'
import { playHaptic } from '@/utils/haptics'
import { showToast } from '@/utils/toast'

const AppointmentDetailScreen = ({ navigation, route }: ScreenProps<'AppointmentDetail'>) => {
  const { t } = useTranslation()
  const { appointmentId } = route.params
  const refreshState = useRefresh(refreshGarage)
  const hasLoaded = useHasGarageLoaded()
  const appointment = appointments.useRecord(appointmentId)
  const vehicle = vehicles.useRecord(appointment?.vehicleId)

  const reopening = useAction(reopenAppointment)

  const completion = useAction(async (record: Appointment) => {
    const nextOccurrence = await completeAppointment(record)
    playHaptic('success')
    showToast(
      nextOccurrence
        ? t('calendar.detail.completedWithNext', { date: formatDate(nextOccurrence.dueDate) })
        : t('calendar.detail.completed'),
    )
  })

  const deletion = useAction(async (record: Appointment) => {
    const isConfirmed = await requestConfirmation({
      title: t('calendar.deletion.title'),
      message: t('calendar.deletion.message', {
        title: getAppointmentTitle(record),
        date: formatDate(record.dueDate),
      }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    })
    if (isConfirmed) {
      navigation.goBack()
      await appointments.deleteRecord(record.id)
      showToast(t('calendar.deletion.deleted'))
    }
  })

  if (!appointment || !vehicle) {
    return (
      <MissingRecordScreen
        title={t('calendar.detail.title')}
        record="appointment"
        refreshState={hasLoaded ? undefined : refreshState}
      />
    )
  }
  return (
    <Screen
      title={t('calendar.detail.title')}
      actions={[
        {
          icon: 'pencil-outline',
          label: t('common.edit'),
          onPress: () => navigation.navigate('AppointmentForm', { appointmentId }),
        },
      ]}
      footer={
        appointment.done ? (
          <ButtonRow
            secondary={{
              label: t('calendar.detail.reopen'),
              onPress: () => reopening.run(appointment),
            }}
            primary={{ label: t('common.close'), onPress: navigation.goBack }}
          />
        ) : (
          <Button
            icon="check"
            label={t('calendar.detail.markDone')}
            onPress={() => completion.run(appointment)}
          />
        )
      }
    >
      <AppointmentSummary appointment={appointment} vehicle={vehicle} />
      {appointment.isReminderEnabled && !appointment.done && (
        <PermissionBanner appointments={[appointment]} />
      )}
      <Button
        variant="destructiveText"
        icon="trash-can-outline"
        label={t('calendar.deletion.action')}
        onPress={() => deletion.run(appointment)}
      />
    </Screen>
  )
}

export default AppointmentDetailScreen

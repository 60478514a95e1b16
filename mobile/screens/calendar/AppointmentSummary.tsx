import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/AppText'
import Card from '@/components/Card'
import IconTile from '@/components/IconTile'
import ListRow from '@/components/ListRow'
import SectionHeading from '@/components/SectionHeading'
import WriteStatus from '@/components/WriteStatus'
import { useToday } from '@/hooks/useToday'
import { getAppointmentIcon, getAppointmentTone } from '@/screens/calendar/appointmentAppearance'
import AppointmentRow from '@/screens/calendar/AppointmentRow'
import DuePill from '@/screens/calendar/DuePill'
import VehicleRow from '@/screens/garage/VehicleRow'
import type { Appointment } from '@/services/appointmentService'
import type { Vehicle } from '@/services/vehicleService'
import { appointments } from '@/stores/appointments'
import {
  getAppointmentDetails,
  getAppointmentTitle,
  getNextOccurrenceId,
} from '@/utils/appointments'
import { formatDate } from '@/utils/format'
import { getReminderTime, hasPendingReminder } from '@/utils/reminders'

interface AppointmentSummaryProps {
  appointment: Appointment
  vehicle: Vehicle
}

const AppointmentSummary = ({ appointment, vehicle }: AppointmentSummaryProps) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const today = useToday()
  const nextOccurrence = appointments.useRecord(getNextOccurrenceId(appointment.id))
  const { repeatIntervalMonths } = appointment
  const details = getAppointmentDetails(appointment)
  const isReminderPending = hasPendingReminder(appointment, new Date())

  const describeReminder = (): string => {
    if (!appointment.isReminderEnabled || appointment.done) {
      return t('calendar.reminder.off')
    }
    const time = formatDate(getReminderTime(appointment), 'dateTime')
    return isReminderPending ? time : t('calendar.reminder.elapsedAt', { time })
  }

  return (
    <>
      <Card>
        <View style={styles.status}>
          <IconTile
            icon={getAppointmentIcon(appointment)}
            tone={getAppointmentTone(appointment, today)}
          />
          <DuePill appointment={appointment} />
        </View>
        <View>
          <AppText role="heading" variant="title">
            {getAppointmentTitle(appointment)}
          </AppText>
          <AppText isSecondary>{formatDate(appointment.dueDate, 'long')}</AppText>
        </View>
        {details ? <AppText selectable>{details}</AppText> : null}
        <WriteStatus recordId={appointment.id} />
      </Card>
      <Card isDivided>
        <VehicleRow
          vehicle={vehicle}
          onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}
        />
        <ListRow
          icon={isReminderPending ? 'bell-outline' : 'bell-off-outline'}
          tone="neutral"
          title={t('calendar.fields.reminder')}
          subtitle={describeReminder()}
        />
        <ListRow
          icon={repeatIntervalMonths ? 'repeat' : 'repeat-off'}
          tone="neutral"
          title={t('calendar.fields.repeat')}
          subtitle={
            repeatIntervalMonths
              ? t('calendar.repeat.every', { count: repeatIntervalMonths })
              : t('calendar.repeat.off')
          }
        />
      </Card>
      {nextOccurrence && (
        <>
          <SectionHeading title={t('calendar.detail.nextOccurrence')} />
          <Card isDivided>
            <AppointmentRow appointment={nextOccurrence} />
          </Card>
        </>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
})

export default AppointmentSummary

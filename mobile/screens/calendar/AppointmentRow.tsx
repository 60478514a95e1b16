import { useNavigation } from '@react-navigation/native'

import WriteStatus from '@/components/WriteStatus'
import { useToday } from '@/hooks/useToday'
import { getAppointmentIcon, getAppointmentTone } from '@/screens/calendar/appointmentAppearance'
import DuePill from '@/screens/calendar/DuePill'
import PillRow from '@/screens/garage/PillRow'
import type { Appointment } from '@/services/appointmentService'
import { formatDueDate, getAppointmentTitle } from '@/utils/appointments'
import { joinDetails } from '@/utils/format'

interface AppointmentRowProps {
  appointment: Appointment
  vehicleName?: string
}

const AppointmentRow = ({ appointment, vehicleName }: AppointmentRowProps) => {
  const navigation = useNavigation()
  const today = useToday()

  return (
    <PillRow
      icon={getAppointmentIcon(appointment)}
      tone={getAppointmentTone(appointment, today)}
      title={getAppointmentTitle(appointment)}
      titleLineCount={2}
      subtitle={joinDetails(vehicleName, formatDueDate(appointment.dueDate, today))}
      pill={<DuePill appointment={appointment} />}
      onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: appointment.id })}
    >
      <WriteStatus recordId={appointment.id} />
    </PillRow>
  )
}

export default AppointmentRow

import { useNavigation } from '@react-navigation/native'

import ListRow from '@/components/ListRow'
import WriteStatus from '@/components/WriteStatus'
import { useToday } from '@/hooks/useToday'
import { getAppointmentIcon, getAppointmentTone } from '@/screens/calendar/appointmentAppearance'
import DuePill from '@/screens/calendar/DuePill'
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
    <ListRow
      icon={getAppointmentIcon(appointment)}
      tone={getAppointmentTone(appointment, today)}
      title={getAppointmentTitle(appointment)}
      subtitle={joinDetails(vehicleName, formatDueDate(appointment.dueDate, today))}
      trailing={<DuePill appointment={appointment} />}
      onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: appointment.id })}
    >
      <WriteStatus recordId={appointment.id} />
    </ListRow>
  )
}

export default AppointmentRow

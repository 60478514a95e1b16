import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'

import ListRow from '@/components/ListRow'
import WriteStatus from '@/components/WriteStatus'
import { useIsNarrow } from '@/hooks/useIsNarrow'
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
  const isNarrow = useIsNarrow()
  const pill = <DuePill appointment={appointment} />

  return (
    <ListRow
      icon={getAppointmentIcon(appointment)}
      tone={getAppointmentTone(appointment, today)}
      title={getAppointmentTitle(appointment)}
      subtitle={joinDetails(vehicleName, formatDueDate(appointment.dueDate, today))}
      trailing={isNarrow ? undefined : pill}
      onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: appointment.id })}
    >
      {isNarrow && <View style={styles.pillLine}>{pill}</View>}
      <WriteStatus recordId={appointment.id} />
    </ListRow>
  )
}

const styles = StyleSheet.create({
  pillLine: { alignItems: 'flex-start', marginTop: 2 },
})

export default AppointmentRow

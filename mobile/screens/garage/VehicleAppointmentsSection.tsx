import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import Card from '@/components/Card'
import ListRow from '@/components/ListRow'
import SectionHeading from '@/components/SectionHeading'
import AppointmentRow from '@/screens/calendar/AppointmentRow'
import { useVehicleAppointments } from '@/stores/appointments'

interface VehicleAppointmentsSectionProps {
  vehicleId: string
}

const VehicleAppointmentsSection = ({ vehicleId }: VehicleAppointmentsSectionProps) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const openAppointments = useVehicleAppointments().filter(
    (appointment) => appointment.vehicleId === vehicleId && !appointment.done,
  )

  return (
    <>
      <SectionHeading title={t('garage.detail.appointments')} />
      <Card isDivided>
        {openAppointments.map((appointment) => (
          <AppointmentRow key={appointment.id} appointment={appointment} />
        ))}
        <ListRow
          icon="calendar-plus"
          title={t('garage.detail.addAppointment')}
          onPress={() => navigation.navigate('AppointmentForm', { prefill: { vehicleId } })}
        />
      </Card>
    </>
  )
}

export default VehicleAppointmentsSection

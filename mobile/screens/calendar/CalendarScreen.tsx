import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import Banner from '@/components/Banner'
import Card from '@/components/Card'
import ListRow from '@/components/ListRow'
import RecordList from '@/components/RecordList'
import Screen from '@/components/Screen'
import { layout } from '@/config/theme'
import { useRefresh } from '@/hooks/useRefresh'
import { useToday } from '@/hooks/useToday'
import AppointmentRow from '@/screens/calendar/AppointmentRow'
import MonthView from '@/screens/calendar/MonthView'
import PermissionBanner from '@/screens/calendar/PermissionBanner'
import type { Appointment } from '@/services/appointmentService'
import { useVehicleAppointments } from '@/stores/appointments'
import { refreshGarage, useHasGarageLoaded } from '@/stores/garage'
import { vehicles } from '@/stores/vehicles'
import type { CalendarDate } from '@/utils/dates'
import { formatDate } from '@/utils/format'
import { getVehicleName } from '@/utils/vehicles'

const CalendarScreen = () => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const refreshState = useRefresh(refreshGarage)
  const hasLoaded = useHasGarageLoaded()
  const hasVehicle = vehicles.useRecords().length > 0
  const appointments = useVehicleAppointments()
  const today = useToday()
  const [month, setMonth] = useState(today)
  const [selectedDate, setSelectedDate] = useState<CalendarDate | null>(null)

  const selectedAppointments = appointments.filter(({ dueDate }) => dueDate === selectedDate)
  const otherAppointments = appointments.filter(({ dueDate }) => dueDate !== selectedDate)

  const getHeading = ({ done, dueDate }: Appointment): string => {
    if (dueDate === selectedDate) {
      return formatDate(dueDate, 'long')
    }
    if (done) {
      return t('calendar.sections.done')
    }
    return t(dueDate < today ? 'calendar.sections.overdue' : 'calendar.sections.upcoming')
  }

  const openForm = (): void =>
    navigation.navigate('AppointmentForm', { prefill: { dueDate: selectedDate ?? undefined } })

  const header = (
    <>
      <PermissionBanner appointments={appointments} />
      <MonthView
        month={month}
        today={today}
        selectedDate={selectedDate}
        appointments={appointments}
        onSelectDate={(date) => setSelectedDate(date === selectedDate ? null : date)}
        onChangeMonth={(nextMonth) => {
          setMonth(nextMonth)
          setSelectedDate(null)
        }}
      />
      {selectedDate !== null && selectedAppointments.length === 0 && (
        <Banner
          tone="neutral"
          icon="calendar-blank-outline"
          message={t('calendar.emptyDay', { date: formatDate(selectedDate) })}
        />
      )}
      {hasLoaded && appointments.length === 0 && (
        <Card isDivided style={styles.emptyCard}>
          <ListRow
            icon="calendar-plus"
            title={t('calendar.empty.title')}
            subtitle={t('calendar.empty.message')}
            onPress={openForm}
          />
        </Card>
      )}
    </>
  )

  return (
    <Screen
      isTab
      isScrollable={false}
      title={t('common.tabs.Calendar')}
      floatingAction={
        hasVehicle ? { label: t('calendar.addAppointment'), onPress: openForm } : undefined
      }
    >
      <RecordList
        isDivided
        items={[...selectedAppointments, ...otherAppointments]}
        header={hasVehicle && header}
        hasLoaded={hasLoaded}
        refreshState={refreshState}
        getHeading={getHeading}
        renderItem={(appointment) => (
          <AppointmentRow
            appointment={appointment}
            vehicleName={getVehicleName(appointment.vehicle)}
          />
        )}
        emptyState={
          hasVehicle
            ? undefined
            : {
                icon: 'calendar-month-outline',
                title: t('calendar.empty.title'),
                message: t('calendar.empty.withoutVehicle'),
                action: {
                  label: t('garage.empty.action'),
                  icon: 'plus',
                  onPress: () => navigation.navigate('VehicleForm'),
                },
              }
        }
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  // Lets the card scroll clear of the floating button.
  emptyCard: { marginBottom: layout.controlHeight },
})

export default CalendarScreen

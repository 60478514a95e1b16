import { useTranslation } from 'react-i18next'

import Pill from '@/components/Pill'
import { useToday } from '@/hooks/useToday'
import { DUE_SOON_DAYS, getAppointmentTone } from '@/screens/calendar/appointmentAppearance'
import type { Appointment } from '@/services/appointmentService'
import { countDaysUntil, formatDueDate } from '@/utils/appointments'

const DAYS_PER_MONTH = 365.25 / 12

interface DuePillProps {
  appointment: Appointment
  /** For places that do not show the date: names a distant date and the days overdue. */
  isDetailed?: boolean
}

const DuePill = ({ appointment, isDetailed = false }: DuePillProps) => {
  const { t } = useTranslation()
  const today = useToday()
  const dayCount = countDaysUntil(appointment.dueDate, today)

  const getLabel = (): string => {
    if (appointment.done) {
      return t('calendar.due.done')
    }
    if (dayCount < 0) {
      return isDetailed
        ? t('calendar.due.overdueDays', { count: -dayCount })
        : t('calendar.due.overdue')
    }
    if (dayCount <= 1) {
      return t(dayCount === 0 ? 'calendar.due.today' : 'calendar.due.tomorrow')
    }
    if (dayCount <= DUE_SOON_DAYS) {
      return t('calendar.due.inDays', { count: dayCount })
    }
    return isDetailed
      ? formatDueDate(appointment.dueDate, today)
      : t('calendar.due.inMonths', { count: Math.round(dayCount / DAYS_PER_MONTH) })
  }

  return <Pill label={getLabel()} tone={getAppointmentTone(appointment, today)} />
}

export default DuePill

import { setHours, subDays } from 'date-fns'

import type { ScheduledNotification } from '@/device/notifications'
import i18n from '@/lang/i18n'
import type { Appointment } from '@/services/appointmentService'
import { getAppointmentTitle } from '@/utils/appointments'
import type { VehicleAppointment } from '@/utils/appointments'
import { parseCalendarDate } from '@/utils/dates'
import { formatDate } from '@/utils/format'
import { getVehicleName } from '@/utils/vehicles'

const REMINDER_HOUR = 9
// iOS keeps only this many pending notifications per app.
const MAX_SCHEDULED_COUNT = 64

/** 09:00 in the phone's current time zone. */
export const getReminderTime = ({
  dueDate,
  remindDaysBefore,
}: Pick<Appointment, 'dueDate' | 'remindDaysBefore'>): Date =>
  setHours(subDays(parseCalendarDate(dueDate), remindDaysBefore), REMINDER_HOUR)

export const hasPendingReminder = (appointment: Appointment, now: Date): boolean =>
  appointment.isReminderEnabled && !appointment.done && getReminderTime(appointment) > now

const buildNotification = (appointment: VehicleAppointment): ScheduledNotification => {
  const vehicle = getVehicleName(appointment.vehicle)
  const count = appointment.remindDaysBefore
  const date = formatDate(appointment.dueDate)
  return {
    id: appointment.id,
    title: getAppointmentTitle(appointment),
    body:
      count === 0
        ? i18n.t('calendar.notification.dueToday', { vehicle })
        : i18n.t('calendar.notification.dueLater', { vehicle, count, date }),
    triggerTime: getReminderTime(appointment).toISOString(),
  }
}

/** The notifications that the phone should have scheduled at `now`, earliest first. */
export const planNotifications = (
  appointments: VehicleAppointment[],
  now: Date,
): ScheduledNotification[] =>
  appointments
    .filter((appointment) => hasPendingReminder(appointment, now))
    .map((appointment) => ({ appointment, time: getReminderTime(appointment).getTime() }))
    .sort((a, b) => a.time - b.time)
    .slice(0, MAX_SCHEDULED_COUNT)
    .map(({ appointment }) => buildNotification(appointment))

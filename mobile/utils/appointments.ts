import { addMonths, differenceInCalendarDays, isSameYear } from 'date-fns'

import i18n from '@/lang/i18n'
import type { Appointment, AppointmentType } from '@/services/appointmentService'
import type { Vehicle } from '@/services/vehicleService'
import { parseCalendarDate, toCalendarDate } from '@/utils/dates'
import type { CalendarDate } from '@/utils/dates'
import { formatDate } from '@/utils/format'
import { getShortTitle, splitTitle } from '@/utils/titles'

export interface VehicleAppointment extends Appointment {
  vehicle: Vehicle
}

export const SUGGESTED_INTERVAL_MONTHS: Record<AppointmentType, number | null> = {
  inspection: 24,
  insurance: 12,
  service: 12,
  other: null,
}

const UUID_NODE_LENGTH = 12

/** An appointment of type `other` is named by the first line of its note. */
export const getAppointmentTitle = ({ type, note }: Pick<Appointment, 'type' | 'note'>): string =>
  (type === 'other' && getShortTitle(note ?? '')) || i18n.t(`calendar.types.${type}`)

/** The note without a first line that the title already shows in full. */
export const getAppointmentDetails = (appointment: Pick<Appointment, 'type' | 'note'>): string => {
  const note = appointment.note ?? ''
  const { title, details } = splitTitle(note)
  return title === getAppointmentTitle(appointment) ? details : note
}

export const countDaysUntil = (date: CalendarDate, today: CalendarDate): number =>
  differenceInCalendarDays(parseCalendarDate(date), parseCalendarDate(today))

/** Omits the current year. */
export const formatDueDate = (date: CalendarDate, today: CalendarDate): string =>
  formatDate(
    date,
    isSameYear(parseCalendarDate(date), parseCalendarDate(today)) ? 'dayMonth' : 'medium',
  )

/** Open appointments first, earliest first; then the done ones, latest first. */
const compareAppointments = (a: Appointment, b: Appointment): number => {
  if (a.done !== b.done) {
    return a.done ? 1 : -1
  }
  const order = `${a.dueDate}${a.id}` < `${b.dueDate}${b.id}` ? -1 : 1
  return a.done ? -order : order
}

/** Sorts `appointments` and drops those whose vehicle is deleted. */
export const joinVehicles = (
  appointments: Appointment[],
  vehicles: Vehicle[],
): VehicleAppointment[] => {
  const vehicleById = new Map(vehicles.map((vehicle) => [vehicle.id, vehicle]))
  return appointments
    .flatMap((appointment) => {
      const vehicle = vehicleById.get(appointment.vehicleId)
      return vehicle ? [{ ...appointment, vehicle }] : []
    })
    .sort(compareAppointments)
}

/**
 * Increments the UUID's last group. Every phone derives the same ID, so the server's idempotent
 * create stores the next occurrence once. Released apps must agree on this function.
 */
export const getNextOccurrenceId = (id: string): string => {
  const node = (parseInt(id.slice(-UUID_NODE_LENGTH), 16) + 1) % 16 ** UUID_NODE_LENGTH
  return id.slice(0, -UUID_NODE_LENGTH) + node.toString(16).padStart(UUID_NODE_LENGTH, '0')
}

/** The first date in the series that is after `today`, or null if `appointment` does not repeat. */
export const buildNextOccurrence = (
  appointment: Appointment,
  today: CalendarDate,
): Appointment | null => {
  const intervalMonths = appointment.repeatIntervalMonths
  if (!intervalMonths) {
    return null
  }
  let monthCount = 0
  let dueDate: CalendarDate
  do {
    monthCount += intervalMonths
    dueDate = toCalendarDate(addMonths(parseCalendarDate(appointment.dueDate), monthCount))
  } while (dueDate <= today)
  return { ...appointment, id: getNextOccurrenceId(appointment.id), dueDate, done: false }
}

/** Mid-April or mid-October, after the German rule of thumb "von O bis O". */
export const getNextTyreChangeDate = (today: CalendarDate): CalendarDate => {
  const year = parseCalendarDate(today).getFullYear()
  return [`${year}-04-15`, `${year}-10-15`].find((date) => date > today) ?? `${year + 1}-04-15`
}

import type { IconName } from '@/components/Icon'
import type { Tone } from '@/config/theme'
import type { Appointment, AppointmentType } from '@/services/appointmentService'
import { countDaysUntil } from '@/utils/appointments'
import type { CalendarDate } from '@/utils/dates'

/** Within this many days an appointment is highlighted and its date is shown as a distance. */
export const DUE_SOON_DAYS = 30

export const ICON_BY_TYPE: Record<AppointmentType, IconName> = {
  inspection: 'shield-car',
  insurance: 'umbrella-outline',
  service: 'wrench-outline',
  other: 'calendar-text-outline',
}

// The tyre-change shortcut stores type `other` and its name in the language of that moment.
const TYRE_NOTE_PATTERN = /^.*(reifen|tyre)/i

export const getAppointmentIcon = ({ type, note }: Appointment): IconName =>
  type === 'other' && TYRE_NOTE_PATTERN.test(note ?? '') ? 'tire' : ICON_BY_TYPE[type]

export const getAppointmentTone = ({ done, dueDate }: Appointment, today: CalendarDate): Tone => {
  if (done) {
    return 'ok'
  }
  if (dueDate < today) {
    return 'defect'
  }
  return countDaysUntil(dueDate, today) <= DUE_SOON_DAYS ? 'notice' : 'neutral'
}

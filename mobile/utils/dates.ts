import { format, parseISO } from 'date-fns'

/** `YYYY-MM-DD`. It names a day, not an instant, and is never converted between time zones. */
export type CalendarDate = string

export const toCalendarDate = (date: Date): CalendarDate => format(date, 'yyyy-MM-dd')

/** Returns local midnight; `new Date(calendarDate)` would return UTC midnight. */
export const parseCalendarDate = (calendarDate: CalendarDate): Date => parseISO(calendarDate)

export const getToday = (): CalendarDate => toCalendarDate(new Date())

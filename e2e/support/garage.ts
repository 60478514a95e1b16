import type { Page } from '@playwright/test'
import { addDays, format } from 'date-fns'

import { postRecord } from './api'
import type { Phone } from './fixtures'

/** The calendar date `dayCount` days from today, in the phones' default time zone. */
export const getDateInDays = (dayCount: number) => {
  const today = new Date().toLocaleDateString('sv-SE', { timeZone: 'Europe/Berlin' })
  return format(addDays(new Date(`${today}T12:00`), dayCount), 'yyyy-MM-dd')
}

const createRecord = async ({ api }: Phone, path: string, data: object): Promise<string> =>
  (await postRecord(api, path, data)).id

/** Creates a vehicle through the API and returns its ID. The app shows it after a reload. */
export const postVehicle = (phone: Phone, overrides = {}) =>
  createRecord(phone, '/vehicles', {
    make: 'VW',
    model: 'Golf',
    plate: 'M AB 1234',
    mileageKm: 84_200,
    ...overrides,
  })

export const postAppointment = (phone: Phone, vehicleId: string, overrides = {}) =>
  createRecord(phone, '/appointments', {
    vehicleId,
    type: 'inspection',
    dueDate: getDateInDays(10),
    remindDaysBefore: 7,
    ...overrides,
  })

/** The notification stand-in's schedule, as local times of the phone: `YYYY-MM-DD HH:mm:ss`. */
export const listNotificationTimes = (page: Page): Promise<string[]> =>
  page.evaluate(() =>
    JSON.parse(localStorage.getItem('dev/scheduledNotifications') ?? '[]').map(
      ({ triggerTime }: { triggerTime: string }) => new Date(triggerTime).toLocaleString('sv-SE'),
    ),
  )

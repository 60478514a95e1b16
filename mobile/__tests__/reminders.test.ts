import { addDays } from 'date-fns'

import {
  APPOINTMENT_ID,
  createAppointment,
  createVehicle,
  mockGarageApi,
  setClock,
} from '@/__tests__/support/garage'
import { signIn } from '@/__tests__/support/session'
import { getDevice } from '@/device/registry'
import { appointments } from '@/stores/appointments'
import { refreshGarage } from '@/stores/garage'
import { reconcileReminders } from '@/stores/reminders'
import { endSession } from '@/stores/session'
import { vehicles } from '@/stores/vehicles'
import { toCalendarDate } from '@/utils/dates'

const NOW = '2027-01-10T12:00:00Z'

const createDailyAppointments = (count) =>
  Array.from({ length: count }, (_, index) =>
    createAppointment({
      id: `appointment-${index}`,
      dueDate: toCalendarDate(addDays(NOW, index + 1)),
      remindDaysBefore: 0,
    }),
  )

const launchWith = async (records) => {
  mockGarageApi([createVehicle()], records)
  await signIn()
  await refreshGarage()
  await reconcileReminders({ shouldRescheduleAll: true })
}

const listScheduled = () => [...getDevice().notifications.scheduledById.values()]
const listIds = (records) => records.map(({ id }) => id).sort()

beforeEach(() => {
  setClock(NOW)
})

test('a reminder fires at 09:00 local time, also across a daylight-saving change', async () => {
  await launchWith([createAppointment({ dueDate: '2027-04-02', remindDaysBefore: 7 })])

  expect(listScheduled()).toEqual([
    {
      id: APPOINTMENT_ID,
      title: 'Inspection (HU)',
      body: 'VW Golf: due in 7 days, on 2\u00a0Apr\u00a02027',
      triggerTime: '2027-03-26T08:00:00.000Z',
    },
  ])
})

test.each([
  ['is in the past', { dueDate: '2027-01-17' }],
  ['is switched off', { isReminderEnabled: false }],
  ['belongs to a done appointment', { done: true }],
])('a reminder that %s is not scheduled', async (_description, overrides) => {
  await launchWith([createAppointment(overrides)])

  expect(listScheduled()).toEqual([])
})

test('two launches schedule each future reminder once', async () => {
  const futureAppointments = createDailyAppointments(3)
  await launchWith([...futureAppointments, createAppointment({ dueDate: '2027-01-05' })])

  await reconcileReminders({ shouldRescheduleAll: true })

  expect(listIds(listScheduled())).toEqual(listIds(futureAppointments))
})

test('of 70 reminders the earliest 64 are scheduled', async () => {
  const records = createDailyAppointments(70)

  await launchWith([...records].reverse())

  expect(listIds(listScheduled())).toEqual(listIds(records.slice(0, 64)))
})

test('a later launch schedules the reminders beyond the limit', async () => {
  const records = createDailyAppointments(70)
  await launchWith(records)
  jest.setSystemTime(addDays(NOW, 6))

  await reconcileReminders()

  expect(listIds(listScheduled())).toEqual(listIds(records.slice(6)))
})

test('a reminder that the system delivers late is not cancelled', async () => {
  await launchWith([createAppointment({ dueDate: '2027-01-11', remindDaysBefore: 0 })])
  jest.setSystemTime(new Date('2027-01-11T09:20:00+01:00'))

  await reconcileReminders()

  expect(listIds(listScheduled())).toEqual([APPOINTMENT_ID])
})

test('a notification that was scheduled in another time zone moves to the local 09:00', async () => {
  await launchWith([createAppointment()])
  listScheduled()[0].triggerTime = '2027-03-26T16:00:00.000Z'

  await reconcileReminders()

  expect(listScheduled()).toMatchObject([{ triggerTime: '2027-03-26T08:00:00.000Z' }])
})

test('an unchanged notification is not scheduled again', async () => {
  await launchWith([createAppointment()])

  await reconcileReminders()

  expect(getDevice().notifications.scheduleNotification).toHaveBeenCalledTimes(1)
})

test('a failed reconciliation is repaired by the next', async () => {
  getDevice().notifications.scheduleNotification.mockRejectedValueOnce(new Error('Unavailable'))
  await launchWith([createAppointment()])

  await reconcileReminders()

  expect(listScheduled()).toHaveLength(1)
})

test.each([
  ['the appointment', () => appointments.deleteRecord(APPOINTMENT_ID)],
  ['its vehicle', () => vehicles.deleteRecord('vehicle-1')],
])('deleting %s cancels the notification', async (_description, deleteRecord) => {
  await launchWith([createAppointment()])

  await deleteRecord()
  await reconcileReminders()

  expect(listScheduled()).toEqual([])
})

test.each(['signOut', 'expiry'])('session end by %s cancels every notification', async (reason) => {
  await launchWith(createDailyAppointments(3))

  await endSession(reason)

  expect(listScheduled()).toEqual([])
})

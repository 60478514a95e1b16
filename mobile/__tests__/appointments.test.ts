import {
  APPOINTMENT_ID,
  createAppointment,
  createVehicle,
  mockGarageApi,
  setClock,
} from '@/__tests__/support/garage'
import { signIn } from '@/__tests__/support/session'
import { appointments, completeAppointment, reopenAppointment } from '@/stores/appointments'
import { refreshGarage } from '@/stores/garage'
import { vehicles } from '@/stores/vehicles'
import { useQueuedWrites } from '@/stores/writeQueue'
import {
  buildNextOccurrence,
  getAppointmentDetails,
  getNextOccurrenceId,
  getNextTyreChangeDate,
} from '@/utils/appointments'
import { getToday } from '@/utils/dates'

const NEXT_ID = '6f1c2a9e-3b7d-4c58-9a10-000000000100'

const loadAppointment = async (overrides) => {
  setClock('2027-01-10T12:00:00Z')
  mockGarageApi([createVehicle()], [createAppointment(overrides)])
  await signIn()
  await refreshGarage()
}

const getAppointment = () => appointments.getRecord(APPOINTMENT_ID)

const listOpenDates = () =>
  appointments
    .getRecords()
    .filter(({ done }) => !done)
    .map(({ dueDate }) => dueDate)

test('today is the local date, not the UTC date', () => {
  setClock('2027-01-10T23:30:00Z')

  expect(getToday()).toBe('2027-01-11')
})

test.each([
  ['2027-04-02', 24, '2029-04-02'],
  ['2027-08-31', 6, '2028-02-29'],
  ['2025-10-15', 6, '2027-04-15'],
])('due %s every %i months recurs on %s', (dueDate, repeatIntervalMonths, expectedDate) => {
  const appointment = createAppointment({ dueDate, repeatIntervalMonths })

  expect(buildNextOccurrence(appointment, '2027-01-10').dueDate).toBe(expectedDate)
})

test.each([
  [APPOINTMENT_ID, NEXT_ID],
  ['6f1c2a9e-3b7d-4c58-9a10-ffffffffffff', '6f1c2a9e-3b7d-4c58-9a10-000000000000'],
])('the occurrence after %s has the ID %s', (id, expectedId) => {
  expect(getNextOccurrenceId(id)).toBe(expectedId)
})

test.each([
  ['2027-01-10', '2027-04-15'],
  ['2027-04-15', '2027-10-15'],
  ['2027-11-02', '2028-04-15'],
])('on %s the next tyre change is suggested for %s', (today, expectedDate) => {
  expect(getNextTyreChangeDate(today)).toBe(expectedDate)
})

test.each([
  ['is the title', 'other', 'Car wash\nWith wax', 'With wax'],
  ['is too long for the title', 'other', 'x'.repeat(61), 'x'.repeat(61)],
  ['belongs to a named type', 'service', 'Car wash\nWith wax', 'Car wash\nWith wax'],
])('the details of a note whose first line %s', (_description, type, note, expectedDetails) => {
  expect(getAppointmentDetails({ type, note })).toBe(expectedDetails)
})

test('completing a single appointment creates no other', async () => {
  await loadAppointment({ repeatIntervalMonths: null })

  await completeAppointment(getAppointment())

  expect(listOpenDates()).toEqual([])
})

test('completing, reopening and completing again leaves one next occurrence', async () => {
  await loadAppointment({ repeatIntervalMonths: 12 })

  await completeAppointment(getAppointment())
  await reopenAppointment(getAppointment())
  await completeAppointment(getAppointment())

  expect(listOpenDates()).toEqual(['2028-04-02'])
})

test('reopening removes the untouched next occurrence', async () => {
  await loadAppointment({ repeatIntervalMonths: 12 })
  await completeAppointment(getAppointment())

  await reopenAppointment(getAppointment())

  expect(listOpenDates()).toEqual(['2027-04-02'])
})

test('an edited next occurrence survives reopening and completing again', async () => {
  await loadAppointment({ repeatIntervalMonths: 12 })
  await completeAppointment(getAppointment())
  await appointments.updateRecord(NEXT_ID, { dueDate: '2028-05-20' })

  await reopenAppointment(getAppointment())
  await completeAppointment(getAppointment())

  expect(listOpenDates()).toEqual(['2028-05-20'])
})

test('an appointment that is moved offline survives the deletion of its former vehicle', async () => {
  await loadAppointment({ note: 'Teilkasko' })
  await appointments.updateRecord(APPOINTMENT_ID, { vehicleId: 'vehicle-2' })

  await vehicles.deleteRecord('vehicle-1')

  expect(useQueuedWrites.getState().map(({ payload }) => payload)).toMatchObject([
    { operation: 'delete', record: { id: 'vehicle-1' } },
    { operation: 'create', record: { vehicleId: 'vehicle-2', note: 'Teilkasko' } },
  ])
})

test("removing a vehicle discards its appointments' queued writes", async () => {
  await loadAppointment({ repeatIntervalMonths: 12 })
  await completeAppointment(getAppointment())

  await vehicles.deleteRecord('vehicle-1')

  expect(useQueuedWrites.getState().map(({ type }) => type)).toEqual(['vehicles'])
})

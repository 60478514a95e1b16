import { createPage, mockApi } from '@/__tests__/support/mockApi'

export const APPOINTMENT_ID = '6f1c2a9e-3b7d-4c58-9a10-0000000000ff'

export const createVehicle = (overrides = {}) => ({
  id: 'vehicle-1',
  make: 'VW',
  model: 'Golf',
  nickname: null,
  color: null,
  plate: 'M AB 1234',
  vin: 'WVWZZZ1KZAW123456',
  hsn: '0603',
  tsn: 'BJM',
  firstRegistration: null,
  mileageKm: 84_200,
  createdAt: '2027-01-01T10:00:00Z',
  updatedAt: '2027-01-01T10:00:00Z',
  ...overrides,
})

export const createAppointment = (overrides = {}) => ({
  id: APPOINTMENT_ID,
  vehicleId: 'vehicle-1',
  type: 'inspection',
  dueDate: '2027-04-02',
  remindDaysBefore: 7,
  isReminderEnabled: true,
  repeatIntervalMonths: null,
  note: null,
  done: false,
  ...overrides,
})

/** Serves the two lists. Writes fail like a lost connection unless `routes` answers them. */
export const mockGarageApi = (vehicles, appointments = [], routes = {}) =>
  mockApi({
    'GET /vehicles': createPage(vehicles),
    'GET /appointments': createPage(appointments),
    ...routes,
  })

/** Starts the clock at `timestamp`; timers keep running. */
export const setClock = (timestamp) =>
  jest.useFakeTimers({
    now: new Date(timestamp),
    advanceTimers: true,
  })

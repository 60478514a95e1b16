import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native'
import * as Linking from 'expo-linking'

import {
  APPOINTMENT_ID,
  createAppointment,
  createVehicle,
  mockGarageApi,
  setClock,
} from '@/__tests__/support/garage'
import { createErrorReply, createPage, mockApi } from '@/__tests__/support/mockApi'
import { openScreen, renderApp } from '@/__tests__/support/renderApp'
import { signIn } from '@/__tests__/support/session'
import { getDevice } from '@/device/registry'
import { appointments } from '@/stores/appointments'
import { refreshGarage } from '@/stores/garage'
import { vehicles } from '@/stores/vehicles'

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}))

const openApp = async (vehicleRecords, appointmentRecords = [], routes = {}) => {
  const requests = mockGarageApi(vehicleRecords, appointmentRecords, routes)
  await signIn()
  await refreshGarage()
  await renderApp()
  return requests
}

const openCalendar = () => openScreen('Tabs', { screen: 'Calendar' })

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }))

const fillField = (label, text) => userEvent.paste(screen.getByLabelText(label), text)

const pickDueDate = async (date) => {
  await pressButton(/^Due on/)
  await fireEvent.changeText(screen.getByLabelText('Date picker'), date)
}

const fillNewVehicle = async () => {
  await pressButton('Add vehicle')
  await fillField('Make', 'Opel')
  await fillField('Model', 'Corsa')
  await fillField('Mileage', '80 000 km')
}

const listTriggerTimes = () =>
  [...getDevice().notifications.scheduledById.values()].map(({ triggerTime }) => triggerTime)

beforeEach(() => {
  setClock('2027-01-10T12:00:00Z')
})

describe('garage', () => {
  test('a card shows the nickname and the earliest open appointment', async () => {
    await openApp(
      [createVehicle({ nickname: 'Familiengolf' })],
      [
        createAppointment({ id: 'a', type: 'service', dueDate: '2027-01-02', done: true }),
        createAppointment({ id: 'b', type: 'inspection', dueDate: '2027-03-01' }),
        createAppointment({ id: 'c', type: 'insurance', dueDate: '2027-01-22' }),
      ],
    )

    const card = await screen.findByRole('button', { name: /Familiengolf/ })

    expect(card).toHaveTextContent(/Insurancein 12 days$/)
  })

  test('a garage that was never loaded offers a retry when offline', async () => {
    mockApi({})
    await signIn()

    await renderApp()

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen()
  })

  test("a refused vehicle stays visible with the server's message", async () => {
    await openApp([], [], { 'POST /vehicles': createErrorReply(422, 'Unknown make.') })
    await fillNewVehicle()

    await pressButton('Save')
    await pressButton('Later')

    expect(await screen.findByRole('button', { name: /Opel Corsa/ })).toHaveTextContent(
      /Not saved: Unknown make/,
    )
  })

  test('a card shows the higher mileage of a service entry', async () => {
    const entries = createPage([
      { id: 'entry-1', vehicleId: 'vehicle-1', date: '2027-01-04', mileageKm: 90_000 },
    ])

    await openApp([createVehicle()], [], { 'GET /service-entries': entries })

    expect(await screen.findByText(/90,000\skm/)).toBeOnTheScreen()
  })

  test('the detail shows the registration data', async () => {
    await openApp([createVehicle()])

    await pressButton(/VW Golf/)

    expect(await screen.findByText('WVWZZZ1KZAW123456')).toBeOnTheScreen()
  })
})

describe('vehicle form', () => {
  test('an invalid VIN shows an error and saves nothing', async () => {
    await openApp([])
    await fillNewVehicle()
    await fillField('VIN', 'ABC')

    await pressButton('Save')

    expect(await screen.findByRole('alert')).toHaveTextContent(/17 characters/)
    expect(vehicles.getRecords()).toEqual([])
  })

  test('tapping Save twice creates one vehicle', async () => {
    await openApp([])
    await fillNewVehicle()
    const diskWrite = Promise.withResolvers()
    AsyncStorage.multiSet.mockReturnValueOnce(diskWrite.promise)

    await pressButton('Save')
    await pressButton('Save')
    await act(() => diskWrite.resolve())

    await screen.findByText('When is the next inspection?')
    expect(vehicles.getRecords()).toHaveLength(1)
  })

  test('the first vehicle leads to its inspection date', async () => {
    await openApp([])
    await fillNewVehicle()
    await pressButton('Save')

    await pressButton('Add inspection date')

    expect(await screen.findByRole('button', { name: 'Vehicle: Opel Corsa' })).toBeOnTheScreen()
  })

  test('a new vehicle starts from the prefill values', async () => {
    await openApp([])

    await openScreen('VehicleForm', { prefill: { make: 'Škoda' } })

    expect(screen.getByLabelText('Make')).toHaveDisplayValue('Škoda')
  })

  test('an edit sends only the changed fields', async () => {
    const requests = await openApp([createVehicle()])
    await openScreen('VehicleForm', { vehicleId: 'vehicle-1' })
    await userEvent.press(screen.getByRole('radio', { name: 'Red' }))

    await pressButton('Save')

    await screen.findByText('Vehicle saved')
    const update = requests.find(({ route }) => route === 'PATCH /vehicles/vehicle-1')
    expect(update.body).toEqual({ color: 'red' })
  })

  test('deleting names what goes with the vehicle', async () => {
    await openApp([createVehicle()], [createAppointment()])
    await openScreen('VehicleForm', { vehicleId: 'vehicle-1' })

    await pressButton('Delete vehicle')

    expect(await screen.findByText(/1 appointment and its reminder/)).toBeOnTheScreen()
  })

  test('a confirmed delete returns to the garage without the vehicle', async () => {
    await openApp([createVehicle()])
    await openScreen('VehicleForm', { vehicleId: 'vehicle-1' })
    await pressButton('Delete vehicle')

    await pressButton('Delete')

    expect(await screen.findByText('Add your first vehicle')).toBeOnTheScreen()
  })
})

describe('calendar', () => {
  const RECORDS = [
    createAppointment({ id: 'a', type: 'inspection', dueDate: '2027-01-22' }),
    createAppointment({ id: 'b', type: 'insurance', dueDate: '2027-01-07' }),
  ]
  const getFirstRow = async () => (await screen.findAllByRole('button', { name: /VW Golf/ }))[0]

  test('overdue appointments come first', async () => {
    await openApp([createVehicle()], RECORDS)

    await openCalendar()

    expect(await getFirstRow()).toHaveTextContent(/Insurance.*overdue/)
  })

  test('selecting a day lists its appointments first', async () => {
    await openApp([createVehicle()], RECORDS)
    await openCalendar()

    await userEvent.press(screen.getByRole('checkbox', { name: /22 January 2027 · 1 appointment/ }))

    expect(
      await screen.findByRole('heading', { name: 'Friday, 22 January 2027' }),
    ).toBeOnTheScreen()
  })

  test('a denied permission shows a banner that opens the settings', async () => {
    getDevice().notifications.permission = 'denied'
    await openApp([createVehicle()])
    await openCalendar()

    await pressButton(/Notifications are turned off/)

    expect(Linking.openSettings).toHaveBeenCalled()
  })
})

describe('appointment form', () => {
  const openNewAppointment = async () => {
    getDevice().notifications.permission = 'undetermined'
    await openApp([createVehicle()])
    await openScreen('AppointmentForm')
  }

  test('saving the first reminder asks for permission and schedules it', async () => {
    await openNewAppointment()
    await pickDueDate('2027-01-20')

    await pressButton('Save')

    await waitFor(() => expect(listTriggerTimes()).toEqual(['2027-01-13T08:00:00.000Z']))
  })

  test('saving without a reminder asks for no permission', async () => {
    await openNewAppointment()
    await pickDueDate('2027-01-20')
    await userEvent.press(screen.getByRole('radio', { name: 'None' }))

    await pressButton('Save')

    await screen.findByText('Appointment saved')
    expect(getDevice().notifications.requestPermission).not.toHaveBeenCalled()
  })

  test('a missing date shows an error', async () => {
    await openNewAppointment()

    await pressButton('Save')

    expect(await screen.findByRole('alert')).toHaveTextContent('This is required.')
  })

  test('the suggested interval follows the type', async () => {
    await openNewAppointment()

    await userEvent.press(screen.getByRole('radio', { name: 'Insurance' }))

    expect(screen.getByRole('radio', { name: '12 months' })).toBeChecked()
  })

  test('the tyre-change shortcut fills the form', async () => {
    await openNewAppointment()

    await pressButton('Template: tyre change')
    await pressButton('Save')

    await screen.findByText('Appointment saved')
    expect(appointments.getRecords()).toMatchObject([
      { type: 'other', note: 'Tyre change', dueDate: '2027-04-15', repeatIntervalMonths: 6 },
    ])
  })

  test('editing the date reschedules the notification', async () => {
    await openApp([createVehicle()], [createAppointment()])
    await openScreen('AppointmentForm', { appointmentId: APPOINTMENT_ID })
    await pickDueDate('2027-05-10')

    await pressButton('Save')

    await waitFor(() => expect(listTriggerTimes()).toEqual(['2027-05-03T07:00:00.000Z']))
  })
})

describe('appointment detail', () => {
  test('a tapped notification opens its appointment', async () => {
    await openApp([createVehicle()], [createAppointment()])

    await act(() => getDevice().notifications.tapNotification(APPOINTMENT_ID))

    expect(await screen.findByText('Friday, 2 April 2027')).toBeOnTheScreen()
  })

  test('a notification that launched the app opens its appointment', async () => {
    getDevice().notifications.launchTapId = APPOINTMENT_ID

    await openApp([createVehicle()], [createAppointment()])

    expect(await screen.findByText('Friday, 2 April 2027')).toBeOnTheScreen()
  })

  test('a notification of a deleted appointment says so', async () => {
    await openApp([createVehicle()])

    await act(() => getDevice().notifications.tapNotification(APPOINTMENT_ID))

    expect(await screen.findByText('Appointment not found')).toBeOnTheScreen()
  })

  test('marking a repeating appointment done names the next date', async () => {
    await openApp([createVehicle()], [createAppointment({ repeatIntervalMonths: 24 })])
    await openScreen('AppointmentDetail', { appointmentId: APPOINTMENT_ID })

    await pressButton('Mark as done')

    expect(await screen.findByText('Done. Next appointment: 2 Apr 2029')).toBeOnTheScreen()
  })

  test('a confirmed delete cancels the notification', async () => {
    await openApp([createVehicle()], [createAppointment()])
    await waitFor(() => expect(listTriggerTimes()).toHaveLength(1))
    await openScreen('AppointmentDetail', { appointmentId: APPOINTMENT_ID })
    await pressButton('Delete appointment')

    await pressButton('Delete')

    await waitFor(() => expect(listTriggerTimes()).toEqual([]))
  })
})

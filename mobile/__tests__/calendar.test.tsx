import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native'
import * as Linking from 'expo-linking'

import { pressButton, selectChoice } from '@/__tests__/support/actions'
import {
  APPOINTMENT_ID,
  createAppointment,
  createVehicle,
  setClock,
} from '@/__tests__/support/garage'
import { openGarage } from '@/__tests__/support/openGarage'
import { openScreen } from '@/__tests__/support/renderApp'
import { getDevice } from '@/device/registry'
import { appointments } from '@/stores/appointments'

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}))

const openCalendar = () => openScreen('Tabs', { screen: 'Calendar' })

const pickDueDate = async (date) => {
  await pressButton(/^Due on/)
  await fireEvent.changeText(screen.getByLabelText('Date picker'), date)
}

const listTriggerTimes = () =>
  [...getDevice().notifications.scheduledById.values()].map(({ triggerTime }) => triggerTime)

beforeEach(() => {
  setClock('2027-01-10T12:00:00Z')
})

describe('calendar', () => {
  const RECORDS = [
    createAppointment({ id: 'a', type: 'inspection', dueDate: '2027-01-22' }),
    createAppointment({ id: 'b', type: 'insurance', dueDate: '2027-01-07' }),
  ]
  const getFirstRow = async () => (await screen.findAllByRole('button', { name: /VW Golf/ }))[0]

  test('overdue appointments come first', async () => {
    await openGarage([createVehicle()], RECORDS)

    await openCalendar()

    expect(await getFirstRow()).toHaveTextContent(/Insurance.*overdue/)
  })

  test('selecting a day lists its appointments first', async () => {
    await openGarage([createVehicle()], RECORDS)
    await openCalendar()

    await userEvent.press(screen.getByRole('checkbox', { name: /22 January 2027 · 1 appointment/ }))

    expect(
      await screen.findByRole('heading', { name: 'Friday, 22 January 2027' }),
    ).toBeOnTheScreen()
  })

  test('the next month replaces the current one', async () => {
    await openGarage([createVehicle()], RECORDS)
    await openCalendar()

    await pressButton('Next month')

    expect(screen.getByRole('heading', { name: 'February 2027' })).toBeOnTheScreen()
  })

  test('a new appointment starts on the selected day', async () => {
    await openGarage([createVehicle()], RECORDS)
    await openCalendar()
    await userEvent.press(screen.getByRole('checkbox', { name: /15 January 2027/ }))

    await pressButton('Appointment')

    expect(await screen.findByRole('button', { name: 'Due on: 15 Jan 2027' })).toBeOnTheScreen()
  })

  test('a denied permission shows a banner that opens the settings', async () => {
    getDevice().notifications.permission = 'denied'
    await openGarage([createVehicle()])
    await openCalendar()

    await pressButton(/Notifications are turned off/)

    expect(Linking.openSettings).toHaveBeenCalled()
  })
})

describe('appointment form', () => {
  const openNewAppointment = async () => {
    getDevice().notifications.permission = 'undetermined'
    await openGarage([createVehicle()])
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
    await selectChoice('None')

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

    await selectChoice('Insurance')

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
    await openGarage([createVehicle()], [createAppointment()])
    await openScreen('AppointmentForm', { appointmentId: APPOINTMENT_ID })
    await pickDueDate('2027-05-10')

    await pressButton('Save')

    await waitFor(() => expect(listTriggerTimes()).toEqual(['2027-05-03T07:00:00.000Z']))
  })
})

describe('appointment detail', () => {
  test('a tapped notification opens its appointment', async () => {
    await openGarage([createVehicle()], [createAppointment()])

    await act(() => getDevice().notifications.tapNotification(APPOINTMENT_ID))

    expect(await screen.findByText('Friday, 2 April 2027')).toBeOnTheScreen()
  })

  test('a notification that launched the app opens its appointment', async () => {
    getDevice().notifications.launchTapId = APPOINTMENT_ID

    await openGarage([createVehicle()], [createAppointment()])

    expect(await screen.findByText('Friday, 2 April 2027')).toBeOnTheScreen()
  })

  test('a notification of a deleted appointment says so', async () => {
    await openGarage([createVehicle()])

    await act(() => getDevice().notifications.tapNotification(APPOINTMENT_ID))

    expect(await screen.findByText('Appointment not found')).toBeOnTheScreen()
  })

  test('marking a repeating appointment done names the next date', async () => {
    await openGarage([createVehicle()], [createAppointment({ repeatIntervalMonths: 24 })])
    await openScreen('AppointmentDetail', { appointmentId: APPOINTMENT_ID })

    await pressButton('Mark as done')

    expect(await screen.findByText('Done. Next appointment: 2 Apr 2029')).toBeOnTheScreen()
  })

  test('a confirmed delete cancels the notification', async () => {
    await openGarage([createVehicle()], [createAppointment()])
    await waitFor(() => expect(listTriggerTimes()).toHaveLength(1))
    await openScreen('AppointmentDetail', { appointmentId: APPOINTMENT_ID })
    await pressButton('Delete appointment')

    await pressButton('Delete')

    await waitFor(() => expect(listTriggerTimes()).toEqual([]))
  })
})

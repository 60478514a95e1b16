import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, screen, userEvent } from '@testing-library/react-native'

import { pressButton, selectChoice } from '@/__tests__/support/actions'
import { createAppointment, createVehicle, setClock } from '@/__tests__/support/garage'
import { createErrorReply, createPage, mockApi } from '@/__tests__/support/mockApi'
import { openGarage } from '@/__tests__/support/openGarage'
import { openScreen, renderApp } from '@/__tests__/support/renderApp'
import { createEntry } from '@/__tests__/support/serviceBook'
import { signIn } from '@/__tests__/support/session'
import { vehicles } from '@/stores/vehicles'

const HIGHER_MILEAGE_ROUTES = {
  'GET /service-entries': createPage([createEntry({ mileageKm: 90_000 })]),
}

const fillField = (label, text) => userEvent.paste(screen.getByLabelText(label), text)

const fillNewVehicle = async () => {
  await pressButton('Add vehicle')
  await fillField('Make', 'Opel')
  await fillField('Model', 'Corsa')
  await fillField('Mileage', '80 000 km')
}

beforeEach(() => {
  setClock('2027-01-10T12:00:00Z')
})

describe('garage', () => {
  test('a card shows the nickname and the earliest open appointment', async () => {
    await openGarage(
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
    await openGarage([], [], { 'POST /vehicles': createErrorReply(422, 'Unknown make.') })
    await fillNewVehicle()

    await pressButton('Save')
    await pressButton('Later')

    expect(await screen.findByRole('button', { name: /Opel Corsa/ })).toHaveTextContent(
      /Not saved: Unknown make/,
    )
  })

  test('a card shows the higher mileage of a service entry', async () => {
    await openGarage([createVehicle()], [], HIGHER_MILEAGE_ROUTES)

    expect(await screen.findByText(/90,000\skm/)).toBeOnTheScreen()
  })
})

describe('vehicle detail', () => {
  test('shows the registration data', async () => {
    await openGarage([createVehicle()])

    await pressButton(/VW Golf/)

    expect(await screen.findByText('WVWZZZ1KZAW123456')).toBeOnTheScreen()
  })

  test('names the missing registration data', async () => {
    await openGarage([createVehicle({ hsn: null })])

    await pressButton(/VW Golf/)

    expect(await screen.findByRole('button', { name: /Add missing details/ })).toHaveTextContent(
      /HSN, First registration/,
    )
  })

  test('starts an appointment for its vehicle', async () => {
    await openGarage([createVehicle(), createVehicle({ id: 'vehicle-2', model: 'Polo' })])
    await pressButton(/VW Polo/)

    await pressButton(/Add appointment/)

    expect(await screen.findByRole('button', { name: 'Vehicle: VW Polo' })).toBeOnTheScreen()
  })
})

describe('vehicle form', () => {
  test('an invalid VIN shows an error and saves nothing', async () => {
    await openGarage([])
    await fillNewVehicle()
    await fillField('VIN', 'ABC')

    await pressButton('Save')

    expect(await screen.findByRole('alert')).toHaveTextContent(/17 characters/)
    expect(vehicles.getRecords()).toEqual([])
  })

  test('tapping Save twice creates one vehicle', async () => {
    await openGarage([])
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
    await openGarage([])
    await fillNewVehicle()
    await pressButton('Save')

    await pressButton('Add inspection date')

    expect(await screen.findByRole('button', { name: 'Vehicle: Opel Corsa' })).toBeOnTheScreen()
  })

  test('a new vehicle starts from the prefill values', async () => {
    await openGarage([])

    await openScreen('VehicleForm', { prefill: { make: 'Škoda' } })

    expect(screen.getByLabelText('Make')).toHaveDisplayValue('Škoda')
  })

  test('an edit sends only the changed fields', async () => {
    const requests = await openGarage([createVehicle()])
    await openScreen('VehicleForm', { vehicleId: 'vehicle-1' })
    await selectChoice('Red')

    await pressButton('Save')

    await screen.findByText('Vehicle saved')
    const update = requests.find(({ route }) => route === 'PATCH /vehicles/vehicle-1')
    expect(update.body).toEqual({ color: 'red' })
  })

  test('the mileage field names a higher reading in the service book', async () => {
    await openGarage([createVehicle()], [], HIGHER_MILEAGE_ROUTES)

    await openScreen('VehicleForm', { vehicleId: 'vehicle-1' })

    expect(await screen.findByText(/The service book has 90,000\skm/)).toBeOnTheScreen()
  })

  test('deleting names what goes with the vehicle', async () => {
    await openGarage([createVehicle()], [createAppointment()])
    await openScreen('VehicleForm', { vehicleId: 'vehicle-1' })

    await pressButton('Delete vehicle')

    expect(await screen.findByText(/1 appointment and its reminder/)).toBeOnTheScreen()
  })

  test('a confirmed delete returns to the garage without the vehicle', async () => {
    await openGarage([createVehicle()])
    await openScreen('VehicleForm', { vehicleId: 'vehicle-1' })
    await pressButton('Delete vehicle')

    await pressButton('Delete')

    expect(await screen.findByText('Add your first vehicle')).toBeOnTheScreen()
  })
})

import { screen, userEvent, waitFor } from '@testing-library/react-native'

import { pressButton } from '@/__tests__/support/actions'
import {
  CONTRACT_ID,
  CONTRACT_ROUTE,
  createContract,
  createStoredField,
} from '@/__tests__/support/contracts'
import { createVehicle } from '@/__tests__/support/garage'
import { createPage } from '@/__tests__/support/mockApi'
import { openSigningScreen } from '@/__tests__/support/signing'
import { navigationRef } from '@/navigation/stack'
import { listAppointments } from '@/stores/appointments'
import { vehicles } from '@/stores/vehicles'

const STEPS_ROUTE = `PUT /contracts/${CONTRACT_ID}/next-steps`
const GARAGE_ROUTES = {
  'GET /vehicles': createPage([createVehicle()]),
  'GET /appointments': createPage([]),
}
const SIGNED_VERSION = {
  id: 'version-1',
  stage: 'purchase',
  version: 1,
  contentHash: 'a'.repeat(64),
  signedAt: '2027-01-09T10:00:00Z',
}
const COMPLETED = {
  status: 'completed',
  activeStage: null,
  lockedStages: ['purchase'],
  signedVersions: [SIGNED_VERSION],
  soldVehicle: { vin: 'WVWZZZ1KZAW123456', inspectionDueDate: '2099-03-31' },
  nextSteps: [
    { key: 'notifyInsurer', isDone: false },
    { key: 'transferServiceHistory', isDone: false },
    { key: 'disableReminders', isDone: false },
  ],
}
const LATER_HANDOVER = {
  fields: { 'agreements.handoverTiming': createStoredField('later') },
  priceCents: 1_250_000,
  depositCents: 50_000,
  balanceCents: 1_200_000,
}

const openSummary = (overrides, routes) =>
  openSigningScreen('ContractSummary', { ...COMPLETED, ...overrides }, routes)

describe('an outstanding handover', () => {
  test('shows the balance', async () => {
    await openSummary({ ...LATER_HANDOVER, activeStage: 'handover' })

    expect(await screen.findByText('€12,000.00')).toBeOnTheScreen()
  })

  test("can only be printed after the other party's account deletion", async () => {
    await openSummary({ ...LATER_HANDOVER, hasDeletedParty: true })

    expect(await screen.findByRole('button', { name: 'Print the protocol' })).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Record the handover' })).toBeNull()
  })
})

describe('next steps', () => {
  test('omit the garage for a car that is in no garage', async () => {
    await openSummary()

    await screen.findByText('Notify your insurer')

    expect(screen.queryByText('Turn off reminders')).toBeNull()
  })

  test('omit the service history during an amendment', async () => {
    await openSummary({ status: 'signing', isAmending: true }, GARAGE_ROUTES)

    await screen.findByText('Turn off reminders')

    expect(screen.queryByText('Send the service history')).toBeNull()
  })

  test.each([
    ['through the contract to a buyer with an account', {}, CONTRACT_ID],
    ['by code after a contract on one phone', { hasGuest: false }, undefined],
    ["by code after the buyer's account deletion", { hasDeletedParty: true }, undefined],
  ])('send the history %s', async (_description, overrides, contractId) => {
    await openSummary(overrides, GARAGE_ROUTES)

    await pressButton(/^Send the service history/)

    expect(navigationRef.getCurrentRoute().params).toEqual({ vehicleId: 'vehicle-1', contractId })
  })

  test('can be ticked by hand', async () => {
    const updateStep = jest.fn(() => createContract(COMPLETED))
    await openSummary({}, { [`${STEPS_ROUTE}/notifyInsurer`]: updateStep })

    await userEvent.press(await screen.findByRole('checkbox', { name: /Notify your insurer/ }))

    await waitFor(() => expect(updateStep).toHaveBeenCalledWith({ isDone: true }))
  })

  test('add a reminder to a car in the garage without fetching vehicles or transfers', async () => {
    const buyerState = { ownRole: 'buyer', nextSteps: [{ key: 'remindInspection', isDone: false }] }
    const { requests } = await openSummary(buyerState, {
      ...GARAGE_ROUTES,
      [`${STEPS_ROUTE}/remindInspection`]: createContract({ ...COMPLETED, ...buyerState }),
    })
    await waitFor(() => expect(vehicles.getRecord('vehicle-1')).toBeDefined())
    requests.length = 0

    await pressButton(/^Remind me of the next inspection/)
    await screen.findByText('The date is in your calendar.')

    expect(listAppointments('vehicle-1')).toMatchObject([{ dueDate: '2099-03-31' }])
    expect(requests.filter(({ route }) => /^GET \/(vehicles|transfers)/.test(route))).toEqual([])
  })
})

test('the signing record lists each version with its hash', async () => {
  await openSigningScreen('SigningRecord', COMPLETED, {
    [`${CONTRACT_ROUTE}/record`]: { entries: [], signedVersions: [SIGNED_VERSION] },
  })

  expect(
    await screen.findByRole('button', { name: /version 1.*aaaaaaaa aaaaaaaa/ }),
  ).toBeOnTheScreen()
})

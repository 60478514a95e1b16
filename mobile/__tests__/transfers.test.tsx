import { act, screen, waitFor } from '@testing-library/react-native'

import { pressButton, selectChoice } from '@/__tests__/support/actions'
import { createErrorReply, createPage } from '@/__tests__/support/mockApi'
import { openServiceScreen } from '@/__tests__/support/openServiceScreen'
import { createEntry, GOLF } from '@/__tests__/support/serviceBook'
import { serviceEntries } from '@/stores/serviceEntries'
import { refreshTransfers } from '@/stores/transfers'

const SUMMARY = {
  vehicle: GOLF,
  includeCostsAndReceipts: true,
  entryCount: 2,
  receiptCount: 0,
  photoCount: 0,
}

const TRANSFER = {
  id: 'transfer-1',
  transferCode: 'ABCD2345',
  direction: 'outgoing',
  status: 'open',
  isAddressed: false,
  expiresAt: '2099-01-01T10:00:00Z',
  vehicleId: GOLF.id,
  contractId: null,
  summary: SUMMARY,
}

describe('sending a history', () => {
  const routes = { 'POST /transfers': TRANSFER }

  test('requires the choice about costs and receipts', async () => {
    const listBodies = await openServiceScreen('SendHistory', { vehicleId: GOLF.id }, { routes })

    await pressButton('Create code')

    expect(await screen.findByRole('alert')).toHaveTextContent(/Decide whether costs/)
    expect(listBodies('POST /transfers')).toEqual([])
  })

  test('shows the created code', async () => {
    await openServiceScreen('SendHistory', { vehicleId: GOLF.id }, { routes })
    await selectChoice('Include')

    await pressButton('Create code')

    expect(await screen.findByText('ABCD 2345')).toBeOnTheScreen()
  })

  test("asks for the vehicle after a buyer's link and sends to that code", async () => {
    const listBodies = await openServiceScreen(
      'SendHistory',
      { transferCode: 'WXYZ6789' },
      { routes },
    )
    await pressButton(/VW Golf/)
    await selectChoice('Leave out')

    await pressButton('Send to buyer')

    expect(listBodies('POST /transfers')).toEqual([
      { vehicleId: GOLF.id, includeCostsAndReceipts: false, transferCode: 'WXYZ6789' },
    ])
  })

  test("is blocked while the vehicle's changes are queued", async () => {
    await openServiceScreen('SendHistory', { vehicleId: GOLF.id }, { routes })

    await act(() => serviceEntries.createRecord(createEntry()))

    expect(screen.getByRole('button', { name: 'Create code' })).toBeDisabled()
  })

  test('needs no code for the buyer of a contract', async () => {
    const params = { vehicleId: GOLF.id, contractId: 'contract-1' }
    const listBodies = await openServiceScreen('SendHistory', params, { routes })
    await selectChoice('Include')

    await pressButton('Send to buyer')

    expect(listBodies('POST /transfers')).toEqual([{ ...params, includeCostsAndReceipts: true }])
  })
})

test('the garage lists an open transfer whose vehicle was deleted', async () => {
  const routes = { 'GET /transfers': createPage([{ ...TRANSFER, vehicleId: null }]) }
  await openServiceScreen('Tabs', undefined, { routes })

  await pressButton(/ABCD 2345/)

  expect(await screen.findByRole('button', { name: 'Revoke transfer' })).toBeOnTheScreen()
})

describe('receiving a history', () => {
  const params = { transferCode: TRANSFER.transferCode }
  const preview = { summary: SUMMARY, matchingVehicleId: GOLF.id, receivedVehicleId: null }

  test.each([
    ['Merge', GOLF.id],
    ['Keep separate', undefined],
  ])('follows the choice "%s" for a known VIN', async (choice, mergeVehicleId) => {
    const routes = { 'POST /transfers/preview': preview }
    const listBodies = await openServiceScreen('RedeemTransfer', params, { routes })
    await screen.findByText(/already in your garage/)
    await selectChoice(choice)

    await pressButton('Add to garage')

    expect(listBodies('POST /transfers/redeem')).toEqual([{ ...params, mergeVehicleId }])
  })

  test("shows the server's message for an expired code", async () => {
    const routes = { 'POST /transfers/preview': createErrorReply(409, 'This code has expired.') }

    await openServiceScreen('RedeemTransfer', params, { routes })

    expect(await screen.findByRole('alert')).toHaveTextContent('This code has expired.')
  })

  test('the garage leads to a history that is addressed to the user', async () => {
    const routes = {
      'GET /transfers': createPage([{ ...TRANSFER, direction: 'incoming', isAddressed: true }]),
      'POST /transfers/preview': preview,
    }
    await openServiceScreen('Tabs', undefined, { routes })

    await pressButton(/A service history is waiting/)

    expect(await screen.findByRole('button', { name: 'Add to garage' })).toBeOnTheScreen()
  })
})

describe("the buyer's own code", () => {
  const request = { ...TRANSFER, direction: 'incoming', status: 'requested', summary: null }

  test('is shown to be scanned or read out', async () => {
    const routes = { 'POST /transfers/requests': request }

    await openServiceScreen('RequestHistory', undefined, { routes })

    expect(await screen.findByText('ABCD 2345')).toBeOnTheScreen()
  })

  test('needs a connection', async () => {
    await openServiceScreen('RequestHistory', undefined)

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen()
  })

  test('can be renewed after it has ended', async () => {
    const routes = { 'POST /transfers/requests': request, 'GET /transfers': createPage([]) }
    await openServiceScreen('RequestHistory', undefined, { routes })
    await screen.findByText('ABCD 2345')
    await act(refreshTransfers)

    await pressButton('Create a new code')

    expect(await screen.findByText('ABCD 2345')).toBeOnTheScreen()
  })
})

describe('a sent transfer', () => {
  const openTransfer = (overrides = {}) => {
    const routes = {
      'GET /transfers': createPage([{ ...TRANSFER, ...overrides }]),
      'DELETE /transfers/transfer-1': null,
    }
    return openServiceScreen('SentTransfer', { transferId: TRANSFER.id }, { routes })
  }

  test.each([
    ['redeemed', 'The buyer has received it'],
    ['expired', 'Transfer ended'],
  ])('says that it is %s', async (status, expectedTitle) => {
    await openTransfer({ status })

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen()
  })

  test('is revoked after a confirmation', async () => {
    const listBodies = await openTransfer()
    await pressButton('Revoke transfer')

    await pressButton('Revoke')

    await waitFor(() => expect(listBodies('DELETE /transfers/transfer-1')).toHaveLength(1))
  })
})

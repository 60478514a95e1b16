import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native'

import { pressButton, selectChoice } from '@/__tests__/support/actions'
import { createErrorReply, createPage, mockApi } from '@/__tests__/support/mockApi'
import { openScreen, renderApp } from '@/__tests__/support/renderApp'
import { createEntry, GOLF, SUMMARY, TRANSFER } from '@/__tests__/support/serviceBook'
import { signIn } from '@/__tests__/support/session'
import { getDevice } from '@/device/registry'
import { refreshServiceBook } from '@/stores/serviceEntries'
import { useQueuedWrites } from '@/stores/writeQueue'

const EARLIER = createEntry({ id: 'e1', date: '2025-03-01', mileageKm: 60_000, workshop: 'Huber' })
const LATER = createEntry({ id: 'e2', description: 'Brakes', costCents: 123_450 })

const openApp = async (name, params, { routes = {}, isPremium = true } = {}) => {
  const requests = mockApi({
    'GET /vehicles': createPage([GOLF]),
    'GET /service-entries': createPage([EARLIER, LATER]),
    ...routes,
  })
  await signIn({ isPremium })
  await refreshServiceBook()
  await renderApp()
  await openScreen(name, params)
  return (route) => requests.filter((request) => request.route === route).map(({ body }) => body)
}

const fillEntry = async (date, mileage) => {
  await pressButton(/^Date/)
  await fireEvent.changeText(screen.getByLabelText('Date picker'), date)
  await userEvent.paste(screen.getByLabelText('Mileage'), mileage)
  await userEvent.paste(screen.getByLabelText('Work done'), 'Tyres')
}

describe('service book', () => {
  const params = { vehicleId: GOLF.id }

  test('shows the total cost and the mileage of the highest entry', async () => {
    await openApp('ServiceBook', params)

    expect(screen.getByText('€1,563.50')).toBeOnTheScreen()
    expect(screen.getByText('80,000')).toBeOnTheScreen()
  })

  test('offers the paywall to a lapsed user who adds an entry', async () => {
    await openApp('ServiceBook', params, { isPremium: false })

    await pressButton('Entry')

    expect(await screen.findByRole('button', { name: /Restore/ })).toBeOnTheScreen()
  })

  test('deletes an entry after a confirmation that names it', async () => {
    const routes = { 'DELETE /service-entries/e2': null }
    const listBodies = await openApp('ServiceEntry', { entryId: LATER.id }, { routes })

    await pressButton('Delete entry')
    await screen.findByText(/“Brakes” of 1 Mar 2026 will be deleted/)
    await pressButton('Delete')

    await waitFor(() => expect(listBodies('DELETE /service-entries/e2')).toHaveLength(1))
  })

  test('exports in German while the app is in English', async () => {
    await openApp('ExportHistory', params)

    await pressButton('Create PDF')

    await screen.findByRole('button', { name: 'Share' })
    expect(getDevice().pdfPrinter.printHtml.mock.lastCall[0]).toMatch(/01\.03\.2026[^]*1\.234,50/)
  })
})

describe('entry form', () => {
  const params = { vehicleId: GOLF.id }

  test('saves a mileage between its neighbours without a warning', async () => {
    const listBodies = await openApp('ServiceEntryForm', params)
    await fillEntry('2025-09-01', '70 000 km')
    await userEvent.paste(screen.getByLabelText('Cost in € (optional)'), '89,9')

    await pressButton('Save')

    await waitFor(() =>
      expect(listBodies('POST /service-entries')[0]).toMatchObject({
        date: '2025-09-01',
        mileageKm: 70_000,
        costCents: 8990,
      }),
    )
  })

  test.each([
    ['55.000', /less than the earlier entry “Inspection” of 1 Mar 2025 at 60,000/],
    ['85.000', /more than the later entry “Brakes” of 1 Mar 2026 at 80,000/],
  ])('names the entry that conflicts with %s km', async (mileage, expectedWarning) => {
    await openApp('ServiceEntryForm', params)
    await fillEntry('2025-09-01', mileage)

    await pressButton('Save')

    expect(await screen.findByText(expectedWarning)).toBeOnTheScreen()
    expect(useQueuedWrites.getState()).toEqual([])
  })

  test('shows an example for an unreadable cost', async () => {
    await openApp('ServiceEntryForm', params)
    await fillEntry('2025-09-01', '70000')
    await userEvent.paste(screen.getByLabelText('Cost in € (optional)'), 'ca. 500')

    await pressButton('Save')

    expect(await screen.findByRole('alert')).toHaveTextContent(/1,234.56/)
  })

  test('fills in an earlier workshop', async () => {
    await openApp('ServiceEntryForm', params)

    await pressButton('Huber')

    expect(screen.getByLabelText('Workshop (optional)')).toHaveDisplayValue('Huber')
  })

  test('sends only the changed values', async () => {
    const listBodies = await openApp('ServiceEntryForm', { ...params, entryId: LATER.id })
    await userEvent.paste(screen.getByLabelText('Mileage'), '81000')

    await pressButton('Save')

    await waitFor(() =>
      expect(listBodies('PATCH /service-entries/e2')[0]).toEqual({
        mileageKm: 81_000,
        isEditedAfterTransfer: false,
      }),
    )
  })

  test('drops the waiting upload of a discarded form', async () => {
    await openApp('ServiceEntryForm', params)
    await pressButton('Add receipt')
    await pressButton(/PDF or image file/)
    await screen.findByRole('button', { name: /^Rechnung.pdf/ })

    await pressButton('Back')
    await pressButton('Discard')

    await waitFor(() => expect(useQueuedWrites.getState()).toEqual([]))
  })
})

describe('sending a history', () => {
  const routes = { 'POST /transfers': TRANSFER }

  test('requires the choice about costs and receipts', async () => {
    const listBodies = await openApp('SendHistory', { vehicleId: GOLF.id }, { routes })

    await pressButton('Create code')

    expect(await screen.findByRole('alert')).toHaveTextContent(/Decide whether costs/)
    expect(listBodies('POST /transfers')).toEqual([])
  })

  test('shows the created code', async () => {
    await openApp('SendHistory', { vehicleId: GOLF.id }, { routes })
    await selectChoice('Include')

    await pressButton('Create code')

    expect(await screen.findByText('ABCD 2345')).toBeOnTheScreen()
  })

  test("asks for the vehicle after a buyer's link and sends to that code", async () => {
    const listBodies = await openApp('SendHistory', { transferCode: 'WXYZ6789' }, { routes })
    await pressButton(/VW Golf/)
    await selectChoice('Leave out')

    await pressButton('Send to buyer')

    expect(listBodies('POST /transfers')).toEqual([
      { vehicleId: GOLF.id, includeCostsAndReceipts: false, transferCode: 'WXYZ6789' },
    ])
  })

  test('needs no code for the buyer of a contract', async () => {
    const params = { vehicleId: GOLF.id, contractId: 'contract-1' }
    const listBodies = await openApp('SendHistory', params, { routes })
    await selectChoice('Include')

    await pressButton('Send to buyer')

    expect(listBodies('POST /transfers')).toEqual([{ ...params, includeCostsAndReceipts: true }])
  })
})

test('the garage lists an open transfer whose vehicle was deleted', async () => {
  const routes = { 'GET /transfers': createPage([{ ...TRANSFER, vehicleId: null }]) }
  await openApp('Tabs', undefined, { routes })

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
    const listBodies = await openApp('RedeemTransfer', params, { routes })
    await screen.findByText(/already in your garage/)
    await selectChoice(choice)

    await pressButton('Add to garage')

    expect(listBodies('POST /transfers/redeem')).toEqual([{ ...params, mergeVehicleId }])
  })

  test("shows the server's message for an expired code", async () => {
    const routes = { 'POST /transfers/preview': createErrorReply(409, 'This code has expired.') }

    await openApp('RedeemTransfer', params, { routes })

    expect(await screen.findByRole('alert')).toHaveTextContent('This code has expired.')
  })

  test("says that the buyer's own code needs a connection", async () => {
    await openApp('RequestHistory', undefined)

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen()
  })
})

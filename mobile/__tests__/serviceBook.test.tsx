import { screen, waitFor } from '@testing-library/react-native'

import { pressButton } from '@/__tests__/support/actions'
import { LATER_ENTRY, openServiceScreen } from '@/__tests__/support/openServiceScreen'
import { createEntry, GOLF } from '@/__tests__/support/serviceBook'

describe('service book', () => {
  const params = { vehicleId: GOLF.id }

  test('shows the total cost', async () => {
    await openServiceScreen('ServiceBook', params)

    expect(screen.getByText('€1,563.50')).toBeOnTheScreen()
  })

  test('shows the mileage of the highest entry', async () => {
    await openServiceScreen('ServiceBook', params)

    expect(screen.getByText('80,000')).toBeOnTheScreen()
  })

  test('lists the newest entry first', async () => {
    await openServiceScreen('ServiceBook', params)

    expect(screen.getAllByRole('button', { name: /\skm/ })[0]).toHaveTextContent(/Brakes/)
  })

  test('leads from an empty book to the first entry', async () => {
    await openServiceScreen('ServiceBook', params, { entries: [] })

    await pressButton('Add the first entry')

    expect(await screen.findByRole('heading', { name: 'New entry' })).toBeOnTheScreen()
  })

  test.each(['Entry', 'Export history', 'Transfer'])(
    'answers "%s" with the paywall without premium',
    async (buttonName) => {
      await openServiceScreen('ServiceBook', params, { isPremium: false })

      await pressButton(buttonName)

      expect(await screen.findByRole('button', { name: /Restore/ })).toBeOnTheScreen()
    },
  )
})

test('the vehicle screen leads directly to a new entry', async () => {
  await openServiceScreen('VehicleDetail', { vehicleId: GOLF.id })

  await pressButton(/Add entry/)

  expect(await screen.findByRole('heading', { name: 'New entry' })).toBeOnTheScreen()
})

describe('service entry', () => {
  const openEntry = (overrides) => {
    const entry = createEntry(overrides)
    return openServiceScreen('ServiceEntry', { entryId: entry.id }, { entries: [entry] })
  }

  test('shows the lines below the title', async () => {
    await openEntry({ description: 'Brakes\r\nDiscs and pads' })

    expect(screen.getByText('Discs and pads')).toBeOnTheScreen()
  })

  test("says that the previous owner's entry was edited", async () => {
    await openEntry({ isFromPreviousOwner: true, isEditedAfterTransfer: true })

    expect(screen.getByText('From previous owner, edited')).toBeOnTheScreen()
  })

  test('is deleted after a confirmation that names it', async () => {
    const routes = { 'DELETE /service-entries/e2': null }
    const listBodies = await openServiceScreen(
      'ServiceEntry',
      { entryId: LATER_ENTRY.id },
      { routes },
    )

    await pressButton('Delete entry')
    await screen.findByText(/“Brakes” of 1 Mar 2026 will be deleted/)
    await pressButton('Delete')

    await waitFor(() => expect(listBodies('DELETE /service-entries/e2')).toHaveLength(1))
  })
})

import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native'

import { pressButton } from '@/__tests__/support/actions'
import { LATER_ENTRY, openServiceScreen } from '@/__tests__/support/openServiceScreen'
import { GOLF } from '@/__tests__/support/serviceBook'
import { useQueuedWrites } from '@/stores/writeQueue'

const fillEntry = async (date, mileage) => {
  await pressButton(/^Date/)
  await fireEvent.changeText(screen.getByLabelText('Date picker'), date)
  await userEvent.paste(screen.getByLabelText('Mileage'), mileage)
  await userEvent.paste(screen.getByLabelText('Work done'), 'Tyres')
}

describe('entry form', () => {
  const params = { vehicleId: GOLF.id }

  test('saves a mileage between its neighbours without a warning', async () => {
    const listBodies = await openServiceScreen('ServiceEntryForm', params)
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
    await openServiceScreen('ServiceEntryForm', params)
    await fillEntry('2025-09-01', mileage)

    await pressButton('Save')

    expect(await screen.findByText(expectedWarning)).toBeOnTheScreen()
    expect(useQueuedWrites.getState()).toEqual([])
  })

  test('shows an example for an unreadable cost', async () => {
    await openServiceScreen('ServiceEntryForm', params)
    await fillEntry('2025-09-01', '70000')
    await userEvent.paste(screen.getByLabelText('Cost in € (optional)'), 'ca. 500')

    await pressButton('Save')

    expect(await screen.findByRole('alert')).toHaveTextContent(/1,234.56/)
  })

  test('fills in an earlier workshop', async () => {
    await openServiceScreen('ServiceEntryForm', params)

    await pressButton('Huber')

    expect(screen.getByLabelText('Workshop (optional)')).toHaveDisplayValue('Huber')
  })

  test('sends only the changed values', async () => {
    const listBodies = await openServiceScreen('ServiceEntryForm', {
      ...params,
      entryId: LATER_ENTRY.id,
    })
    await userEvent.paste(screen.getByLabelText('Mileage'), '81000')

    await pressButton('Save')

    await waitFor(() =>
      expect(listBodies('PATCH /service-entries/e2')[0]).toEqual({
        mileageKm: 81_000,
        isEditedAfterTransfer: false,
      }),
    )
  })

  test('saves a conflicting mileage that is confirmed', async () => {
    const listBodies = await openServiceScreen('ServiceEntryForm', params)
    await fillEntry('2026-09-01', '70000')
    await pressButton('Save')

    await pressButton('Save anyway')

    await waitFor(() =>
      expect(listBodies('POST /service-entries')[0]).toMatchObject({ mileageKm: 70_000 }),
    )
  })

  test('drops the waiting upload of a discarded form', async () => {
    await openServiceScreen('ServiceEntryForm', params)
    await pressButton('Add receipt')
    await pressButton(/PDF or image file/)
    await screen.findByRole('button', { name: /^Rechnung.pdf/ })

    await pressButton('Back')
    await pressButton('Discard')

    await waitFor(() => expect(useQueuedWrites.getState()).toEqual([]))
  })
})

import { screen } from '@testing-library/react-native'

import { findHeading, pressButton, selectChoice } from '@/__tests__/support/actions'
import { createItem } from '@/__tests__/support/checks'
import { createErrorReply, NETWORK_FAILURE } from '@/__tests__/support/mockApi'
import { openCheckScreen } from '@/__tests__/support/openCheck'

const ITEM_ROUTE = 'PATCH /checks/check-1/items/registrationPart1'
const REFUSAL = createErrorReply(422, 'Remove one photo.')

/** Rates an item, which the server answers with `replies` in turn, and opens the sync banner. */
const openPendingWrites = async (bannerName, ...replies) => {
  const getReply = () => (replies.length > 1 ? replies.shift() : replies[0])
  await openCheckScreen('CheckStep', { routes: { [ITEM_ROUTE]: getReply } })
  await selectChoice('Defect')
  await pressButton(bannerName)
  await findHeading('Pending changes')
}

test('a waiting change is listed under the name of its record', async () => {
  await openPendingWrites(/1 change waiting/, NETWORK_FAILURE)

  expect(screen.getByText(/^Škoda Octavia, 2019 · /)).toBeOnTheScreen()
})

test("a refused change shows the server's message", async () => {
  await openPendingWrites(/1 change was refused/, REFUSAL)

  expect(screen.getByText('Remove one photo.')).toBeOnTheScreen()
})

test('a refused change can be sent again', async () => {
  await openPendingWrites(
    /1 change was refused/,
    REFUSAL,
    createItem('registrationPart1', 'defect'),
  )

  await pressButton('Try again')

  expect(await findHeading('Everything is saved')).toBeOnTheScreen()
})

test('a refused change is discarded after a confirmation', async () => {
  await openPendingWrites(/1 change was refused/, REFUSAL)
  await pressButton('Discard')
  await findHeading('Discard this change?')

  await pressButton('Discard')

  expect(await findHeading('Everything is saved')).toBeOnTheScreen()
})

test('cancelling the confirmation keeps a refused change', async () => {
  await openPendingWrites(/1 change was refused/, REFUSAL)
  await pressButton('Discard')

  await pressButton('Cancel')

  expect(await screen.findByText('Remove one photo.')).toBeOnTheScreen()
})

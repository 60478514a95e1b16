import { act, screen, waitFor } from '@testing-library/react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { pressButton } from '@/__tests__/support/actions'
import { broadcastEvent } from '@/__tests__/support/contractEditor'
import { CONTRACT_ID, CONTRACT_ROUTE, createContract } from '@/__tests__/support/contracts'
import { createErrorReply } from '@/__tests__/support/mockApi'
import { openSigningScreen } from '@/__tests__/support/signing'

const SIGNATURE_ROUTE = `POST /contracts/${CONTRACT_ID}/signatures`

const openPad = async (contractOverrides, routes) => {
  const api = await openSigningScreen('ContractReview', contractOverrides, routes)
  await pressButton('Sign as seller')
  return api
}

const drawLine = (length) =>
  act(() =>
    fireGestureHandler(getByGestureTestId('signature'), [
      { state: State.BEGAN, x: 10, y: 10 },
      { state: State.ACTIVE, x: 10, y: 10 },
      { state: State.ACTIVE, x: 10 + length, y: 10 },
      { state: State.END },
    ]),
  )

describe('the signature pad', () => {
  test('does not accept a dot', async () => {
    await openPad()

    await drawLine(1)

    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled()
  })

  test("waits for the other party's fields", async () => {
    await openPad({ missingFieldKeys: ['buyer.lastName'] })

    await drawLine(100)

    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled()
  })

  test('sends the hash that the review showed', async () => {
    const sign = jest.fn(() => createContract({ revision: 2, missingFieldKeys: [] }))
    await openPad({}, { [SIGNATURE_ROUTE]: sign })
    await drawLine(100)

    await pressButton('Confirm')

    await waitFor(() =>
      expect(sign).toHaveBeenCalledWith(
        expect.objectContaining({ contentHash: 'reviewed-hash', role: 'seller' }),
      ),
    )
  })

  test('returns to the review after a stale hash', async () => {
    await openPad({}, { [SIGNATURE_ROUTE]: createErrorReply(409, 'Changed.', 'contentChanged') })
    await drawLine(100)

    await pressButton('Confirm')

    expect(await screen.findByRole('button', { name: 'Sign as seller' })).toBeOnTheScreen()
  })

  test('keeps the strokes when the request gets no response', async () => {
    await openPad()
    await drawLine(100)

    await pressButton('Confirm')

    await screen.findByText(/This needs a connection/)
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled()
  })

  test('names the car and the price', async () => {
    await openPad({ vehicleTitle: 'VW Golf', priceCents: 1_250_000 })

    expect(screen.getByRole('img', { name: /€12,500 · VW Golf/ })).toBeOnTheScreen()
  })

  test('discards the strokes on Clear', async () => {
    await openPad()
    await drawLine(100)

    await pressButton('Clear')

    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled()
  })

  test('closes when the other party cancels', async () => {
    const { routes } = await openPad()
    routes[CONTRACT_ROUTE] = createContract({ revision: 2, status: 'cancelled', activeStage: null })

    await broadcastEvent('status:changed', { contractId: CONTRACT_ID, revision: 2 })

    expect(await screen.findByText(/This contract was cancelled/)).toBeOnTheScreen()
  })
})

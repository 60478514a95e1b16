import { screen } from '@testing-library/react-native'

import { pressButton } from '@/__tests__/support/actions'
import { openAsPremiumUser } from '@/__tests__/support/contractEditor'
import { createContract, listBodies } from '@/__tests__/support/contracts'
import { NETWORK_FAILURE } from '@/__tests__/support/mockApi'

describe('new contract', () => {
  test('no role is preselected', async () => {
    await openAsPremiumUser('NewContract')

    await pressButton('Start contract')

    expect(await screen.findByRole('alert')).toHaveTextContent(/selling or buying/)
  })

  test('a preset goes into the request', async () => {
    const preset = {
      hostRole: 'seller',
      initialFields: { 'vehicle.make': 'VW' },
      sourceVehicleId: 'v',
    }
    const routes = { 'POST /contracts': createContract() }
    const { requests } = await openAsPremiumUser('NewContract', preset, routes)

    await pressButton('Start contract')
    await pressButton('Got it')
    await screen.findByText('Price and payment')

    expect(listBodies(requests, 'POST /contracts')).toEqual([
      { ...preset, mode: 'live', id: expect.any(String) },
    ])
  })

  test('a retry after a lost response repeats the ID', async () => {
    const routes = { 'POST /contracts': NETWORK_FAILURE }
    const { requests } = await openAsPremiumUser('NewContract', { hostRole: 'buyer' }, routes)
    await pressButton('Start contract')
    await pressButton('Got it')
    await screen.findByRole('alert')

    await pressButton('Start contract')
    await screen.findByRole('alert')

    const [firstBody, secondBody] = listBodies(requests, 'POST /contracts')
    expect(secondBody.id).toBe(firstBody.id)
  })
})

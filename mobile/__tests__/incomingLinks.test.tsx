import { act, screen, waitFor } from '@testing-library/react-native'
import { addEventListener, getInitialURL } from 'expo-linking'

import { pressButton } from '@/__tests__/support/actions'
import { openAsPremiumUser } from '@/__tests__/support/contractEditor'
import { createContract, listBodies, mockContractApi } from '@/__tests__/support/contracts'
import { renderApp } from '@/__tests__/support/renderApp'
import { signIn } from '@/__tests__/support/session'
import { navigationRef } from '@/navigation/stack'
import { continueAsGuest } from '@/stores/session'

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getInitialURL: jest.fn(async () => null),
  addEventListener: jest.fn(() => ({ remove: () => {} })),
}))

const receiveUrl = (url) => act(async () => addEventListener.mock.lastCall[1]({ url }))

describe('links', () => {
  test('a link at a cold start fills in the code and does not join', async () => {
    getInitialURL.mockResolvedValueOnce('handschlag://join/AB3DEF')
    const { requests } = mockContractApi(createContract())
    await signIn()

    await renderApp()

    expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('AB3DEF')
    expect(listBodies(requests, 'POST /contracts/join')).toEqual([])
  })

  test.each([
    ['transfer', 'RedeemTransfer'],
    ['request', 'SendHistory'],
  ])('a %s link opens %s in the running app', async (kind, name) => {
    await openAsPremiumUser('Tabs')

    await receiveUrl(`handschlag://${kind}/AB3DEFGH`)

    await waitFor(() =>
      expect(navigationRef.getCurrentRoute()).toMatchObject({
        name,
        params: { transferCode: 'AB3DEFGH' },
      }),
    )
  })

  test("a guest's link opens after sign-in", async () => {
    mockContractApi(createContract())
    await continueAsGuest()
    await renderApp()
    await receiveUrl('handschlag://join/AB3DEF')
    await pressButton('Sign in')
    await screen.findByLabelText('Email address')

    await act(() => signIn())

    expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('AB3DEF')
  })
})

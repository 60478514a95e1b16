import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { addEventListener, getInitialURL } from 'expo-linking'
import { Share } from 'react-native'

import { pressButton } from '@/__tests__/support/actions'
import {
  CONTRACT_ID,
  CONTRACT_ROUTE,
  createContract,
  mockContractApi,
} from '@/__tests__/support/contracts'
import { createErrorReply, NETWORK_FAILURE } from '@/__tests__/support/mockApi'
import { openScreen, renderApp } from '@/__tests__/support/renderApp'
import { signIn } from '@/__tests__/support/session'
import { getDevice } from '@/device/registry'
import { navigationRef } from '@/navigation/stack'
import { continueAsGuest } from '@/stores/session'

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getInitialURL: jest.fn(async () => null),
  addEventListener: jest.fn(() => ({ remove: () => {} })),
}))

const DRAFT = { status: 'draft', hasGuest: false, allowedActions: ['invite', 'cancel'] }
const INVITE = { inviteCode: 'AB3DEF', inviteExpiresAt: '2099-01-01T00:00:00Z' }

const receiveUrl = (url) => act(async () => addEventListener.mock.lastCall[1]({ url }))
const listBodies = (requests, route) => requests.filter((r) => r.route === route).map((r) => r.body)

const openAsPremiumUser = async (screenName, params, routes = {}, contract = createContract()) => {
  const api = mockContractApi(contract, routes)
  await signIn({ isPremium: true })
  await renderApp()
  await openScreen(screenName, params)
  return api
}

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

test('a new two-phone contract offers its code and link for sharing', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
  let contract = createContract(DRAFT)
  await openAsPremiumUser(
    'ContractEditor',
    { contractId: CONTRACT_ID },
    {
      [CONTRACT_ROUTE]: () => contract,
      [`POST /contracts/${CONTRACT_ID}/invite`]: () => {
        contract = createContract({ ...DRAFT, ...INVITE, status: 'shared', revision: 2 })
        return INVITE
      },
    },
  )

  await pressButton('Share')

  expect(share.mock.lastCall[0].message).toMatch(/Code: AB3DEF\nhandschlag:\/\/join\/AB3DEF$/)
})

describe('join', () => {
  test.each(['ab3 def', 'Join me!\n\nCode: AB3DEF\nhandschlag://join/AB3DEF'])(
    'the pasted text %j joins with its code',
    async (text) => {
      const routes = { 'POST /contracts/join': createContract() }
      const { requests } = await openAsPremiumUser('JoinContract', undefined, routes)

      await fireEvent.changeText(screen.getByLabelText('Invite code'), text)
      await pressButton('Got it')
      await screen.findByText('Price and payment')

      expect(listBodies(requests, 'POST /contracts/join')).toEqual([{ inviteCode: 'AB3DEF' }])
    },
  )

  test("a refused code shows the server's message", async () => {
    const routes = { 'POST /contracts/join': createErrorReply(404, 'This code has expired.') }
    await openAsPremiumUser('JoinContract', { inviteCode: 'AB3DEF' }, routes)

    await pressButton('Join')
    await pressButton('Got it')

    expect(await screen.findByRole('alert')).toHaveTextContent('This code has expired.')
  })

  test('a scanned code of another kind is refused', async () => {
    await openAsPremiumUser('JoinContract')
    await pressButton('Scan QR code')

    await fireEvent.changeText(
      await screen.findByLabelText('QR content'),
      'handschlag://transfer/AB3DEFGH',
    )

    expect(screen.getByRole('alert')).toHaveTextContent(/does not belong here/)
  })

  test('a denied camera links to the settings', async () => {
    await openAsPremiumUser('JoinContract')
    getDevice().qrScanner.requestPermission.mockResolvedValue(false)

    await pressButton('Scan QR code')

    expect(await screen.findByRole('button', { name: /Open settings/ })).toBeOnTheScreen()
  })
})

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

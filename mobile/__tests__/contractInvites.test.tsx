import { fireEvent, screen } from '@testing-library/react-native'
import { Share } from 'react-native'

import { pressButton } from '@/__tests__/support/actions'
import { openAsPremiumUser } from '@/__tests__/support/contractEditor'
import {
  CONTRACT_ID,
  CONTRACT_ROUTE,
  createContract,
  listBodies,
} from '@/__tests__/support/contracts'
import { createErrorReply } from '@/__tests__/support/mockApi'
import { getDevice } from '@/device/registry'

const DRAFT = { status: 'draft', hasGuest: false, allowedActions: ['invite', 'cancel'] }
const INVITE = { inviteCode: 'AB3DEF', inviteExpiresAt: '2099-01-01T00:00:00Z' }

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

import { screen } from '@testing-library/react-native'

import { pressButton } from '@/__tests__/support/actions'
import { CREDENTIAL } from '@/__tests__/support/fakes/passkeys'
import { createErrorReply, createPage, mockApi } from '@/__tests__/support/mockApi'
import { openScreen, renderApp } from '@/__tests__/support/renderApp'
import { createUser, signIn } from '@/__tests__/support/session'
import { getDevice } from '@/device/registry'

const OPTIONS = { challenge: 'challenge-1' }
const PASSKEY = {
  id: 'passkey-1',
  deviceName: 'Pixel 9',
  createdAt: '2027-01-05T10:00:00Z',
  lastUsedAt: null,
}

const openPasskeys = async (routes) => {
  const requests = mockApi({
    'GET /passkeys': createPage([]),
    'POST /passkeys/options': OPTIONS,
    ...routes,
  })
  await signIn()
  await renderApp()
  await openScreen('Passkeys')
  return requests
}

describe('welcome screen', () => {
  test('a passkey opens the garage', async () => {
    mockApi({
      'POST /auth/passkey/options': OPTIONS,
      'POST /auth/passkey': { token: 'token', user: createUser() },
    })
    await renderApp()

    await pressButton('Sign in with a passkey')

    expect(await screen.findByRole('heading', { name: 'Garage' })).toBeOnTheScreen()
  })

  test("a refused passkey shows the server's message", async () => {
    mockApi({
      'POST /auth/passkey/options': OPTIONS,
      'POST /auth/passkey': createErrorReply(422, 'Unknown passkey.'),
    })
    await renderApp()

    await pressButton('Sign in with a passkey')

    expect(await screen.findByText('Unknown passkey.')).toBeOnTheScreen()
  })

  test('a phone without a passkey is told how to get one', async () => {
    mockApi({ 'POST /auth/passkey/options': OPTIONS })
    getDevice().passkeys.getCredential.mockResolvedValue({ failure: 'noPasskey' })
    await renderApp()

    await pressButton('Sign in with a passkey')

    expect(await screen.findByText(/add one in Settings/)).toBeOnTheScreen()
  })

  test('a phone without passkey support has no passkey button', async () => {
    mockApi({})
    getDevice().passkeys.isSupported.mockReturnValue(false)

    await renderApp()

    expect(screen.queryByRole('button', { name: 'Sign in with a passkey' })).toBeNull()
  })
})

describe('passkeys screen', () => {
  test('an added passkey is listed under the name of the device', async () => {
    await openPasskeys({ 'POST /passkeys': ({ deviceName }) => ({ ...PASSKEY, deviceName }) })

    await pressButton('Add a passkey')

    expect(await screen.findByText('Pixel 9')).toBeOnTheScreen()
  })

  test("the authenticator's credential is sent unchanged", async () => {
    const requests = await openPasskeys({ 'POST /passkeys': PASSKEY })

    await pressButton('Add a passkey')

    await screen.findByText('Pixel 9')
    const { body } = requests.find(({ route }) => route === 'POST /passkeys')
    expect(body.credential).toEqual(CREDENTIAL)
  })

  test('a second passkey on the same phone is explained', async () => {
    getDevice().passkeys.createCredential.mockResolvedValue({ failure: 'alreadyRegistered' })
    await openPasskeys()

    await pressButton('Add a passkey')

    expect(await screen.findByText(/already has a passkey/)).toBeOnTheScreen()
  })

  test.each([
    ['succeeds', null],
    ['finds the passkey already deleted', createErrorReply(404, 'Not found.')],
  ])('a removal that %s empties the list', async (_case, reply) => {
    await openPasskeys({
      'GET /passkeys': createPage([PASSKEY]),
      'DELETE /passkeys/passkey-1': reply,
    })
    await pressButton('Remove Pixel 9')

    await pressButton('Remove')

    expect(await screen.findByRole('heading', { name: 'Sign in without a code' })).toBeOnTheScreen()
  })

  test('a removal without a connection keeps the passkey', async () => {
    await openPasskeys({ 'GET /passkeys': createPage([PASSKEY]) })
    await pressButton('Remove Pixel 9')

    await pressButton('Remove')

    await screen.findByText(/This needs a connection/)
    expect(screen.getByText('Pixel 9')).toBeOnTheScreen()
  })
})

import { cleanup, screen, userEvent } from '@testing-library/react-native'

import { findHeading, pressButton } from '@/__tests__/support/actions'
import { createErrorReply, mockApi } from '@/__tests__/support/mockApi'
import { openScreen, renderApp } from '@/__tests__/support/renderApp'
import { createUser, signIn } from '@/__tests__/support/session'
import { getDevice } from '@/device/registry'
import { readPendingEmail, sendSignInCode } from '@/stores/pendingSignIn'
import { continueAsGuest, restoreSession, useSession } from '@/stores/session'

const submitEmail = async (email) => {
  await userEvent.paste(screen.getByLabelText('Email address'), email)
  await userEvent.press(screen.getByRole('button', { name: 'Send code' }))
}

test('an invalid email address shows an example', async () => {
  mockApi({})
  await renderApp()

  await submitEmail('erika')

  expect(await screen.findByRole('alert')).toHaveTextContent(/such as erika@example.org/)
})

test('a correct code opens the garage', async () => {
  mockApi({ 'POST /auth/code': null, 'POST /auth/verify': { token: 'token', user: createUser() } })
  await renderApp()
  await submitEmail(' Erika@Example.org ')

  await userEvent.paste(await screen.findByLabelText('Sign-in code'), '123 456')

  expect(await screen.findByRole('heading', { name: 'Garage' })).toBeOnTheScreen()
})

test("a refused code shows the server's message", async () => {
  mockApi({ 'POST /auth/code': null, 'POST /auth/verify': createErrorReply(422, 'Wrong code.') })
  await renderApp()
  await submitEmail('erika@example.org')

  await userEvent.paste(await screen.findByLabelText('Sign-in code'), '000000')

  expect(await screen.findByRole('alert')).toHaveTextContent('Wrong code.')
})

test('an incomplete code names its length', async () => {
  mockApi({ 'POST /auth/code': null })
  await renderApp()
  await submitEmail('erika@example.org')
  await userEvent.paste(await screen.findByLabelText('Sign-in code'), '123')

  await pressButton('Sign in')

  expect(await screen.findByRole('alert')).toHaveTextContent('The code has six digits.')
})

test('a new code goes to the same address', async () => {
  const requests = mockApi({ 'POST /auth/code': null })
  await renderApp()
  await submitEmail('erika@example.org')

  await pressButton('Send a new code')

  const codeRequests = requests.filter(({ route }) => route === 'POST /auth/code')
  expect(codeRequests.map(({ body }) => body.email)).toEqual([
    'erika@example.org',
    'erika@example.org',
  ])
})

test('a guest can close the sign-in screen', async () => {
  mockApi({})
  await continueAsGuest()
  await renderApp()
  await openScreen('SignIn')

  await pressButton('Close')

  expect(await findHeading('Guide')).toBeOnTheScreen()
})

describe('a code that awaits entry', () => {
  beforeEach(() => {
    mockApi({
      'POST /auth/code': null,
      'POST /auth/verify': { token: 'token', user: createUser() },
    })
  })

  test('can be entered after a restart', async () => {
    await renderApp()
    await submitEmail('erika@example.org')
    await findHeading('Check your inbox')
    await cleanup()

    await renderApp()

    expect(await screen.findByText(/code to erika@example.org/)).toBeOnTheScreen()
  })

  test('is cleared by going back', async () => {
    await renderApp()
    await submitEmail('erika@example.org')

    await pressButton('Back')

    expect(await readPendingEmail()).toBeNull()
  })

  test('is cleared by signing in', async () => {
    await renderApp()
    await submitEmail('erika@example.org')

    await userEvent.paste(await screen.findByLabelText('Sign-in code'), '123456')

    await findHeading('Garage')
    expect(await readPendingEmail()).toBeNull()
  })

  test('expires after 10 minutes', async () => {
    await sendSignInCode('erika@example.org')

    jest.useFakeTimers({ now: Date.now() + 10 * 60_000 })

    expect(await readPendingEmail()).toBeNull()
  })
})

test('a stored session opens without a connection', async () => {
  mockApi({})
  await signIn()

  await renderApp()

  expect(screen.getByRole('heading', { name: 'Garage' })).toBeOnTheScreen()
})

test('a token that the keystore cannot read counts as signed out', async () => {
  await signIn()
  jest.spyOn(getDevice().secureStorage, 'getItem').mockRejectedValue(new Error('Decryption failed'))

  await restoreSession()

  expect(useSession.getState().status).toBe('signedOut')
})

test('a 401 returns to sign-in', async () => {
  mockApi({ 'GET /account': createErrorReply(401, 'Please sign in again.') })
  await signIn()

  await renderApp()

  expect(await screen.findByText(/Your session has expired/)).toBeOnTheScreen()
})

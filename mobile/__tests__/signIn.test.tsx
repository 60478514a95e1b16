import { screen, userEvent } from '@testing-library/react-native'

import { createErrorReply, mockApi } from '@/__tests__/support/mockApi'
import { renderApp } from '@/__tests__/support/renderApp'
import { createUser, signIn } from '@/__tests__/support/session'
import { getDevice } from '@/device/registry'
import { restoreSession, useSession } from '@/stores/session'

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

import { act, cleanup, screen, userEvent } from '@testing-library/react-native'
import { openURL } from 'expo-linking'

import { selectChoice } from '@/__tests__/support/actions'
import { mockApi } from '@/__tests__/support/mockApi'
import { openScreen, renderApp } from '@/__tests__/support/renderApp'
import { createUser, signIn } from '@/__tests__/support/session'
import { waitForEmptyQueue } from '@/__tests__/support/writeQueue'
import { continueAsGuest, refreshUser, useSession } from '@/stores/session'

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }))
jest.mock('@/config/env', () => ({ env: { imprintUrl: 'https://example.org/impressum' } }))

const openSettings = async () => {
  await renderApp()
  await openScreen('Settings')
}

const restartApp = async () => {
  await cleanup()
  await openSettings()
}

const pressLastButton = async (name) =>
  userEvent.press((await screen.findAllByRole('button', { name })).at(-1))

const selectGerman = () => selectChoice('Deutsch')

describe('language', () => {
  test("a guest's choice survives a restart", async () => {
    mockApi({})
    await continueAsGuest()
    await openSettings()
    await selectGerman()

    await restartApp()

    expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen()
  })

  test("the account's language wins over the device's", async () => {
    mockApi({})
    await signIn({ locale: 'de' })

    await openSettings()

    expect(screen.getByRole('radio', { name: 'Deutsch' })).toBeChecked()
  })

  test('a choice made offline reaches the account after a restart', async () => {
    mockApi({})
    await signIn()
    await openSettings()
    await selectGerman()
    const requests = mockApi({ 'PATCH /account': createUser({ locale: 'de' }) })

    await restartApp()
    await waitForEmptyQueue()

    expect(requests).toContainEqual({ route: 'PATCH /account', body: { locale: 'de' } })
  })

  test('a refresh of the account does not undo a pending choice', async () => {
    mockApi({ 'GET /account': createUser({ locale: 'en' }) })
    await signIn()
    await openSettings()
    await selectGerman()

    await act(refreshUser)

    expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen()
  })

  test('a late response does not undo an acknowledged choice', async () => {
    const lateResponse = Promise.withResolvers()
    mockApi({
      'GET /account': () => lateResponse.promise,
      'PATCH /account': createUser({ locale: 'de' }),
    })
    await signIn()
    await openSettings()
    await selectGerman()
    await waitForEmptyQueue()

    await act(async () => lateResponse.resolve(createUser({ locale: 'en' })))

    expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen()
  })
})

describe('legal links', () => {
  beforeEach(async () => {
    mockApi({})
    await continueAsGuest()
    await openSettings()
  })

  test('a configured link opens its address', async () => {
    await pressLastButton(/^Imprint/)

    expect(openURL).toHaveBeenCalledWith('https://example.org/impressum')
  })

  test('a link without an address is left out', () => {
    expect(screen.queryByText('Terms of use')).not.toBeOnTheScreen()
  })
})

describe('sign-out', () => {
  test('returns to the welcome screen, also offline', async () => {
    mockApi({})
    await signIn()
    await openSettings()

    await pressLastButton('Sign out')
    await screen.findByText('Sign out?')
    await pressLastButton('Sign out')

    expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen()
  })

  test('warns about pending writes', async () => {
    mockApi({})
    await signIn()
    await openSettings()
    await selectGerman()

    await pressLastButton('Abmelden')

    expect(await screen.findByText(/^1 Änderung liegt nur auf diesem Handy/)).toBeOnTheScreen()
  })
})

describe('account deletion', () => {
  const openDeletion = async (userOverrides) => {
    await signIn(userOverrides)
    await openSettings()
    await pressLastButton('Delete account')
    await screen.findByText('What you lose')
  }

  test('tells a subscriber to cancel in the store', async () => {
    mockApi({})

    await openDeletion({ isPremium: true, premiumExpiresAt: '2099-01-01T00:00:00Z' })

    expect(screen.getByText(/Cancel it in the App Store or on Google Play/)).toBeOnTheScreen()
  })

  test('sends nothing when the confirmation is cancelled', async () => {
    const requests = mockApi({ 'DELETE /account': null })
    await openDeletion()

    await pressLastButton('Delete account')
    await pressLastButton('Cancel')

    expect(requests.map(({ route }) => route)).not.toContain('DELETE /account')
  })

  test('returns to the welcome screen after the confirmation', async () => {
    mockApi({ 'DELETE /account': null })
    await openDeletion()

    await pressLastButton('Delete account')
    await pressLastButton('Delete for good')

    expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen()
  })

  test('keeps the session and asks for a connection when offline', async () => {
    mockApi({})
    await openDeletion()

    await pressLastButton('Delete account')
    await pressLastButton('Delete for good')

    expect(await screen.findByText(/connection/)).toBeOnTheScreen()
    expect(useSession.getState().status).toBe('signedIn')
  })
})

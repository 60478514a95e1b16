import { screen, waitFor } from '@testing-library/react-native'
import { openURL } from 'expo-linking'

import { pressButton } from '@/__tests__/support/actions'
import {
  FREE_STATUS,
  getStore,
  PREMIUM_STATUS,
  renderAppWithBilling,
} from '@/__tests__/support/billing'
import { STORE_PURCHASE } from '@/__tests__/support/fakes/billing'
import { openScreen } from '@/__tests__/support/renderApp'
import { useSession } from '@/stores/session'

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }))
jest.mock('@/config/env', () => ({ env: { premiumProductId: 'premium_yearly' } }))

test('a purchase left unfinished is submitted at launch', async () => {
  getStore().listUnfinishedPurchases.mockResolvedValue([STORE_PURCHASE])

  await renderAppWithBilling()

  await waitFor(() => expect(useSession.getState().user.isPremium).toBe(true))
})

describe('subscription section', () => {
  test.each([
    [PREMIUM_STATUS, 'Renews on 10 Jan 2028'],
    [{ ...PREMIUM_STATUS, willRenew: false }, 'Runs until 10 Jan 2028'],
    [{ ...FREE_STATUS, premiumExpiresAt: '2026-12-27T12:00:00Z' }, 'Ended on 27 Dec 2026'],
  ])('describes status %#', async (status, expectedText) => {
    await renderAppWithBilling({ 'GET /billing/status': status })

    await openScreen('Settings')

    expect(await screen.findByText(expectedText)).toBeOnTheScreen()
  })

  test('shows the subscription after a restore', async () => {
    getStore().listOwnedPurchases.mockResolvedValue([STORE_PURCHASE])
    await renderAppWithBilling()
    await openScreen('Settings')

    await pressButton(/Restore purchases/)

    expect(await screen.findByText('Renews on 10 Jan 2028')).toBeOnTheScreen()
  })

  test('links to the store that sold the subscription', async () => {
    await renderAppWithBilling({ 'GET /billing/status': { ...PREMIUM_STATUS, store: 'playStore' } })
    await openScreen('Settings')

    await pressButton(/Manage subscription/)

    expect(openURL).toHaveBeenCalledWith('https://play.google.com/store/account/subscriptions')
  })
})

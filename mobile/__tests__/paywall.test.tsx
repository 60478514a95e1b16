import { act, screen, userEvent, waitFor } from '@testing-library/react-native'
import { openURL } from 'expo-linking'

import {
  FREE_STATUS,
  getStore,
  PREMIUM_STATUS,
  renderAppWithBilling,
} from '@/__tests__/support/billing'
import { STORE_PURCHASE } from '@/__tests__/support/fakes/billing'
import { createErrorReply, NETWORK_FAILURE } from '@/__tests__/support/mockApi'
import { requirePremium } from '@/navigation/requirePremium'
import { navigationRef } from '@/navigation/stack'
import { useIsOnline } from '@/stores/connectivity'

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }))
jest.mock('@/config/env', () => ({
  env: { premiumProductId: 'premium_yearly', termsUrl: 'https://example.org/terms' },
}))

const queryBuyButton = () => screen.queryByRole('button', { name: 'Subscribe to Premium' })
const pressEnabledButton = async (name) =>
  userEvent.press(await screen.findByRole('button', { name, disabled: false }))

/** Returns a mock that receives the result of `requirePremium` and the route shown by then. */
const startPremiumAction = async () => {
  const onResolve = jest.fn()
  await act(async () => {
    void requirePremium().then((result) => onResolve(result, navigationRef.getCurrentRoute().name))
  })
  return onResolve
}

const openPaywall = async (routeOverrides) => {
  await renderAppWithBilling(routeOverrides)
  return startPremiumAction()
}

afterEach(() => act(async () => useIsOnline.setState(true, true)))

describe('requirePremium', () => {
  test('resolves true without the paywall for a premium user', async () => {
    const onResolve = await openPaywall({ 'GET /billing/status': PREMIUM_STATUS })

    expect(onResolve).toHaveBeenCalledWith(true, 'Garage')
  })

  test('resolves true once the paywall has closed after a purchase', async () => {
    const onResolve = await openPaywall()

    await pressEnabledButton('Subscribe to Premium')

    await waitFor(() => expect(onResolve).toHaveBeenCalledWith(true, 'Garage'))
  })

  test('resolves false when the user goes back', async () => {
    const onResolve = await openPaywall()

    await pressEnabledButton('Back')

    await waitFor(() => expect(onResolve).toHaveBeenCalledWith(false, 'Garage'))
  })

  test('resolves false for the second call of a double tap', async () => {
    await openPaywall()

    const onSecondResolve = await startPremiumAction()

    expect(onSecondResolve).toHaveBeenCalledWith(false, 'Paywall')
  })
})

describe('paywall', () => {
  test.each([
    ['P1Y', 'per year'],
    ['P3M', 'every 3 months'],
  ])("states the store's price for the period %s", async (billingPeriod, expectedPeriod) => {
    getStore().getProduct.mockResolvedValue({ displayPrice: 'CHF 30.00', billingPeriod })

    await openPaywall()

    const expectedTerms = new RegExp(`costs CHF 30.00 ${expectedPeriod}.*renews automatically`)
    expect(await screen.findByText(expectedTerms)).toBeOnTheScreen()
  })

  test('opens the configured terms', async () => {
    await openPaywall()

    await userEvent.press(screen.getByRole('link', { name: 'Terms of use' }))

    expect(openURL).toHaveBeenCalledWith('https://example.org/terms')
  })

  test("attaches the user's ID to the purchase", async () => {
    await openPaywall()

    await pressEnabledButton('Subscribe to Premium')

    expect(getStore().purchase).toHaveBeenCalledWith('premium_yearly', 'user-1')
  })

  test('disables the button while the store is slow', async () => {
    getStore().purchase.mockReturnValue(new Promise(() => {}))
    await openPaywall()

    await pressEnabledButton('Subscribe to Premium')

    expect(queryBuyButton()).toBeDisabled()
  })

  test('stays open when the store refuses', async () => {
    getStore().purchase.mockRejectedValue(new Error('Billing unavailable'))
    await openPaywall()

    await pressEnabledButton('Subscribe to Premium')

    expect(await screen.findByText(/The store declined the purchase/)).toBeOnTheScreen()
    expect(queryBuyButton()).toBeEnabled()
  })

  test("shows the server's refusal of a receipt", async () => {
    await openPaywall({ 'POST /billing/receipts': createErrorReply(409, 'Another account.') })

    await pressEnabledButton('Subscribe to Premium')

    expect(await screen.findByText('Another account.')).toBeOnTheScreen()
  })

  test('says that a cancelled purchase cost nothing', async () => {
    getStore().purchase.mockResolvedValue({ state: 'cancelled' })
    await openPaywall()

    await pressEnabledButton('Subscribe to Premium')

    expect(await screen.findByText(/You were not charged/)).toBeOnTheScreen()
  })

  test('continues the action when a pending purchase completes', async () => {
    getStore().purchase.mockResolvedValue({ state: 'pending' })
    const onResolve = await openPaywall()
    await pressEnabledButton('Subscribe to Premium')
    await screen.findByText(/waiting for payment or approval/)
    getStore().listUnfinishedPurchases.mockResolvedValue([STORE_PURCHASE])

    await act(async () => getStore().emitPurchasesChanged())

    await waitFor(() => expect(onResolve).toHaveBeenCalledWith(true, 'Garage'))
  })

  test('offers no second purchase while the first is unconfirmed', async () => {
    await openPaywall({ 'POST /billing/receipts': NETWORK_FAILURE })

    await pressEnabledButton('Subscribe to Premium')

    expect(await screen.findByText(/The store has your purchase/)).toBeOnTheScreen()
    expect(queryBuyButton()).toBeNull()
  })

  test('continues the action after a restore', async () => {
    getStore().listOwnedPurchases.mockResolvedValue([STORE_PURCHASE])
    const onResolve = await openPaywall()

    await pressEnabledButton('Restore purchases')

    await waitFor(() => expect(onResolve).toHaveBeenCalledWith(true, 'Garage'))
  })

  test('says when there is nothing to restore', async () => {
    await openPaywall()

    await pressEnabledButton('Restore purchases')

    expect(await screen.findByText(/has no active subscription/)).toBeOnTheScreen()
  })

  test('offers no purchase that the server cannot verify', async () => {
    await openPaywall({ 'GET /billing/status': { ...FREE_STATUS, configuredStores: [] } })

    expect(await screen.findByText(/cannot be bought right now/)).toBeOnTheScreen()
    expect(queryBuyButton()).toBeNull()
  })

  test('offers the purchase after a retry reaches the store', async () => {
    getStore().getProduct.mockRejectedValueOnce(new Error('Service disconnected'))
    await openPaywall()

    await pressEnabledButton('Try again')

    await waitFor(() => expect(queryBuyButton()).toBeEnabled())
  })

  test('asks for a connection while offline', async () => {
    await openPaywall()

    await act(async () => useIsOnline.setState(false, true))

    expect(screen.getByText(/You are offline/)).toBeOnTheScreen()
  })

  test('names the end date of a lapsed subscription', async () => {
    const lapsedStatus = { ...FREE_STATUS, premiumExpiresAt: '2026-12-27T12:00:00Z' }

    await openPaywall({ 'GET /billing/status': lapsedStatus })

    expect(await screen.findByText(/ended on 27 Dec 2026/)).toBeOnTheScreen()
  })
})

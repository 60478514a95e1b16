import { mockApi } from '@/__tests__/support/mockApi'
import { renderApp } from '@/__tests__/support/renderApp'
import { signIn } from '@/__tests__/support/session'
import { getDevice } from '@/device/registry'

export const FREE_STATUS = {
  isPremium: false,
  premiumExpiresAt: null,
  store: null,
  willRenew: false,
  configuredStores: ['appStore'],
}
export const PREMIUM_STATUS = {
  ...FREE_STATUS,
  isPremium: true,
  premiumExpiresAt: '2028-01-10T12:00:00Z',
  store: 'appStore',
  willRenew: true,
}

export const getStore = () => getDevice().billing.store

/** An accepted receipt changes the status, as on the server. */
export const renderAppWithBilling = async (routeOverrides = {}) => {
  const routes = {
    'GET /billing/status': FREE_STATUS,
    'POST /billing/receipts': () => (routes['GET /billing/status'] = PREMIUM_STATUS),
    ...routeOverrides,
  }
  mockApi(routes)
  await signIn()
  await renderApp()
}

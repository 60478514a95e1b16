import { createBillingService } from '@/device/billing'

export const STORE_PURCHASE = { id: 'purchase-1', receipt: 'signed-receipt' }

/** The production service over a fake native module, which tests reach as `billing.store`. */
export const createFakeBilling = () => {
  const listeners = new Set()
  const store = {
    getProduct: jest.fn(async () => ({ displayPrice: '€29.99', billingPeriod: 'P1Y' })),
    purchase: jest.fn(async () => ({ state: 'purchased', purchase: STORE_PURCHASE })),
    listUnfinishedPurchases: jest.fn(async () => []),
    listOwnedPurchases: jest.fn(async () => []),
    finishPurchase: jest.fn(async () => {}),
    addListener: (_eventName, listener) => {
      listeners.add(listener)
      return { remove: () => listeners.delete(listener) }
    },
    emitPurchasesChanged: () => listeners.forEach((listener) => listener()),
  }
  return { ...createBillingService('appStore', store), store }
}

import AsyncStorage from '@react-native-async-storage/async-storage'

import { createBillingService, PLATFORM_STORE_NAME } from '@/device/billing'
import type { StoreBilling, StorePurchase } from '@/modules/store-billing'
import { formatAmount } from '@/utils/format'

export const STORE_MODES = [
  'success',
  'slow',
  'refused',
  'cancelled',
  'pending',
  'unavailable',
] as const

export type StoreMode = (typeof STORE_MODES)[number]

interface StoredPurchase extends StorePurchase {
  state: 'pending' | 'unfinished' | 'finished'
}

const MODE_KEY = 'dev/storeMode'
const PURCHASE_KEY = 'dev/storePurchase'
const PRICE_CENTS = 2999
const SLOW_PURCHASE_DURATION_MS = 5000

const listeners = new Set<() => void>()

export const getStoreMode = async (): Promise<StoreMode> =>
  ((await AsyncStorage.getItem(MODE_KEY)) as StoreMode | null) ?? 'success'

export const setStoreMode = (mode: StoreMode): Promise<void> => AsyncStorage.setItem(MODE_KEY, mode)

const loadPurchase = async (): Promise<StoredPurchase | null> =>
  JSON.parse((await AsyncStorage.getItem(PURCHASE_KEY)) ?? 'null')

const savePurchase = (purchase: StoredPurchase): Promise<void> =>
  AsyncStorage.setItem(PURCHASE_KEY, JSON.stringify(purchase))

const listPurchases = async (...states: StoredPurchase['state'][]): Promise<StoredPurchase[]> => {
  const purchase = await loadPurchase()
  return purchase && states.includes(purchase.state) ? [purchase] : []
}

export const approvePendingPurchase = async (): Promise<void> => {
  for (const purchase of await listPurchases('pending')) {
    await savePurchase({ ...purchase, state: 'unfinished' })
    listeners.forEach((listener) => listener())
  }
}

/** Holds one purchase, which survives a restart. dev/backend/store.py accepts its receipt. */
const storeStandIn: StoreBilling = {
  getProduct: async () =>
    (await getStoreMode()) === 'unavailable'
      ? null
      : { displayPrice: formatAmount(PRICE_CENTS), billingPeriod: 'P1Y' },

  purchase: async (_productId, accountId) => {
    const mode = await getStoreMode()
    if (mode === 'refused' || mode === 'unavailable') {
      throw new Error(`The store stand-in is in mode ${mode}`)
    }
    if (mode === 'cancelled') {
      return { state: 'cancelled' }
    }
    if (mode === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, SLOW_PURCHASE_DURATION_MS))
    }
    const purchase = { id: accountId, receipt: JSON.stringify({ accountId }) }
    await savePurchase({ ...purchase, state: mode === 'pending' ? 'pending' : 'unfinished' })
    return mode === 'pending' ? { state: 'pending' } : { state: 'purchased', purchase }
  },

  listUnfinishedPurchases: () => listPurchases('unfinished'),

  listOwnedPurchases: () => listPurchases('unfinished', 'finished'),

  finishPurchase: async () => {
    for (const purchase of await listPurchases('unfinished')) {
      await savePurchase({ ...purchase, state: 'finished' })
    }
  },

  addListener: (_eventName, listener) => {
    listeners.add(listener)
    return { remove: () => listeners.delete(listener) }
  },
}

export const billingStandIn = createBillingService(PLATFORM_STORE_NAME, storeStandIn)

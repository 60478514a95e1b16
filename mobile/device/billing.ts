import { Platform } from 'react-native'

import { env } from '@/config/env'
import { storeBilling } from '@/modules/store-billing'
import type { StoreBilling, StoreProduct, StorePurchase } from '@/modules/store-billing'
import { ApiError } from '@/services/ApiError'
import { fetchBillingStatus, redeemReceipt } from '@/services/billingService'
import type { BillingStatus, StoreName } from '@/services/billingService'

/** `unconfirmed`: the store charged, but the backend was not reached. `getStatus` retries. */
type PurchaseResult =
  | { outcome: 'purchased'; status: BillingStatus }
  | { outcome: 'pending' | 'cancelled' | 'unconfirmed' }

export interface BillingService {
  storeName: StoreName
  /** Resolves to null if Premium cannot be bought on this phone. */
  getProduct: () => Promise<StoreProduct | null>
  /** Submits the store's unfinished purchases, then returns the backend's status. */
  getStatus: () => Promise<BillingStatus>
  purchase: (userId: string) => Promise<PurchaseResult>
  restore: () => Promise<BillingStatus>
  /** Calls `listener` when the store has a new purchase. Returns the function that unsubscribes. */
  subscribeToPurchases: (listener: () => void) => () => void
}

const isExpiredReceipt = (error: unknown): boolean =>
  error instanceof ApiError && error.errorCode === 'receiptExpired'

/** `store` is null in a build without the native module, which can still read the status. */
export const createBillingService = (
  storeName: StoreName,
  store: StoreBilling | null,
): BillingService => {
  const productId = env.premiumProductId

  const requireStore = (): StoreBilling => {
    if (!store) {
      throw new Error('This build excludes the StoreBilling module')
    }
    return store
  }

  // A purchase that fails to finish is listed again, and the backend accepts the repeat.
  const finishPurchase = ({ id }: StorePurchase): Promise<void> =>
    requireStore()
      .finishPurchase(id)
      .catch(() => {})

  /** The purchase stays unfinished until the backend has granted it or found it expired. */
  const submitPurchase = async (purchase: StorePurchase): Promise<BillingStatus> => {
    try {
      const status = await redeemReceipt({ store: storeName, receipt: purchase.receipt })
      await finishPurchase(purchase)
      return status
    } catch (error) {
      if (isExpiredReceipt(error)) {
        await finishPurchase(purchase)
      }
      throw error
    }
  }

  const getStatus = async (): Promise<BillingStatus> => {
    // Neither an unreachable store nor another account's purchase may hide this user's status.
    const purchases = (await store?.listUnfinishedPurchases(productId).catch(() => [])) ?? []
    await Promise.allSettled(purchases.map(submitPurchase))
    return fetchBillingStatus()
  }

  const restore = async (): Promise<BillingStatus> => {
    const purchases = await requireStore().listOwnedPurchases(productId)
    const results = await Promise.allSettled(purchases.map(submitPurchase))
    const status = await fetchBillingStatus()
    const refusal = results.find((result) => result.status === 'rejected')
    if (refusal && !status.isPremium) {
      throw refusal.reason
    }
    return status
  }

  const purchase = async (userId: string): Promise<PurchaseResult> => {
    const result = await requireStore().purchase(productId, userId)
    if (result.state === 'alreadyOwned') {
      const status = await restore()
      return status.isPremium ? { outcome: 'purchased', status } : { outcome: 'pending' }
    }
    if (result.state !== 'purchased') {
      return { outcome: result.state }
    }
    try {
      return { outcome: 'purchased', status: await submitPurchase(result.purchase) }
    } catch (error) {
      if (error instanceof ApiError && error.isTransient) {
        return { outcome: 'unconfirmed' }
      }
      throw error
    }
  }

  return {
    storeName,
    getProduct: async () => store?.getProduct(productId) ?? null,
    getStatus,
    purchase,
    restore,
    subscribeToPurchases: (listener) => {
      const subscription = store?.addListener('onPurchasesChanged', listener)
      return () => subscription?.remove()
    },
  }
}

export const PLATFORM_STORE_NAME: StoreName = Platform.OS === 'android' ? 'playStore' : 'appStore'

export const nativeBilling = createBillingService(PLATFORM_STORE_NAME, storeBilling)

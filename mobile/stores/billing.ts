import { getDevice } from '@/device/registry'
import type { BillingStatus } from '@/services/billingService'
import { storeUser, useSession } from '@/stores/session'
import { createUserStore } from '@/stores/userStore'

const statusStore = createUserStore<BillingStatus>('billing')

/** The store and renewal details. For access, read `useIsPremium`. */
export const useBillingStatus = (): BillingStatus | undefined =>
  statusStore.useEntries((entries): BillingStatus | undefined => entries.status)

export const storeBillingStatus = async (status: BillingStatus): Promise<void> => {
  const { user } = useSession.getState()
  const { isPremium, premiumExpiresAt } = status
  const hasAccessChanged =
    user && (user.isPremium !== isPremium || user.premiumExpiresAt !== premiumExpiresAt)
  await Promise.all([
    statusStore.putEntries({ status }),
    hasAccessChanged && storeUser({ ...user, isPremium, premiumExpiresAt }),
  ])
}

export const refreshBillingStatus = async (): Promise<BillingStatus> => {
  const status = await getDevice().billing.getStatus()
  await storeBillingStatus(status)
  return status
}

/** Resolves to whether the user has Premium afterwards. */
export const restorePurchases = async (): Promise<boolean> => {
  const status = await getDevice().billing.restore()
  await storeBillingStatus(status)
  return status.isPremium
}

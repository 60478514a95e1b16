import { useEffect } from 'react'

import { getDevice } from '@/device/registry'
import { refreshBillingStatus } from '@/stores/billing'
import { subscribeToResume } from '@/stores/connectivity'

const synchronizeBilling = (): void => {
  // The store keeps a purchase until it is finished, so the next trigger retries a failure.
  refreshBillingStatus().catch(() => {})
}

/** Submits purchases that completed outside the paywall: at launch, on resume and on arrival. */
export const useBillingSync = (): void => {
  useEffect(() => {
    synchronizeBilling()
    const cleanups = [
      subscribeToResume(synchronizeBilling),
      getDevice().billing.subscribeToPurchases(synchronizeBilling),
    ]
    return () => cleanups.forEach((cleanup) => cleanup())
  }, [])
}

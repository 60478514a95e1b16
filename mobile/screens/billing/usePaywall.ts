import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { Tone } from '@/config/theme'
import { getDevice } from '@/device/registry'
import { useAction } from '@/hooks/useAction'
import { useRefresh } from '@/hooks/useRefresh'
import type { StoreProduct } from '@/modules/store-billing'
import { ApiError } from '@/services/ApiError'
import { refreshBillingStatus, restorePurchases, storeBillingStatus } from '@/stores/billing'
import { useSession } from '@/stores/session'
import { playHaptic } from '@/utils/haptics'

export interface PaywallNotice {
  tone: Tone
  message: string
}

/** Offers the product only if the backend is reachable and can verify this store's receipts. */
const loadProduct = async (): Promise<StoreProduct | null> => {
  const { billing } = getDevice()
  const [status, product] = await Promise.all([
    refreshBillingStatus(),
    billing.getProduct().catch(() => null),
  ])
  return status.configuredStores.includes(billing.storeName) ? product : null
}

export const usePaywall = () => {
  const { t } = useTranslation()
  const userId = useSession(({ user }) => user?.id ?? '')
  // Undefined while loading; null if the store is unavailable.
  const [product, setProduct] = useState<StoreProduct | null>()
  const [notice, setNotice] = useState<PaywallNotice | null>(null)
  // A second purchase must not start while the first one awaits confirmation.
  const [unresolvedOutcome, setUnresolvedOutcome] = useState<'pending' | 'unconfirmed' | null>(null)
  const productState = useRefresh(useCallback(() => loadProduct().then(setProduct), []))

  const createFailureHandler = (storeMessage: string) => (_message: string, error: unknown) => {
    playHaptic('error')
    setNotice({ tone: 'defect', message: error instanceof ApiError ? error.message : storeMessage })
  }

  const purchase = useAction(
    async () => {
      setNotice(null)
      const result = await getDevice().billing.purchase(userId)
      if (result.outcome === 'purchased') {
        await storeBillingStatus(result.status)
      } else if (result.outcome === 'cancelled') {
        setNotice({ tone: 'neutral', message: t('billing.outcomes.cancelled') })
      } else {
        setUnresolvedOutcome(result.outcome)
      }
    },
    createFailureHandler(t('billing.outcomes.refused')),
  )

  const restore = useAction(
    async () => {
      setNotice(null)
      if (!(await restorePurchases())) {
        setNotice({ tone: 'neutral', message: t('billing.nothingToRestore') })
      }
    },
    createFailureHandler(t('billing.restoreFailed')),
  )

  return { product, productState, notice, unresolvedOutcome, purchase, restore }
}

export type Paywall = ReturnType<typeof usePaywall>

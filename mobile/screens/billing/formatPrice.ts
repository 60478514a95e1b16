import i18n from '@/lang/i18n'
import type { StoreProduct } from '@/modules/store-billing'

const UNIT_BY_DESIGNATOR = { D: 'day', W: 'week', M: 'month', Y: 'year' } as const

/** Turns `P1Y` into "per year" and `P3M` into "every 3 months". */
export const formatBillingPeriod = ({ billingPeriod }: StoreProduct): string => {
  const designator = billingPeriod.slice(-1) as keyof typeof UNIT_BY_DESIGNATOR
  const count = Number(billingPeriod.slice(1, -1))
  return i18n.t(`billing.periods.${UNIT_BY_DESIGNATOR[designator]}`, { count })
}

export const formatPrice = (product: StoreProduct): string =>
  `${product.displayPrice} ${formatBillingPeriod(product)}`

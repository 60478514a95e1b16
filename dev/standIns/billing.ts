import type { BillingService } from '@/device/billing'

export const billingStandIn: BillingService = {}

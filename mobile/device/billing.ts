export type BillingService = object

export const nativeBilling: BillingService = {}

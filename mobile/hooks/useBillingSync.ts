export const useBillingSync = (): void => {}

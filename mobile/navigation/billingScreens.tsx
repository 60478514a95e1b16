export type BillingParamList = Record<never, never>

export const billingScreens = <></>

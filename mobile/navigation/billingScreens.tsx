import { Stack } from '@/navigation/stack'
import PaywallScreen from '@/screens/billing/PaywallScreen'
import PasskeysScreen from '@/screens/passkeys/PasskeysScreen'

export type BillingParamList = {
  Paywall: undefined
  Passkeys: undefined
}

export const billingScreens = (
  <>
    <Stack.Screen name="Paywall" component={PaywallScreen} />
    <Stack.Screen name="Passkeys" component={PasskeysScreen} />
  </>
)

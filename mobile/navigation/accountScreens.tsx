import { Stack } from '@/navigation/stack'
import PaywallScreen from '@/screens/billing/PaywallScreen'
import PasskeysScreen from '@/screens/passkeys/PasskeysScreen'
import DeleteAccountScreen from '@/screens/settings/DeleteAccountScreen'
import PendingWritesScreen from '@/screens/sync/PendingWritesScreen'

export type AccountParamList = {
  Paywall: undefined
  Passkeys: undefined
  PendingWrites: undefined
  DeleteAccount: undefined
}

export const accountScreens = (
  <>
    <Stack.Screen name="Paywall" component={PaywallScreen} />
    <Stack.Screen name="Passkeys" component={PasskeysScreen} />
    <Stack.Screen name="PendingWrites" component={PendingWritesScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
)

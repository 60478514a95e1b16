import { Stack } from '@/navigation/stack'
import SettingsScreen from '@/screens/settings/SettingsScreen'

export type PublicParamList = {
  Settings: undefined
}

/** The screens that a guest can open too. */
export const publicScreens = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
  </>
)

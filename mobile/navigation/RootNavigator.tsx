import { useReducedMotion } from 'react-native-reanimated'

import { useIncomingLinks } from '@/hooks/useIncomingLinks'
import { accountScreens } from '@/navigation/accountScreens'
import { checkScreens } from '@/navigation/checkScreens'
import { contractScreens } from '@/navigation/contractScreens'
import { documentScreens } from '@/navigation/documentScreens'
import { garageScreens } from '@/navigation/garageScreens'
import { publicScreens } from '@/navigation/publicScreens'
import { serviceBookScreens } from '@/navigation/serviceBookScreens'
import { signingScreens } from '@/navigation/signingScreens'
import { Stack } from '@/navigation/stack'
import TabNavigator from '@/navigation/TabNavigator'
import VerifyCodeScreen from '@/screens/auth/VerifyCodeScreen'
import WelcomeScreen from '@/screens/auth/WelcomeScreen'
import { useSession } from '@/stores/session'

/** A session change removes screens, which returns a guest to the tab where they signed in. */
const RootNavigator = () => {
  const status = useSession((session) => session.status)
  const isMotionReduced = useReducedMotion()
  useIncomingLinks()

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
    >
      {status === 'signedOut' ? (
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      ) : (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {publicScreens}
        </>
      )}
      {status === 'guest' && <Stack.Screen name="SignIn" component={WelcomeScreen} />}
      {status === 'signedIn' ? (
        <>
          {accountScreens}
          {checkScreens}
          {contractScreens}
          {documentScreens}
          {garageScreens}
          {serviceBookScreens}
          {signingScreens}
        </>
      ) : (
        <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
      )}
    </Stack.Navigator>
  )
}

export default RootNavigator

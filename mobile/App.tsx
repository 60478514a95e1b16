import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { useEffect, useState } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import DialogHost from '@/components/DialogHost'
import { OverlayLayer } from '@/components/Overlay'
import ThemeProvider from '@/components/ThemeProvider'
import ToastHost from '@/components/ToastHost'
import type { Device } from '@/device/Device'
import { useSchemeName } from '@/hooks/useTheme'
import RootNavigator from '@/navigation/RootNavigator'
import { navigationRef } from '@/navigation/stack'
import ErrorBoundary from '@/screens/recovery/ErrorBoundary'
import { startApp } from '@/stores/startup'

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...MaterialCommunityIcons.font,
}

void SplashScreen.preventAutoHideAsync()

interface AppProps {
  device: Device
  apiUrl: string
}

const App = ({ device, apiUrl }: AppProps) => {
  const [areFontsLoaded, fontError] = useFonts(FONTS)
  const [hasStarted, setHasStarted] = useState(false)
  const navigationTheme = useSchemeName() === 'dark' ? DarkTheme : DefaultTheme

  useEffect(() => {
    const startup = startApp(device, apiUrl).finally(() => setHasStarted(true))
    return () => void startup.then((stopApp) => stopApp())
  }, [device, apiUrl])

  if (!hasStarted || !(areFontsLoaded || fontError)) {
    return null
  }
  return (
    <ErrorBoundary>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar style="light" />
            <NavigationContainer
              ref={navigationRef}
              theme={navigationTheme}
              onReady={SplashScreen.hide}
            >
              <ThemeProvider>
                <OverlayLayer>
                  <RootNavigator />
                </OverlayLayer>
                <DialogHost />
              </ThemeProvider>
            </NavigationContainer>
            <ToastHost />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ErrorBoundary>
  )
}

export default App

import { createNavigationContainerRef } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'

import type { RootStackParamList } from '@/navigation/types'

export const Stack = createNativeStackNavigator<RootStackParamList>()

/** For navigation that starts outside a screen, such as a tapped notification. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>()

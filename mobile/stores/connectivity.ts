import NetInfo from '@react-native-community/netinfo'
import { AppState } from 'react-native'
import { create } from 'zustand'

export const useIsOnline = create<boolean>(() => true)

const subscribeToForeground = (listener: () => void): (() => void) => {
  const subscription = AppState.addEventListener(
    'change',
    (state) => state === 'active' && listener(),
  )
  return () => subscription.remove()
}

/** Returns the function that stops monitoring. */
export const monitorConnectivity = (apiUrl: string): (() => void) => {
  // By default NetInfo probes a Google address.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => {
      const isReachable = response.status === 200
      // On Android, NetInfo's events carry the system's verdict, which only tells whether Google
      // answers, and it emits a probe's result only when that differs from the previous probe's.
      if (isReachable) {
        useIsOnline.setState(true, true)
      }
      return isReachable
    },
    useNativeReachability: false,
  })
  const unsubscribeNetInfo = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Reachability is null during a probe, which says nothing yet.
    if (isConnected === false || isInternetReachable !== null) {
      useIsOnline.setState(isConnected !== false && isInternetReachable !== false, true)
    }
  })
  // A suspended iOS app misses network changes, and a probe that was cut off reports a failure.
  const unsubscribeForeground = subscribeToForeground(() => void NetInfo.refresh())
  return () => {
    unsubscribeNetInfo()
    unsubscribeForeground()
  }
}

/** Calls `listener` when the app regains its connection or the foreground. */
export const subscribeToResume = (listener: () => void): (() => void) => {
  const unsubscribeOnline = useIsOnline.subscribe((isOnline) => isOnline && listener())
  const unsubscribeForeground = subscribeToForeground(listener)
  return () => {
    unsubscribeOnline()
    unsubscribeForeground()
  }
}

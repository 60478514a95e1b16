import { navigationRef } from '@/navigation/stack'
import { useSession } from '@/stores/session'

const hasPremium = (): boolean => useSession.getState().user?.isPremium ?? false

const isPaywallInStack = (): boolean =>
  navigationRef.getRootState()?.routes.some(({ name }) => name === 'Paywall') ?? false

const waitForPaywallRemoval = (): Promise<void> =>
  new Promise((resolve) => {
    const unsubscribe = navigationRef.addListener('state', () => {
      if (!isPaywallInStack()) {
        unsubscribe()
        resolve()
      }
    })
  })

/**
 * Resolves to whether the user has Premium, after showing the paywall to one who does not. The
 * paywall has left the stack by then, so the caller can navigate on.
 */
export const requirePremium = async (): Promise<boolean> => {
  if (hasPremium()) {
    return true
  }
  // After a double tap, only the first call may continue its action.
  if (useSession.getState().status !== 'signedIn' || isPaywallInStack()) {
    return false
  }
  navigationRef.navigate('Paywall')
  await waitForPaywallRemoval()
  return hasPremium()
}

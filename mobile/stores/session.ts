import AsyncStorage from '@react-native-async-storage/async-storage'
import { create } from 'zustand'

import { getDevice } from '@/device/registry'
import { fetchAccount } from '@/services/accountService'
import type { Schemas, User } from '@/services/apiTypes'
import { revokeSession } from '@/services/authService'
import { clearUserStores, loadUserStores } from '@/stores/userStore'
import { flushQueue } from '@/stores/writeQueue'

const TOKEN_KEY = 'sessionToken'
const USER_KEY = 'session/user'
const GUEST_KEY = 'session/guest'

export type SessionEndReason = 'signOut' | 'expiry'
type SessionEndListener = (reason: SessionEndReason, userId: string) => Promise<void> | void

interface SessionState {
  status: 'signedOut' | 'guest' | 'signedIn'
  user: User | null
  token: string | null
  hasExpired: boolean
}

const SIGNED_OUT: SessionState = { status: 'signedOut', user: null, token: null, hasExpired: false }
const sessionEndListeners: SessionEndListener[] = []

export const useSession = create<SessionState>(() => SIGNED_OUT)

export const useIsSignedIn = (): boolean => useSession(({ status }) => status === 'signedIn')

export const useIsPremium = (): boolean => useSession(({ user }) => user?.isPremium ?? false)

/** For state outside the user stores, such as reminders, files and the socket. */
export const addSessionEndListener = (listener: SessionEndListener): void => {
  sessionEndListeners.push(listener)
}

const activateSession = async (token: string, user: User): Promise<void> => {
  await loadUserStores(user.id)
  useSession.setState({ status: 'signedIn', user, token, hasExpired: false })
  flushQueue()
}

/** Android's keystore can lose its key, after which a read rejects. The user then signs in again. */
const readToken = (): Promise<string | null> =>
  getDevice()
    .secureStorage.getItem(TOKEN_KEY)
    .catch(() => null)

export const restoreSession = async (): Promise<void> => {
  // The iOS keychain outlives a reinstall, so a token counts only together with its stored user.
  const userJson = await AsyncStorage.getItem(USER_KEY)
  const token = userJson && (await readToken())
  if (userJson && token) {
    await activateSession(token, JSON.parse(userJson) as User)
  } else {
    const isGuest = (await AsyncStorage.getItem(GUEST_KEY)) !== null
    useSession.setState({ ...SIGNED_OUT, status: isGuest ? 'guest' : 'signedOut' })
  }
}

export const startSession = async ({ token, user }: Schemas['SignInResponse']): Promise<void> => {
  await getDevice().secureStorage.setItem(TOKEN_KEY, token)
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(user))
  await activateSession(token, user)
}

export const continueAsGuest = async (): Promise<void> => {
  useSession.setState({ ...SIGNED_OUT, status: 'guest' })
  await AsyncStorage.setItem(GUEST_KEY, 'true')
}

export const storeUser = async (user: User): Promise<void> => {
  useSession.setState({ user })
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(user))
}

export const refreshUser = async (): Promise<void> => {
  const previousLocale = useSession.getState().user?.locale
  const user = await fetchAccount()
  // A language change that was acknowledged during the request is newer than the response.
  const locale = useSession.getState().user?.locale
  await storeUser(locale && locale !== previousLocale ? { ...user, locale } : user)
}

const clearSession = async (userId: string, reason: SessionEndReason): Promise<void> => {
  useSession.setState({ ...SIGNED_OUT, hasExpired: reason === 'expiry' })
  await Promise.all([
    // The listeners start first, so that they can still read the user's stores.
    ...sessionEndListeners.map((listener) => listener(reason, userId)),
    clearUserStores(userId, reason === 'expiry'),
    AsyncStorage.multiRemove([USER_KEY, GUEST_KEY]),
    getDevice().secureStorage.removeItem(TOKEN_KEY),
  ])
  flushQueue()
}

/** Clears the user's data from the phone. An expiry keeps the pending writes. */
export const endSession = async (reason: SessionEndReason): Promise<void> => {
  const { user } = useSession.getState()
  if (user) {
    await clearSession(user.id, reason)
  }
}

/** Signs out once `revokeToken` resolves, also if a 401 has ended the session as an expiry since. */
export const signOutAfter = async (revokeToken: () => Promise<void>): Promise<void> => {
  const { user } = useSession.getState()
  await revokeToken()
  if (user) {
    await clearSession(user.id, 'signOut')
  }
}

/** Works offline too; the token is then deleted from the phone but not revoked. */
export const signOut = (): Promise<void> => signOutAfter(() => revokeSession().catch(() => {}))

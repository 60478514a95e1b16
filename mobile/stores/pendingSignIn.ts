/** The system can end the app while the user reads the sign-in code in their mail app. */
import AsyncStorage from '@react-native-async-storage/async-storage'

import { requestSignInCode } from '@/services/authService'

const STORAGE_KEY = 'session/pendingSignIn'
const CODE_LIFETIME_MS = 10 * 60_000

interface PendingSignIn {
  email: string
  expiresAtMs: number
}

export const sendSignInCode = async (email: string): Promise<void> => {
  await requestSignInCode({ email })
  const pendingSignIn: PendingSignIn = { email, expiresAtMs: Date.now() + CODE_LIFETIME_MS }
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(pendingSignIn))
}

export const clearPendingSignIn = (): Promise<void> => AsyncStorage.removeItem(STORAGE_KEY)

/** Resolves to the address whose code is still valid, or null. */
export const readPendingEmail = async (): Promise<string | null> => {
  const json = await AsyncStorage.getItem(STORAGE_KEY)
  const pendingSignIn = json ? (JSON.parse(json) as PendingSignIn) : null
  if (pendingSignIn && pendingSignIn.expiresAtMs > Date.now()) {
    return pendingSignIn.email
  }
  await clearPendingSignIn()
  return null
}

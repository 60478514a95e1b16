import Constants from 'expo-constants'
import * as NativePasskeys from 'react-native-passkeys'

import type { Schemas } from '@/services/apiTypes'

export type PasskeyFailure = 'cancelled' | 'alreadyRegistered' | 'noPasskey' | 'failed'

export type PasskeyResult<TCredential> = { credential: TCredential } | { failure: PasskeyFailure }

/** The platform's authenticator. Options and credentials are in WebAuthn's JSON form. */
export interface Passkeys {
  isSupported: () => boolean
  getDeviceName: () => string
  createCredential: (
    options: Schemas['PasskeyCreationOptions'],
  ) => Promise<PasskeyResult<Schemas['RegistrationCredential']>>
  getCredential: (
    options: Schemas['PasskeyRequestOptions'],
  ) => Promise<PasskeyResult<Schemas['AuthenticationCredential']>>
}

// react-native-passkeys names the cause in the code on iOS and in the message on Android.
const FAILURE_PATTERNS: [RegExp, PasskeyFailure][] = [
  [/User.?Cancelled/i, 'cancelled'],
  // A minified Android build renames the error's class, so the system's own text counts too.
  [/InvalidStateError|excluded credentials/, 'alreadyRegistered'],
  [/NoCredentials/, 'noPasskey'],
]

const classifyFailure = ({ code, message }: { code?: string; message?: string }): PasskeyFailure =>
  FAILURE_PATTERNS.find(([pattern]) => pattern.test(`${code} ${message}`))?.[1] ?? 'failed'

const toResult = <T>(request: Promise<T | null>): Promise<PasskeyResult<T>> =>
  request.then(
    (credential) => (credential ? { credential } : { failure: 'cancelled' }),
    (error) => ({ failure: classifyFailure(error) }),
  )

export const nativePasskeys: Passkeys = {
  isSupported: NativePasskeys.isSupported,
  getDeviceName: () => Constants.deviceName ?? '',
  createCredential: (options) => toResult(NativePasskeys.create(options)),
  getCredential: (options) => toResult(NativePasskeys.get(options)),
}

import type { PasskeyFailure, PasskeyResult, Passkeys } from '@/device/passkeys'

// A browser reports a cancellation and a missing passkey alike, as NotAllowedError.
const FAILURE_BY_ERROR_NAME: Record<string, PasskeyFailure> = {
  NotAllowedError: 'cancelled',
  InvalidStateError: 'alreadyRegistered',
}

const toResult = <T>(request: Promise<Credential | null>): Promise<PasskeyResult<T>> =>
  request.then(
    (credential) => ({ credential: (credential as PublicKeyCredential).toJSON() as T }),
    (error: Error) => ({ failure: FAILURE_BY_ERROR_NAME[error.name] ?? 'failed' }),
  )

export const passkeysStandIn: Passkeys = {
  isSupported: () => 'PublicKeyCredential' in window,
  getDeviceName: () => 'Browser',
  createCredential: (options) =>
    toResult(
      navigator.credentials.create({
        publicKey: PublicKeyCredential.parseCreationOptionsFromJSON(options),
      }),
    ),
  getCredential: (options) =>
    toResult(
      navigator.credentials.get({
        publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(options),
      }),
    ),
}

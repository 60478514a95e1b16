import type { PasskeyFailure } from '@/device/passkeys'
import { getDevice } from '@/device/registry'
import { MAX_SINGLE_LINE_LENGTH } from '@/models/fields'
import {
  deletePasskey,
  fetchPasskeys,
  registerPasskey,
  requestRegistrationOptions,
  requestSignInOptions,
  verifyPasskey,
} from '@/services/passkeyService'
import type { Passkey } from '@/services/passkeyService'
import { ignoreNotFound } from '@/stores/collection'
import { createRecordCache } from '@/stores/recordCache'
import { startSession } from '@/stores/session'
import { truncateText } from '@/utils/text'

export type PasskeyOutcome = 'succeeded' | PasskeyFailure

const cache = createRecordCache<Passkey>('passkeys')

export const useHasLoadedPasskeys = cache.useHasLoaded

export const usePasskeys = (): Passkey[] =>
  Object.values(cache.useRecordById()).sort(
    (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt),
  )

export const refreshPasskeys = (): Promise<void> => cache.refresh(fetchPasskeys)

export const addPasskey = async (): Promise<PasskeyOutcome> => {
  const { passkeys } = getDevice()
  const result = await passkeys.createCredential(await requestRegistrationOptions())
  if ('failure' in result) {
    return result.failure
  }
  const deviceName = truncateText(passkeys.getDeviceName(), MAX_SINGLE_LINE_LENGTH)
  await cache.putRecord(await registerPasskey({ credential: result.credential, deviceName }))
  return 'succeeded'
}

export const removePasskey = async (id: string): Promise<void> => {
  // A 404 means that another phone has removed it already.
  await deletePasskey(id).catch(ignoreNotFound)
  await cache.removeRecords([id])
}

export const signInWithPasskey = async (): Promise<PasskeyOutcome> => {
  const result = await getDevice().passkeys.getCredential(await requestSignInOptions())
  if ('failure' in result) {
    return result.failure
  }
  await startSession(await verifyPasskey({ credential: result.credential }))
  return 'succeeded'
}

import { apiClient, fetchAllPages } from '@/services/apiClient'
import type { Schemas } from '@/services/apiTypes'

export type Passkey = Schemas['PasskeyResponse']

export const fetchPasskeys = (): Promise<Passkey[]> => fetchAllPages('/passkeys')

export const requestRegistrationOptions = async (): Promise<Schemas['PasskeyCreationOptions']> =>
  (await apiClient.post('/passkeys/options')).data

export const registerPasskey = async (body: Schemas['AddPasskeyRequest']): Promise<Passkey> =>
  (await apiClient.post('/passkeys', body)).data

export const deletePasskey = async (id: string): Promise<void> => {
  await apiClient.delete(`/passkeys/${id}`)
}

export const requestSignInOptions = async (): Promise<Schemas['PasskeyRequestOptions']> =>
  (await apiClient.post('/auth/passkey/options')).data

export const verifyPasskey = async (
  body: Schemas['PasskeySignInRequest'],
): Promise<Schemas['SignInResponse']> => (await apiClient.post('/auth/passkey', body)).data

import { apiClient } from '@/services/apiClient'
import type { Schemas } from '@/services/apiTypes'

export const requestSignInCode = async (body: Schemas['CodeRequest']): Promise<void> => {
  await apiClient.post('/auth/code', body)
}

export const verifySignInCode = async (
  body: Schemas['VerifyRequest'],
): Promise<Schemas['SignInResponse']> => (await apiClient.post('/auth/verify', body)).data

export const revokeSession = async (): Promise<void> => {
  await apiClient.delete('/auth/session')
}

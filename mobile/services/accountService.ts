import { apiClient } from '@/services/apiClient'
import type { Schemas, User } from '@/services/apiTypes'

export const fetchAccount = async (): Promise<User> => (await apiClient.get('/account')).data

export const updateAccount = async (changes: Schemas['AccountUpdate']): Promise<User> =>
  (await apiClient.patch('/account', changes)).data

export const deleteAccount = async (): Promise<void> => {
  await apiClient.delete('/account')
}

import { apiClient } from '@/services/apiClient'
import type { User } from '@/services/apiTypes'

export const fetchAccount = async (): Promise<User> => (await apiClient.get('/account')).data

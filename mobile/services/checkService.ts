import { apiClient, fetchAllPages } from '@/services/apiClient'
import type { Schemas } from '@/services/apiTypes'

export type Check = Schemas['CheckResponse']
export type CheckItem = Schemas['CheckItemResponse']
export type CheckItemUpdate = Schemas['CheckItemUpdateRequest']
export type CheckCategory = CheckItem['category']
export type CheckItemStatus = CheckItem['status']

export const fetchChecks = (): Promise<Check[]> => fetchAllPages('/checks')

export const postCheck = async (body: Schemas['CheckCreateRequest']): Promise<Check> =>
  (await apiClient.post('/checks', body)).data

export const patchCheck = async (
  checkId: string,
  body: Schemas['CheckUpdateRequest'],
): Promise<Check> => (await apiClient.patch(`/checks/${checkId}`, body)).data

export const patchCheckItem = async (
  checkId: string,
  itemKey: string,
  body: CheckItemUpdate,
): Promise<CheckItem> => (await apiClient.patch(`/checks/${checkId}/items/${itemKey}`, body)).data

export const deleteCheck = async (checkId: string): Promise<void> => {
  await apiClient.delete(`/checks/${checkId}`)
}

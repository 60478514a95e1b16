import { apiClient, fetchAllPages } from '@/services/apiClient'
import type { Schemas } from '@/services/apiTypes'

export type Transfer = Schemas['TransferResponse']
export type TransferPreview = Schemas['TransferPreview']

export const fetchTransfers = (): Promise<Transfer[]> => fetchAllPages('/transfers')

export const postTransfer = async (body: Schemas['TransferCreateRequest']): Promise<Transfer> =>
  (await apiClient.post('/transfers', body)).data

export const postTransferRequest = async (): Promise<Transfer> =>
  (await apiClient.post('/transfers/requests')).data

export const fetchTransferPreview = async (transferCode: string): Promise<TransferPreview> =>
  (await apiClient.post('/transfers/preview', { transferCode })).data

export const postRedeem = async (
  body: Schemas['RedeemRequest'],
): Promise<Schemas['RedeemResponse']> => (await apiClient.post('/transfers/redeem', body)).data

export const deleteTransfer = async (transferId: string): Promise<void> => {
  await apiClient.delete(`/transfers/${transferId}`)
}

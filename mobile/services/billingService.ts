import { apiClient } from '@/services/apiClient'
import type { Schemas } from '@/services/apiTypes'

export type BillingStatus = Schemas['BillingStatus']
export type StoreName = Schemas['ReceiptRequest']['store']

export const fetchBillingStatus = async (): Promise<BillingStatus> =>
  (await apiClient.get('/billing/status')).data

export const redeemReceipt = async (body: Schemas['ReceiptRequest']): Promise<BillingStatus> =>
  (await apiClient.post('/billing/receipts', body)).data

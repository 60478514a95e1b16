/** Transfers need a connection, so nothing here is queued. The cache serves reading only. */
import { useMemo } from 'react'

import type { Schemas } from '@/services/apiTypes'
import {
  deleteTransfer,
  fetchTransferPreview,
  fetchTransfers,
  postRedeem,
  postTransfer,
  postTransferRequest,
} from '@/services/transferService'
import type { Transfer, TransferPreview } from '@/services/transferService'
import { ignoreNotFound } from '@/stores/collection'
import { createRecordCache } from '@/stores/recordCache'
import { refreshServiceBook } from '@/stores/serviceEntries'

const transferCache = createRecordCache<Transfer>('transfers')

export const refreshTransfers = (): Promise<void> => transferCache.refresh(fetchTransfers)

export const useTransfer = (transferId: string | undefined): Transfer | undefined =>
  transferCache.useRecordById((records) => (transferId ? records[transferId] : undefined))

/** Oldest first. */
export const useTransfers = (): Transfer[] => {
  const recordById = transferCache.useRecordById()
  return useMemo(
    () =>
      Object.values(recordById).sort((a, b) => Date.parse(a.expiresAt) - Date.parse(b.expiresAt)),
    [recordById],
  )
}

/** The transfers that wait for a redeem. A cached one can have expired since the last refresh. */
export const useOpenTransfers = (direction: Transfer['direction']): Transfer[] =>
  useTransfers().filter(
    (transfer) =>
      transfer.direction === direction &&
      transfer.status === 'open' &&
      Date.parse(transfer.expiresAt) > Date.now(),
  )

const cacheTransfer = async (transfer: Transfer): Promise<Transfer> => {
  await transferCache.putRecord(transfer)
  return transfer
}

export const sendHistory = async (body: Schemas['TransferCreateRequest']): Promise<Transfer> =>
  cacheTransfer(await postTransfer(body))

export const requestHistory = async (): Promise<Transfer> =>
  cacheTransfer(await postTransferRequest())

export const revokeTransfer = async (transferId: string): Promise<void> => {
  await deleteTransfer(transferId).catch(ignoreNotFound)
  await transferCache.removeRecords([transferId])
}

/** Refreshes the book too, because the preview can name a vehicle that is not cached yet. */
export const previewTransfer = async (transferCode: string): Promise<TransferPreview> => {
  const [preview] = await Promise.all([fetchTransferPreview(transferCode), refreshServiceBook()])
  return preview
}

/** Resolves to the receiving vehicle's ID once it is cached with its entries. Safe to repeat. */
export const redeemTransfer = async (body: Schemas['RedeemRequest']): Promise<string> => {
  const { vehicleId } = await postRedeem(body)
  await Promise.all([refreshServiceBook(), refreshTransfers()])
  return vehicleId
}

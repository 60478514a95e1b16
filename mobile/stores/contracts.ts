/** The server's last known state of the user's contracts. Queued edits are in contractEdits.ts. */
import { create } from 'zustand'
import { useShallow } from 'zustand/shallow'

import { ApiError } from '@/services/ApiError'
import type { Schemas } from '@/services/apiTypes'
import { fetchContract, fetchContracts } from '@/services/contractService'
import type { Contract, ContractSummary } from '@/services/contractTypes'
import { applyFieldUpdate } from '@/stores/contractEvents'
import type { QueuedWrite } from '@/stores/queuedWrite'
import { createRecordCache } from '@/stores/recordCache'
import { recordServerTime } from '@/stores/serverClock'
import { createUserStore } from '@/stores/userStore'
import { useQueuedWrites } from '@/stores/writeQueue'

export const FIELD_EDIT_WRITE_TYPE = 'contractField'

const contractStore = createUserStore<Contract>('contracts')
const clearedSignatureNotices = createUserStore<true>('clearedSignatureNotices')
const useIsGoneById = create<Record<string, boolean>>(() => ({}))
// The revision up to which no change is missing. `Contract.revision` also advances past a lost event.
const syncedRevisionById = new Map<string, number>()

export const contractSummaries = createRecordCache<ContractSummary>('contractSummaries')

export const getContract = (id: string): Contract | undefined => contractStore.getEntries()[id]

/** Re-renders on every change, each keystroke of either party included. */
export const useContract = (id: string): Contract | undefined =>
  contractStore.useEntries((contracts) => contracts[id])

/** Re-renders only when the result of `select` changes by shallow comparison. */
export const useContractSelector = <T>(
  id: string,
  select: (contract: Contract) => T,
): T | undefined =>
  contractStore.useEntries(useShallow((contracts) => contracts[id] && select(contracts[id])))

/** Whether the contract was deleted, or the user was removed from it, since the app started. */
export const useIsContractGone = (id: string): boolean =>
  useIsGoneById((isGoneById) => isGoneById[id] ?? false)

export const isPendingEdit = (write: QueuedWrite): boolean =>
  write.type === FIELD_EDIT_WRITE_TYPE && !write.refusal

const hasPendingEdits = (writes: QueuedWrite[], id: string): boolean =>
  writes.some((write) => write.partitionKey === id && isPendingEdit(write))

/** Whether an edit still has to reach the server. A refused edit never will, so it is excluded. */
export const useHasPendingEdits = (id: string): boolean =>
  useQueuedWrites((writes) => hasPendingEdits(writes, id))

/** Resolves once the server has acknowledged or refused each edit of the contract. */
export const waitForPendingEdits = (id: string): Promise<void> =>
  new Promise((resolve) => {
    const resolveIfSent = (writes: QueuedWrite[]): void => {
      if (!hasPendingEdits(writes, id)) {
        unsubscribe()
        resolve()
      }
    }
    const unsubscribe = useQueuedWrites.subscribe(resolveIfSent)
    resolveIfSent(useQueuedWrites.getState())
  })

/** Whether a change has cleared a signature, and nobody has signed since. */
export const useHasClearedSignatures = (id: string): boolean =>
  clearedSignatureNotices.useEntries((notices) => id in notices)

export const dismissClearedSignatures = (id: string): Promise<void> =>
  clearedSignatureNotices.removeEntries([id])

const updateClearedNotice = async (previous: Contract, next: Contract): Promise<void> => {
  // An amendment clears the signatures of a locked stage, and has a notice of its own.
  const signedStages = next.signatures.map(({ stage }) => stage)
  const isCleared = previous.signatures.some(
    ({ stage }) => !previous.lockedStages.includes(stage) && !signedStages.includes(stage),
  )
  if (next.signatures.length > previous.signatures.length) {
    await dismissClearedSignatures(next.id)
  } else if (isCleared) {
    await clearedSignatureNotices.putEntries({ [next.id]: true })
  }
}

const putContract = async (contract: Contract): Promise<void> => {
  const previous = getContract(contract.id)
  await Promise.all([
    contractStore.putEntries({ [contract.id]: contract }),
    previous && updateClearedNotice(previous, contract),
  ])
}

/** Applies `update` to the cached contract, if there is one. */
export const updateContract = async (
  id: string,
  update: (contract: Contract) => Contract,
): Promise<void> => {
  const contract = getContract(id)
  if (contract) {
    await putContract(update(contract))
  }
}

/** Stores the broadcast or the acknowledgement of an edit. */
export const storeFieldUpdate = (event: Schemas['FieldUpdatedEvent']): Promise<void> => {
  if (syncedRevisionById.get(event.contractId) === event.revision - 1) {
    syncedRevisionById.set(event.contractId, event.revision)
  }
  return updateContract(event.contractId, (contract) => applyFieldUpdate(contract, event))
}

/** Whether every change up to `revision` has reached the phone. */
export const isContractSynced = (id: string, revision: number): boolean =>
  revision <= (syncedRevisionById.get(id) ?? -1)

const putResponse = async (contract: Contract): Promise<void> => {
  useIsGoneById.setState({ [contract.id]: false })
  syncedRevisionById.set(contract.id, contract.revision)
  await Promise.all([
    recordServerTime(contract.serverTime),
    putContract(contract),
    // A contract has every property of its summary. The next list refresh drops the others.
    contractSummaries.putRecord(contract),
  ])
}

const isStale = ({ id, revision }: Contract): boolean => revision < (getContract(id)?.revision ?? 0)

/** Stores a response that has just arrived, unless a later revision is known already. */
export const storeContract = async (contract: Contract): Promise<void> => {
  if (!isStale(contract)) {
    await putResponse(contract)
  }
}

/** Removes the contract from the phone. */
export const evictContract = async (id: string): Promise<void> => {
  useIsGoneById.setState({ [id]: true })
  await Promise.all([
    contractStore.removeEntries([id]),
    contractSummaries.removeRecords([id]),
    dismissClearedSignatures(id),
  ])
}

/** Pulls the contract. A 404 evicts it and rejects. */
export const refreshContract = async (id: string): Promise<void> => {
  const revisionAtStart = getContract(id)?.revision
  const contract = await fetchContract(id).catch(async (error: unknown) => {
    if (error instanceof ApiError && error.status === 404) {
      await evictContract(id)
    }
    throw error
  })
  // An event overtook the response. The event is partial, so the pull has to be repeated.
  const isOvertaken = isStale(contract) && getContract(id)?.revision !== revisionAtStart
  await (isOvertaken ? refreshContract(id) : putResponse(contract))
}

export const refreshContracts = async (): Promise<void> => {
  await contractSummaries.refresh(fetchContracts)
  const summaryById = contractSummaries.useRecordById.getState()
  const unlistedIds = Object.keys(contractStore.getEntries()).filter((id) => !(id in summaryById))
  await Promise.all(unlistedIds.map(evictContract))
}

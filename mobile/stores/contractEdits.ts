/** Field edits: shown at once, persisted in the write queue, and sent over the socket. */
import { useShallow } from 'zustand/shallow'

import i18n from '@/lang/i18n'
import type { Schemas } from '@/services/apiTypes'
import type { ContractFieldKey, FieldValues } from '@/services/contractTypes'
import { sendRequest } from '@/stores/contractConnection'
import { FIELD_EDIT_WRITE_TYPE, getContract, storeFieldUpdate } from '@/stores/contracts'
import type { QueuedWrite } from '@/stores/queuedWrite'
import { getServerTimeMs } from '@/stores/serverClock'
import { defineWriteType, discardWrites, useQueuedWrites } from '@/stores/writeQueue'

export type FieldEdit = QueuedWrite<Schemas['FieldUpdateRequest']>

const fieldEditType = defineWriteType<Schemas['FieldUpdateRequest'], Schemas['FieldUpdateSuccess']>(
  {
    type: FIELD_EDIT_WRITE_TYPE,
    send: (request) => sendRequest('field:update', request),
    onAcknowledged: storeFieldUpdate,
    describe: ({ fieldKey }) =>
      i18n.t('contract.editDescription', { label: i18n.t(`contractFields.labels.${fieldKey}`) }),
  },
)

const selectContractEdits = (writes: QueuedWrite[], contractId: string): FieldEdit[] =>
  writes.filter(fieldEditType.matches).filter(({ partitionKey }) => partitionKey === contractId)

const selectFieldEdits = (
  writes: QueuedWrite[],
  contractId: string,
  fieldKey: ContractFieldKey | undefined,
): FieldEdit[] =>
  selectContractEdits(writes, contractId).filter(({ payload }) => payload.fieldKey === fieldKey)

/** Queues `value`, replacing the field's earlier edit, whether that is waiting or was refused. */
export const editField = (
  contractId: string,
  fieldKey: ContractFieldKey,
  value: string,
): Promise<void> => {
  const earlierEdits = selectFieldEdits(useQueuedWrites.getState(), contractId, fieldKey)
  const storedField = getContract(contractId)?.fields[fieldKey]
  const knownVersions = [storedField ?? [], earlierEdits.map(({ payload }) => payload)].flat()
  // The last write wins, so an edit must be later than every version that it replaces.
  const updatedAtMs = Math.max(
    getServerTimeMs(),
    ...knownVersions.map(({ updatedAt }) => Date.parse(updatedAt) + 1),
  )
  return fieldEditType.enqueue(
    {
      partitionKey: contractId,
      recordId: `${contractId}/${fieldKey}`,
      payload: { contractId, fieldKey, value, updatedAt: new Date(updatedAtMs).toISOString() },
    },
    earlierEdits,
  )
}

/** Returns the field's latest queued edit. Its `refusal` is that of any edit holding it back. */
export const useFieldEdit = (
  contractId: string,
  fieldKey: ContractFieldKey | undefined,
): FieldEdit | undefined =>
  useQueuedWrites(
    useShallow((writes) => {
      const edits = selectFieldEdits(writes, contractId, fieldKey)
      const latestEdit = edits.at(-1)
      return latestEdit && { ...latestEdit, refusal: edits.find(({ refusal }) => refusal)?.refusal }
    }),
  )

/** Returns the latest queued value of each field for which `isIncluded` holds. */
export const useQueuedValues = (
  contractId: string,
  isIncluded: (edit: FieldEdit) => boolean,
): FieldValues =>
  useQueuedWrites(
    useShallow((writes) =>
      Object.fromEntries(
        selectContractEdits(writes, contractId)
          .filter(isIncluded)
          .map(({ payload }) => [payload.fieldKey, payload.value]),
      ),
    ),
  )

export const discardFieldEdits = (contractId: string, fieldKey: ContractFieldKey): Promise<void> =>
  discardWrites(selectFieldEdits(useQueuedWrites.getState(), contractId, fieldKey))

export const discardContractEdits = (contractId: string): Promise<void> =>
  discardWrites(selectContractEdits(useQueuedWrites.getState(), contractId))

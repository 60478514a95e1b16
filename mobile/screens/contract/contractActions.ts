/** The actions that ask for confirmation and need a connection. */
import i18n from '@/lang/i18n'
import {
  cancelContract,
  deleteContract,
  discardAmendment,
  removeGuest,
  startAmendment,
  switchToLive,
} from '@/services/contractService'
import { discardContractEdits } from '@/stores/contractEdits'
import { evictContract, storeContract } from '@/stores/contracts'
import { requestConfirmation } from '@/stores/dialog'

const PERFORM_BY_ACTION = {
  amend: (id: string) => startAmendment(id).then(storeContract),
  discardAmendment: (id: string) => discardAmendment(id).then(storeContract),
  switchToLive: (id: string) => switchToLive(id).then(storeContract),
  removeGuest: (id: string) => removeGuest(id).then(storeContract),
  cancel: async (id: string) => {
    await storeContract(await cancelContract(id))
    await discardContractEdits(id)
  },
  delete: async (id: string) => {
    await deleteContract(id)
    await Promise.all([discardContractEdits(id), evictContract(id)])
  },
}

export type ConfirmedAction = keyof typeof PERFORM_BY_ACTION

export const isDestructiveAction = (action: ConfirmedAction): boolean =>
  action !== 'amend' && action !== 'switchToLive'

/** Resolves to whether the user confirmed `action` and it was performed. */
export const confirmContractAction = async (
  contractId: string,
  action: ConfirmedAction,
): Promise<boolean> => {
  const isConfirmed = await requestConfirmation({
    title: i18n.t(`contract.actions.${action}.question`),
    message: i18n.t(`contract.actions.${action}.consequence`),
    confirmLabel: i18n.t(`contract.actions.${action}.label`),
    cancelLabel: i18n.t('contract.actions.decline'),
    isDestructive: isDestructiveAction(action),
  })
  if (isConfirmed) {
    await PERFORM_BY_ACTION[action](contractId)
  }
  return isConfirmed
}

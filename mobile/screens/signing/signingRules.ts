import type { Contract, ContractRole, ContractStage } from '@/services/contractTypes'

/** The roles that sign on this phone and have not signed `stage` yet. */
export const listUnsignedRoles = (contract: Contract, stage: ContractStage): ContractRole[] =>
  contract.editableRoles.filter(
    (role) => !contract.signatures.some((s) => s.stage === stage && s.role === role),
  )

export const findMissingOwnField = (contract: Contract) =>
  contract.missingFieldKeys.find((key) => contract.editableFieldKeys.includes(key))

/** Returns why the pad's Confirm is unavailable, or null. */
export const findSigningBlocker = (
  contract: Contract,
  { isOnline, hasPendingEdits }: { isOnline: boolean; hasPendingEdits: boolean },
) => {
  if (!isOnline) {
    return 'offline'
  }
  if (hasPendingEdits) {
    return 'pendingEdits'
  }
  if (contract.mode === 'live' && !contract.hasGuest) {
    return 'guestMissing'
  }
  return contract.missingFieldKeys.length > 0 ? 'fieldsMissing' : null
}

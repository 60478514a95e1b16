import type {
  Contract,
  ContractFieldKey,
  ContractRole,
  ContractStage,
} from '@/services/contractTypes'

export const getOppositeRole = (role: ContractRole): ContractRole =>
  role === 'seller' ? 'buyer' : 'seller'

export const findMissingOwnField = (contract: Contract): ContractFieldKey | undefined =>
  contract.missingFieldKeys.find((key) => contract.editableFieldKeys.includes(key))

/** Returns the role that has signed the open stage. A second signature would close the stage. */
export const findSignerRole = ({ signatures, activeStage }: Contract): ContractRole | undefined =>
  signatures.find(({ stage }) => stage === activeStage)?.role

/** Returns the role that signs next on this phone, or undefined if only the other party can. */
export const findNextSignerRole = (contract: Contract): ContractRole | undefined =>
  contract.editableRoles.find((role) => role !== findSignerRole(contract))

export const findSignedVersion = ({ signedVersions }: Contract, stage: ContractStage) =>
  signedVersions.findLast((version) => version.stage === stage)

/** Unlike `activeStage`, also true during an amendment and after a party's account deletion. */
export const isHandoverOutstanding = (contract: Contract): boolean =>
  contract.fields['agreements.handoverTiming']?.value === 'later' &&
  !findSignedVersion(contract, 'handover')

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

/** Pure functions that apply a socket event to a cached contract. */
import type { Schemas } from '@/services/apiTypes'
import type { Contract } from '@/services/contractTypes'

/** Events can arrive out of order: `updatedAt` orders a field, `revision` the derived values. */
export const applyFieldUpdate = (
  contract: Contract,
  event: Schemas['FieldUpdatedEvent'],
): Contract => {
  const { fieldKey, value, role, updatedBy, updatedAt, displayValue } = event
  const knownField = contract.fields[fieldKey]
  const isFieldStale = knownField && Date.parse(knownField.updatedAt) > Date.parse(updatedAt)
  const fields = isFieldStale
    ? contract.fields
    : { ...contract.fields, [fieldKey]: { value, role, updatedBy, updatedAt, displayValue } }
  if (event.revision < contract.revision) {
    return { ...contract, fields }
  }
  return {
    ...contract,
    fields,
    revision: event.revision,
    visibleFieldKeys: event.visibleFieldKeys,
    missingFieldKeys: event.missingFieldKeys,
    fieldErrors: event.fieldErrors,
    fieldWarnings: event.fieldWarnings,
    progress: event.progress,
    sectionProgress: event.sectionProgress,
    priceCents: event.priceCents,
    depositCents: event.depositCents,
    balanceCents: event.balanceCents,
  }
}

export const applyClearedSignatures = (
  contract: Contract,
  { stage, revision }: Schemas['SignaturesClearedEvent'],
): Contract => ({
  ...contract,
  revision: Math.max(contract.revision, revision),
  signatures: contract.signatures.filter((signature) => signature.stage !== stage),
})

/** The rest of the change comes with the pull that follows the event. */
export const applyStatusChange = (
  contract: Contract,
  { revision }: Schemas['StatusChangedEvent'],
): Contract => ({ ...contract, revision: Math.max(contract.revision, revision) })

import type { Schemas } from '@/services/apiTypes'
import { usePartiesByContractId } from '@/stores/contractConnection'
import { useContractSelector } from '@/stores/contracts'

/** Selects from the other party's presence, which is undefined while they are away. */
export const useCounterpartyPresence = <T>(
  contractId: string,
  select: (presence: Schemas['PartyPresence'] | undefined) => T,
): T => {
  const ownRole = useContractSelector(contractId, (contract) => contract.ownRole)
  return usePartiesByContractId((partiesByContractId) =>
    select(partiesByContractId[contractId]?.find(({ role }) => role !== ownRole)),
  )
}

import { useCallback } from 'react'

import { useFetched } from '@/hooks/useFetched'
import type { RefreshState } from '@/hooks/useRefresh'
import { fetchContractContent } from '@/services/contractService'
import type { ContractContent, ContractStage } from '@/services/contractTypes'
import { useContractSelector } from '@/stores/contracts'

/** The current content of a stage, fetched again whenever the contract changes. */
export const useContractContent = (
  contractId: string,
  stage: ContractStage,
): [ContractContent | undefined, RefreshState] => {
  const revision = useContractSelector(contractId, (contract) => contract.revision)

  return useFetched(
    useCallback(() => fetchContractContent(contractId, stage), [contractId, stage]),
    revision,
  )
}

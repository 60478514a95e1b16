import { useCallback } from 'react'

import { useFetched } from '@/hooks/useFetched'
import type { RefreshState } from '@/hooks/useRefresh'
import { fetchContractContent } from '@/services/contractService'
import type { ContractContent, ContractStage } from '@/services/contractTypes'
import { useIsOnline } from '@/stores/connectivity'
import { useContractSelector, useHasPendingEdits } from '@/stores/contracts'

/** The current content of a stage, fetched again whenever the contract changes. */
export const useContractContent = (
  contractId: string,
  stage: ContractStage,
): [ContractContent | undefined, RefreshState] => {
  const revision = useContractSelector(contractId, (contract) => contract.revision)
  const isOnline = useIsOnline()
  // Content fetched now would lack the user's own last keystrokes.
  const isSendingEdits = useHasPendingEdits(contractId) && isOnline

  return useFetched(
    useCallback(
      async () => (isSendingEdits ? undefined : fetchContractContent(contractId, stage)),
      [contractId, stage, isSendingEdits],
    ),
    revision,
  )
}

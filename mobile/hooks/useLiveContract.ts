import { useEffect } from 'react'

import { subscribeToContract, useConnectionStatus } from '@/stores/contractConnection'

/** Keeps the stored contract current while mounted. Returns whether the socket is connected. */
export const useLiveContract = (contractId: string): boolean => {
  useEffect(() => subscribeToContract(contractId), [contractId])
  return useConnectionStatus((status) => status === 'connected')
}

/** Unlike `!useLiveContract(id)`, false during the first attempt, so that no banner flashes. */
export const useIsConnectionInterrupted = (): boolean =>
  useConnectionStatus((status) => status === 'interrupted')

import { randomUUID } from 'expo-crypto'

import type { ContractPreset } from '@/navigation/contractScreens'
import { requirePremium } from '@/navigation/requirePremium'
import { navigationRef } from '@/navigation/stack'
import type { Schemas } from '@/services/apiTypes'
import { createContract } from '@/services/contractService'
import type { ContractRole } from '@/services/contractTypes'
import { storeContract } from '@/stores/contracts'
import { confirmDisclaimer } from '@/stores/disclaimer'

interface ContractOptions extends ContractPreset {
  hostRole: ContractRole
  mode: Schemas['ContractMode']
  /** Pass the same ID when repeating a failed call, so that a lost response creates no duplicate. */
  id?: string
}

/** Opens the screen that asks for role and mode, after the paywall if necessary. */
export const openNewContract = async (preset?: ContractPreset): Promise<void> => {
  if (await requirePremium()) {
    navigationRef.navigate('NewContract', preset)
  }
}

/** Creates a contract. Resolves to its ID, or to null if paywall or disclaimer was declined. */
export const startContract = async ({
  id = randomUUID(),
  ...options
}: ContractOptions): Promise<string | null> => {
  if (!(await requirePremium()) || !(await confirmDisclaimer('contract'))) {
    return null
  }
  const contract = await createContract({ id, ...options })
  await storeContract(contract)
  return contract.id
}

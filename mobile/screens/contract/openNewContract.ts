import type { ContractPreset } from '@/navigation/contractScreens'
import { requirePremium } from '@/navigation/requirePremium'
import { navigationRef } from '@/navigation/stack'

/** Opens the screen that asks for role and mode, after the paywall if necessary. */
export const openNewContract = async (preset?: ContractPreset): Promise<void> => {
  if (await requirePremium()) {
    navigationRef.navigate('NewContract', preset)
  }
}

import { requirePremium } from '@/navigation/requirePremium'
import { navigationRef } from '@/navigation/stack'
import { confirmDisclaimer } from '@/stores/disclaimer'

export const startNewCheck = async (): Promise<void> => {
  if ((await requirePremium()) && (await confirmDisclaimer('check'))) {
    navigationRef.navigate('CheckSetup')
  }
}

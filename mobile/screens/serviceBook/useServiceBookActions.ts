import { useNavigation } from '@react-navigation/native'

import { requirePremium } from '@/navigation/requirePremium'

interface ServiceBookActions {
  addEntry: () => Promise<void>
  exportHistory: () => Promise<void>
  sendHistory: () => Promise<void>
}

/** Each action opens its screen, after the paywall for a user without premium. */
export const useServiceBookActions = (vehicleId: string): ServiceBookActions => {
  const navigation = useNavigation()

  const openPremiumScreen = async (
    name: 'ServiceEntryForm' | 'ExportHistory' | 'SendHistory',
  ): Promise<void> => {
    if (await requirePremium()) {
      navigation.navigate(name, { vehicleId })
    }
  }

  return {
    addEntry: () => openPremiumScreen('ServiceEntryForm'),
    exportHistory: () => openPremiumScreen('ExportHistory'),
    sendHistory: () => openPremiumScreen('SendHistory'),
  }
}

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import ContractCard from '@/screens/contract/ContractCard'
import { openNewContract } from '@/screens/contract/openNewContract'
import type { ToolSource } from '@/screens/tools/toolSource'
import { contractSummaries, refreshContracts } from '@/stores/contracts'

export const useContractTools = (): ToolSource => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const contractById = contractSummaries.useRecordById()
  const hasLoaded = contractSummaries.useHasLoaded()

  return {
    actions: [
      {
        icon: 'file-sign',
        title: t('contract.new.title'),
        subtitle: t('contract.new.subtitle'),
        onPress: () => openNewContract(),
      },
      {
        icon: 'account-arrow-right-outline',
        tone: 'buyer',
        title: t('contract.join.title'),
        subtitle: t('contract.join.subtitle'),
        onPress: () => navigation.navigate('JoinContract'),
      },
    ],
    items: Object.values(contractById).map((contract) => ({
      id: contract.id,
      isFinished: contract.activeStage === null,
      createdAt: contract.createdAt,
      card: <ContractCard contract={contract} />,
    })),
    hasLoaded,
    refresh: refreshContracts,
  }
}

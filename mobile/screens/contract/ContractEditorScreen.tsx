import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'

import EmptyState from '@/components/EmptyState'
import LoadingState from '@/components/LoadingState'
import Screen from '@/components/Screen'
import { useLiveContract } from '@/hooks/useLiveContract'
import { useRefresh } from '@/hooks/useRefresh'
import type { ScreenProps } from '@/navigation/types'
import ContractEditor from '@/screens/contract/editor/ContractEditor'
import {
  refreshCatalogue,
  refreshContract,
  useCatalogue,
  useContractSelector,
  useIsContractGone,
} from '@/stores/contracts'

const ContractEditorScreen = ({ navigation, route }: ScreenProps<'ContractEditor'>) => {
  const { t } = useTranslation()
  const { contractId } = route.params
  const catalogue = useCatalogue()
  const isCached = useContractSelector(contractId, () => true)
  const isGone = useIsContractGone(contractId)
  const refreshState = useRefresh(
    useCallback(() => Promise.all([refreshContract(contractId), refreshCatalogue()]), [contractId]),
  )
  useLiveContract(contractId)

  if (isCached && catalogue) {
    return <ContractEditor key={contractId} params={route.params} catalogue={catalogue} />
  }
  return (
    <Screen title={t('contract.title')}>
      {isGone ? (
        <EmptyState
          icon="file-remove-outline"
          tone="neutral"
          title={t('contract.gone.title')}
          message={t('contract.gone.message')}
          action={{ label: t('contract.gone.action'), onPress: () => navigation.popToTop() }}
        />
      ) : (
        <LoadingState refreshState={refreshState} />
      )}
    </Screen>
  )
}

export default ContractEditorScreen

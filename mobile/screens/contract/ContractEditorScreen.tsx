import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'

import MissingRecordScreen from '@/components/MissingRecordScreen'
import { useLiveContract } from '@/hooks/useLiveContract'
import { useRefresh } from '@/hooks/useRefresh'
import type { ScreenProps } from '@/navigation/types'
import ContractEditor from '@/screens/contract/editor/ContractEditor'
import { refreshCatalogue, useCatalogue } from '@/stores/contractCatalogue'
import { refreshContract, useContractSelector, useIsContractGone } from '@/stores/contracts'

const ContractEditorScreen = ({ route }: ScreenProps<'ContractEditor'>) => {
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
    <MissingRecordScreen
      title={t('contract.title')}
      record="contract"
      refreshState={isGone ? undefined : refreshState}
    />
  )
}

export default ContractEditorScreen

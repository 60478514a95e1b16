import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'

import Banner from '@/components/Banner'
import Card from '@/components/Card'
import ListRow from '@/components/ListRow'
import MissingRecordScreen from '@/components/MissingRecordScreen'
import Screen from '@/components/Screen'
import SectionHeading from '@/components/SectionHeading'
import { useLiveContract } from '@/hooks/useLiveContract'
import { useRefresh } from '@/hooks/useRefresh'
import type { ScreenProps } from '@/navigation/types'
import DealCard from '@/screens/signing/DealCard'
import HandoverCard from '@/screens/signing/HandoverCard'
import NextSteps from '@/screens/signing/NextSteps'
import SignedPdfButton from '@/screens/signing/SignedPdfButton'
import { findSignedVersion, isHandoverOutstanding } from '@/utils/contracts'
import { refreshContract, useContract, useIsContractGone } from '@/stores/contracts'
import { refreshDocuments } from '@/stores/documents'
import { refreshTransfers } from '@/stores/transfers'
import { vehicles } from '@/stores/vehicles'

const ContractSummaryScreen = ({ navigation, route }: ScreenProps<'ContractSummary'>) => {
  const { t } = useTranslation()
  const { contractId } = route.params
  useLiveContract(contractId)
  const contract = useContract(contractId)
  const isGone = useIsContractGone(contractId)
  const refreshState = useRefresh(
    useCallback(
      () =>
        Promise.all([
          refreshContract(contractId),
          refreshDocuments(),
          refreshTransfers(),
          vehicles.refresh(),
        ]),
      [contractId],
    ),
  )
  const purchaseVersion = contract && findSignedVersion(contract, 'purchase')

  if (!contract?.soldVehicle || !purchaseVersion) {
    return (
      <MissingRecordScreen
        title={t('contract.title')}
        record="contract"
        refreshState={isGone ? undefined : refreshState}
      />
    )
  }

  const handoverVersion = findSignedVersion(contract, 'handover')
  const openEditor = (): void =>
    navigation.navigate('ContractEditor', { contractId }, { pop: true })

  return (
    <Screen
      title={t('contract.title')}
      footer={
        <SignedPdfButton
          variant="primary"
          contractId={contractId}
          signedVersion={handoverVersion ?? purchaseVersion}
        />
      }
    >
      {contract.hasDeletedParty && (
        <Banner icon="account-off-outline" message={t('contract.notices.partyDeleted')} />
      )}
      {contract.isAmending ? (
        <Banner
          icon="pencil-outline"
          message={t('signing.summary.amending')}
          actionLabel={t('signing.summary.openAmendment')}
          onPress={openEditor}
        />
      ) : (
        <DealCard contract={contract} />
      )}
      {handoverVersion && (
        <SignedPdfButton
          variant="outline"
          contractId={contractId}
          signedVersion={purchaseVersion}
        />
      )}
      {isHandoverOutstanding(contract) && <HandoverCard contract={contract} />}
      <NextSteps contract={contract} soldVehicle={contract.soldVehicle} />
      <SectionHeading title={t('signing.summary.details')} />
      <Card isDivided>
        <ListRow
          icon="format-list-text"
          title={t('signing.summary.showFields')}
          subtitle={
            contract.allowedActions.includes('amend')
              ? t('signing.summary.showFieldsHint')
              : undefined
          }
          onPress={openEditor}
        />
        <ListRow
          icon="shield-check-outline"
          title={t('signing.record.title')}
          subtitle={t('signing.summary.recordHint')}
          onPress={() => navigation.navigate('SigningRecord', { contractId })}
        />
      </Card>
    </Screen>
  )
}

export default ContractSummaryScreen

import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'

import AppText from '@/components/AppText'
import Banner from '@/components/Banner'
import Button from '@/components/Button'
import Card from '@/components/Card'
import ListRow from '@/components/ListRow'
import LoadingState from '@/components/LoadingState'
import Screen from '@/components/Screen'
import SectionHeading from '@/components/SectionHeading'
import { useLiveContract } from '@/hooks/useLiveContract'
import { useRefresh } from '@/hooks/useRefresh'
import type { ScreenProps } from '@/navigation/types'
import DealCard from '@/screens/signing/DealCard'
import NextSteps from '@/screens/signing/NextSteps'
import SignedPdfButton from '@/screens/signing/SignedPdfButton'
import { findMissingOwnField } from '@/screens/signing/signingRules'
import { refreshContract, useContract } from '@/stores/contracts'
import { refreshDocuments } from '@/stores/documents'
import { refreshTransfers } from '@/stores/transfers'
import { vehicles } from '@/stores/vehicles'

const ContractSummaryScreen = ({ navigation, route }: ScreenProps<'ContractSummary'>) => {
  const { t } = useTranslation()
  const { contractId } = route.params
  useLiveContract(contractId)
  const contract = useContract(contractId)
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
  const purchaseVersion = contract?.signedVersions.findLast(({ stage }) => stage === 'purchase')
  const handoverVersion = contract?.signedVersions.find(({ stage }) => stage === 'handover')

  if (!contract?.soldVehicle || !purchaseVersion) {
    return (
      <Screen title={t('contract.title')}>
        <LoadingState refreshState={refreshState} />
      </Screen>
    )
  }

  const openEditor = (): void => navigation.navigate('ContractEditor', { contractId })
  const openHandover = (): void =>
    navigation.navigate('ContractEditor', {
      contractId,
      fieldKey: findMissingOwnField(contract) ?? 'handover.handedOverAt',
    })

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
      {contract.activeStage === 'handover' && (
        <Card>
          <AppText role="heading" variant="subtitle">
            {t('signing.summary.handoverTitle')}
          </AppText>
          <AppText isSecondary>{t('signing.summary.handoverMessage')}</AppText>
          {!contract.hasDeletedParty && (
            <Button
              variant="outline"
              icon="car-key"
              label={t('signing.summary.startHandover')}
              onPress={openHandover}
            />
          )}
          <Button
            variant="text"
            label={t('signing.summary.printHandover')}
            onPress={() =>
              navigation.navigate('ContractPreview', { contractId, stage: 'handover' })
            }
          />
        </Card>
      )}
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

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import AppText from '@/components/AppText'
import Button from '@/components/Button'
import Card from '@/components/Card'
import type { Contract } from '@/services/contractTypes'
import { findMissingOwnField } from '@/utils/contracts'

/** Leads to an outstanding handover. Its protocol can be printed even if it cannot be signed. */
const HandoverCard = ({ contract }: { contract: Contract }) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const contractId = contract.id
  const canBeSigned = contract.activeStage === 'handover'

  const openHandoverFields = (): void =>
    navigation.navigate(
      'ContractEditor',
      { contractId, fieldKey: findMissingOwnField(contract) ?? 'handover.handedOverAt' },
      { pop: true },
    )

  return (
    <Card>
      <AppText role="heading" variant="subtitle">
        {t('signing.summary.handoverTitle')}
      </AppText>
      <AppText isSecondary>{t('signing.summary.handoverMessage')}</AppText>
      {canBeSigned && (
        <Button
          variant="outline"
          icon="car-key"
          label={t('signing.summary.startHandover')}
          onPress={openHandoverFields}
        />
      )}
      <Button
        variant={canBeSigned ? 'text' : 'outline'}
        icon="printer-outline"
        label={t('signing.summary.printHandover')}
        onPress={() => navigation.navigate('ContractPreview', { contractId, stage: 'handover' })}
      />
    </Card>
  )
}

export default HandoverCard

import { useTranslation } from 'react-i18next'

import { useEditor } from '@/screens/contract/editor/editorContext'
import { formatFieldValue, toLocalDateTime } from '@/screens/contract/fields/fieldText'
import ValueOffer from '@/screens/contract/fields/ValueOffer'
import type { CatalogueField, Contract, ContractFieldKey } from '@/services/contractTypes'
import { useContractSelector } from '@/stores/contracts'
import { getServerTimeMs } from '@/stores/serverClock'

const getValidValue = (contract: Contract, key: ContractFieldKey): string | undefined =>
  key in contract.fieldErrors ? undefined : contract.fields[key]?.value

/** Returns a value from elsewhere in the contract that this field usually repeats. */
const findRepeatedValue = (contract: Contract, key: ContractFieldKey) => {
  if (key === 'handover.receivedAmount') {
    return { source: 'price', value: getValidValue(contract, 'payment.price') } as const
  }
  if (key === 'handover.odometerKm') {
    return { source: 'odometer', value: getValidValue(contract, 'vehicle.odometerKm') } as const
  }
  return undefined
}

interface FieldOfferProps {
  field: CatalogueField
  /** Undefined if the user cannot edit the field. */
  onAccept?: (value: string) => void
}

/** Stands under an empty field: the buyer's suggestion, or a value that saves typing. */
const FieldOffer = ({ field, onAccept }: FieldOfferProps) => {
  const { t } = useTranslation()
  const { contractId } = useEditor()
  const suggestedValue = useContractSelector(contractId, ({ suggestions, activeStage }) =>
    activeStage === 'purchase' ? suggestions[field.key]?.value : undefined,
  )
  const repeated = useContractSelector(contractId, (contract) =>
    findRepeatedValue(contract, field.key),
  )

  if (suggestedValue) {
    return (
      <ValueOffer
        tone="buyer"
        caption={t(
          onAccept ? 'contract.suggestions.fromBuyer' : 'contract.suggestions.notAccepted',
        )}
        text={formatFieldValue(field, suggestedValue)}
        onAccept={onAccept && (() => onAccept(suggestedValue))}
      />
    )
  }
  if (onAccept && field.type === 'datetime') {
    return (
      <ValueOffer
        tone="accent"
        caption={t('contract.offers.currentTime')}
        text={t('contract.offers.now')}
        onAccept={() => onAccept(toLocalDateTime(new Date(getServerTimeMs())))}
      />
    )
  }
  const repeatedValue = repeated?.value
  return onAccept && repeatedValue ? (
    <ValueOffer
      tone="accent"
      caption={t(`contract.offers.${repeated.source}`)}
      text={repeatedValue}
      onAccept={() => onAccept(repeatedValue)}
    />
  ) : null
}

export default FieldOffer

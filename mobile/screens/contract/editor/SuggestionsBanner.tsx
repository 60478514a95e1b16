import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import AppText from '@/components/AppText'
import Banner from '@/components/Banner'
import BottomSheet from '@/components/BottomSheet'
import Button from '@/components/Button'
import { useEditor } from '@/screens/contract/editor/editorContext'
import { formatFieldValue } from '@/screens/contract/fields/fieldText'
import ValueOffer from '@/screens/contract/fields/ValueOffer'
import type { CatalogueField, Contract, FieldValues } from '@/services/contractTypes'
import { editField, useQueuedValues } from '@/stores/contractEdits'
import { useContractSelector } from '@/stores/contracts'

/** A suggestion is open while its field is empty and the seller's answers do not rule it out. */
const isSuggestionOpen = (
  { key, visibleWhen }: CatalogueField,
  { suggestions, editableFieldKeys, fields }: Contract,
  queuedValues: FieldValues,
): boolean => {
  const value = queuedValues[key] ?? fields[key]?.value
  const answer =
    visibleWhen && (queuedValues[visibleWhen.fieldKey] ?? fields[visibleWhen.fieldKey]?.value)
  const isRuledOut = Boolean(answer) && answer !== visibleWhen?.value
  return key in suggestions && editableFieldKeys.includes(key) && !value && !isRuledOut
}

/** Offers the values from the buyer's check. None is the seller's statement until accepted. */
const SuggestionsBanner = () => {
  const { t } = useTranslation()
  const { contractId, catalogue } = useEditor()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const suggestions = useContractSelector(contractId, (contract) => contract.suggestions) ?? {}
  const queuedValues = useQueuedValues(contractId, ({ payload }) => payload.fieldKey in suggestions)
  const openFields =
    useContractSelector(contractId, (contract) =>
      catalogue.fields.filter((field) => isSuggestionOpen(field, contract, queuedValues)),
    ) ?? []
  if (openFields.length === 0) {
    return null
  }

  const getSuggestedValue = ({ key }: CatalogueField): string => suggestions[key]?.value ?? ''

  const acceptSuggestions = (fields: CatalogueField[]): void => {
    setIsSheetOpen(fields.length < openFields.length)
    fields.forEach((field) => void editField(contractId, field.key, getSuggestedValue(field)))
  }

  return (
    <>
      <Banner
        tone="buyer"
        icon="clipboard-check-outline"
        message={t('contract.suggestions.banner', { count: openFields.length })}
        actionLabel={t('contract.suggestions.show')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet
          title={t('contract.suggestions.title')}
          onDismiss={() => setIsSheetOpen(false)}
        >
          <AppText isSecondary>{t('contract.suggestions.explanation')}</AppText>
          {openFields.map((field) => (
            <ValueOffer
              key={field.key}
              tone="buyer"
              caption={t(`contractFields.labels.${field.key}`)}
              text={formatFieldValue(field, getSuggestedValue(field))}
              onAccept={() => acceptSuggestions([field])}
            />
          ))}
          <Button
            label={t('contract.suggestions.acceptAll')}
            onPress={() => acceptSuggestions(openFields)}
          />
        </BottomSheet>
      )}
    </>
  )
}

export default SuggestionsBanner

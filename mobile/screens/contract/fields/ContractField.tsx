import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import Banner from '@/components/Banner'
import ButtonRow from '@/components/ButtonRow'
import WriteStatus from '@/components/WriteStatus'
import { useAction } from '@/hooks/useAction'
import { useIsConnectionInterrupted } from '@/hooks/useLiveContract'
import { confirmContractAction } from '@/screens/contract/contractActions'
import { revealField, useEditor } from '@/screens/contract/editor/editorContext'
import { useCounterpartyPresence } from '@/screens/contract/editor/useCounterpartyPresence'
import FieldInput from '@/screens/contract/fields/FieldInput'
import FieldOffer from '@/screens/contract/fields/FieldOffer'
import { getReading } from '@/screens/contract/fields/fieldText'
import { getInputProps } from '@/screens/contract/fields/inputProps'
import RoleBadge from '@/screens/contract/fields/RoleBadge'
import { useFieldFocus } from '@/screens/contract/fields/useFieldFocus'
import type { CatalogueField, Contract } from '@/services/contractTypes'
import { discardFieldEdits, editField, useFieldEdit } from '@/stores/contractEdits'
import { useContractSelector } from '@/stores/contracts'

/** Returns primitives only, so that a change to another field compares as equal. */
const selectFieldState = (contract: Contract, field: CatalogueField) => {
  const { key, role, section } = field
  return {
    storedValue: contract.fields[key]?.value ?? '',
    reading: getReading(field, contract.fields[key]),
    error: contract.fieldErrors[key],
    warning: contract.fieldWarnings[key],
    isOwnParty: section === contract.ownRole,
    isEditable: contract.editableFieldKeys.includes(key),
    canUnlock:
      contract.lockedFieldKeys.includes(key) &&
      contract.editableRoles.includes(role) &&
      contract.allowedActions.includes('amend') &&
      // No amendment can change the timing.
      key !== 'agreements.handoverTiming',
  }
}

interface VisibleFieldProps extends ReturnType<typeof selectFieldState> {
  field: CatalogueField
}

const VisibleField = ({
  field,
  storedValue,
  isEditable,
  canUnlock,
  ...state
}: VisibleFieldProps) => {
  const { t } = useTranslation()
  const editor = useEditor()
  const { contractId } = editor
  const { key } = field
  const edit = useFieldEdit(contractId, key)
  const isInterrupted = useIsConnectionInterrupted()
  const isCounterpartyHere = useCounterpartyPresence(contractId, (party) => party?.fieldKey === key)
  const { viewRef, isCurrent, isTyping, recordChange, textProps } = useFieldFocus(field, isEditable)

  // A queued edit covers the stored value, so an echo never changes the text under the cursor.
  const value = edit?.payload.value ?? storedValue
  const isChecked = !edit && !isTyping && !(isCounterpartyHere && !isEditable)
  const isReadingCurrent = !edit || (isTyping && !isInterrupted && !edit.refusal)
  const refusal = edit?.refusal && `${t('common.sync.notSaved')}: ${edit.refusal.message}`
  const label = t(`contractFields.labels.${key}`)
  const hint = isEditable ? t(`contractFields.hints.${key}`, { defaultValue: '' }) : ''
  const ownHighlight = isCurrent && isEditable && !value ? 'accent' : undefined

  const changeValue = (nextValue: string): void => {
    recordChange()
    void editField(contractId, key, nextValue)
  }

  const amend = useAction(async () => {
    if (await confirmContractAction(contractId, 'amend')) {
      revealField(editor, key)
    }
  })

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      <FieldInput
        field={field}
        value={value}
        label={field.isRequired ? label : t('common.optional', { label })}
        error={refusal ?? (isChecked ? state.error : undefined)}
        hint={(isReadingCurrent && state.reading) || hint || undefined}
        highlight={isCounterpartyHere ? field.role : ownHighlight}
        isReadOnly={!isEditable && !canUnlock}
        trailing={<RoleBadge field={field} hasValue={value !== ''} />}
        textProps={{ ...getInputProps(field, state.isOwnParty), ...textProps }}
        onChange={changeValue}
        onUnlock={canUnlock ? () => amend.run() : undefined}
      />
      {isChecked && state.warning ? <Banner icon="alert-outline" message={state.warning} /> : null}
      {edit && !refusal && <WriteStatus recordId={edit.recordId} />}
      {refusal ? (
        <ButtonRow
          secondary={
            isEditable ? { label: t('common.retry'), onPress: () => changeValue(value) } : undefined
          }
          primary={{
            label: t('common.discard.confirm'),
            variant: 'outline',
            onPress: () => discardFieldEdits(contractId, key),
          }}
        />
      ) : null}
      {!value && <FieldOffer field={field} onAccept={isEditable ? changeValue : undefined} />}
    </View>
  )
}

const ContractField = ({ field }: { field: CatalogueField }) => {
  const { contractId } = useEditor()
  const { key, visibleWhen } = field
  const queuedAnswer = useFieldEdit(contractId, visibleWhen?.fieldKey)?.payload.value
  const state = useContractSelector(contractId, (contract) => {
    // A queued answer reveals its follow-up field at once, also offline.
    const isVisible =
      queuedAnswer === undefined
        ? contract.visibleFieldKeys.includes(key)
        : queuedAnswer === visibleWhen?.value
    return isVisible ? selectFieldState(contract, field) : null
  })

  return state ? <VisibleField field={field} {...state} /> : null
}

const styles = StyleSheet.create({
  field: { gap: 8 },
})

export default memo(ContractField)

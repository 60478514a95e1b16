import { parseISO } from 'date-fns'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import AppText from '@/components/AppText'
import ChoiceGroup from '@/components/ChoiceGroup'
import DateField from '@/components/DateField'
import FieldFrame from '@/components/FieldFrame'
import type { FieldFrameProps } from '@/components/FieldFrame'
import PickerField from '@/components/PickerField'
import TextField from '@/components/TextField'
import type { TextFieldProps } from '@/components/TextField'
import { layout } from '@/config/theme'
import { useColors } from '@/hooks/useTheme'
import {
  formatFieldValue,
  isDateOfBirth,
  isIsoDate,
  toLocalDateTime,
} from '@/screens/contract/fields/fieldText'
import TypedDateField from '@/screens/contract/fields/TypedDateField'
import type { CatalogueField } from '@/services/contractTypes'

// About what one line holds beside the role badge, at the default font scale.
const LINE_CHARACTER_COUNT = 20

interface FieldInputProps extends FieldFrameProps {
  field: CatalogueField
  value: string
  onChange: (value: string) => void
  /** Set for a signed field that an amendment can open. It replaces `onChange`. */
  onUnlock?: () => void
  /** For the types that take typed text. */
  textProps: Partial<TextFieldProps>
}

const ChoiceInput = ({
  field,
  value,
  onChange,
  highlight,
  ...groupProps
}: Omit<FieldInputProps, 'textProps' | 'onUnlock'>) => {
  const { t } = useTranslation()
  const colors = useColors()
  const isMultiple = field.type === 'multiChoice'
  const selectedChoices = value.split(',')

  const selectChoice = (choice: string): void => {
    if (isMultiple) {
      const isSelected = (key: string): boolean =>
        selectedChoices.includes(key) !== (key === choice)
      onChange(field.choices.filter(isSelected).join(','))
    } else {
      // A second tap withdraws an optional answer.
      onChange(choice === value && !field.isRequired ? '' : choice)
    }
  }

  return (
    <View>
      {highlight && <View style={[styles.ring, { borderColor: colors.tones[highlight].text }]} />}
      <ChoiceGroup<string>
        choices={field.choices.map((choice) => ({
          value: choice,
          label: t(`contractFields.choices.${choice}`),
          tone: field.role,
          icon: isMultiple && selectedChoices.includes(choice) ? 'check' : undefined,
        }))}
        value={isMultiple ? selectedChoices : value}
        onSelect={selectChoice}
        {...groupProps}
      />
    </View>
  )
}

/** Renders the control for the field's type. */
const FieldInput = ({
  field,
  value,
  onChange,
  onUnlock,
  textProps,
  ...frameProps
}: FieldInputProps) => {
  const { fontScale } = useWindowDimensions()
  const { type } = field

  if (type === 'choice' || type === 'multiChoice') {
    return (
      <ChoiceInput field={field} value={value} onChange={onUnlock ?? onChange} {...frameProps} />
    )
  }
  if (onUnlock) {
    const displayValue = formatFieldValue(field, value) || '–'
    return (
      <PickerField
        icon="lock-outline"
        displayValue={displayValue}
        onPress={onUnlock}
        {...frameProps}
      />
    )
  }
  if (type === 'month' || (type === 'date' && isDateOfBirth(field))) {
    return (
      <TypedDateField
        {...textProps}
        {...frameProps}
        kind={type}
        value={value}
        onChangeText={onChange}
      />
    )
  }
  if (type === 'date' || type === 'datetime') {
    return (
      <DateField
        mode={type}
        value={isIsoDate(value) ? value : null}
        onChange={(date) => onChange(type === 'date' ? date : toLocalDateTime(parseISO(date)))}
        onClear={field.isRequired ? undefined : () => onChange('')}
        {...frameProps}
      />
    )
  }
  // A read-only input has no cursor to scroll with, so a long value is shown as wrapping text.
  if (frameProps.isReadOnly && value.length * fontScale > LINE_CHARACTER_COUNT) {
    return (
      <FieldFrame {...frameProps}>
        <AppText
          selectable
          variant="input"
          aria-label={`${frameProps.label}: ${value}`}
          style={styles.text}
        >
          {value}
        </AppText>
      </FieldFrame>
    )
  }
  return <TextField {...textProps} {...frameProps} value={value} onChangeText={onChange} />
}

const styles = StyleSheet.create({
  text: { flex: 1, padding: 14 },
  ring: { position: 'absolute', inset: -8, borderWidth: 2, borderRadius: layout.radius + 4 },
})

export default FieldInput

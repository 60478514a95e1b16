import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/AppText'
import ChoiceButton from '@/components/ChoiceButton'
import FieldMessage from '@/components/FieldMessage'
import type { IconName } from '@/components/Icon'
import { fonts } from '@/config/theme'
import type { Tone } from '@/config/theme'

export interface Choice<T> {
  value: T
  label: string
  icon?: IconName
  tone?: Tone
}

interface ChoiceGroupProps<T> {
  label: string
  isLabelHidden?: boolean
  choices: Choice<T>[]
  /** An array makes the choices checkboxes; `onSelect` then reports the one to toggle. */
  value: T | T[] | null | undefined
  onSelect: (value: T) => void
  error?: string
  hint?: string
  isReadOnly?: boolean
  trailing?: ReactNode
  /** Lays the choices out in equal columns; by default each takes the width of its label. */
  columnCount?: number
}

const ChoiceGroup = <T extends string | number | boolean>({
  label,
  isLabelHidden,
  choices,
  value,
  onSelect,
  error,
  hint,
  isReadOnly,
  trailing,
  columnCount,
}: ChoiceGroupProps<T>) => {
  const isMultiple = Array.isArray(value)
  // Just too wide for one more column; the choices then grow to fill the row.
  const choiceStyle = columnCount
    ? ({ flexBasis: `${100 / (columnCount + 1)}%` } as const)
    : undefined

  return (
    <View style={styles.group}>
      {!isLabelHidden && (
        <View style={styles.heading}>
          <AppText variant="caption" isSecondary style={styles.label}>
            {label}
          </AppText>
          {trailing}
        </View>
      )}
      <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.choices}>
        {choices.map(({ value: choiceValue, ...choice }) => (
          <ChoiceButton
            key={String(choiceValue)}
            role={isMultiple ? 'checkbox' : 'radio'}
            isSelected={isMultiple ? value.includes(choiceValue) : value === choiceValue}
            isReadOnly={isReadOnly}
            onPress={() => onSelect(choiceValue)}
            style={choiceStyle}
            {...choice}
          />
        ))}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  )
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flex: 1, fontFamily: fonts.medium },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
})

export default ChoiceGroup

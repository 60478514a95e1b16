import { useState } from 'react'
import { useController } from 'react-hook-form'
import type { Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import ChoiceGroup from '@/components/ChoiceGroup'
import TextField from '@/components/TextField'
import { useHasLargeText } from '@/hooks/useHasLargeText'
import { useIsNarrow } from '@/hooks/useIsNarrow'
import type { AppointmentFormInput, AppointmentFormOutput } from '@/models/appointmentForm'

const OFF = 'off'
const CUSTOM = 'custom'

interface IntervalFieldProps {
  control: Control<AppointmentFormInput, unknown, AppointmentFormOutput>
  name: 'remindDaysBefore' | 'repeatIntervalMonths'
  label: string
  offLabel: string
  customLabel: string
  presets: number[]
  formatPreset: (count: number) => string
  hint?: string
}

/** A number that is off (null), one of `presets`, or typed. */
const IntervalField = ({
  control,
  name,
  label,
  offLabel,
  customLabel,
  presets,
  formatPreset,
  hint,
}: IntervalFieldProps) => {
  const { t } = useTranslation()
  const columnCount = useIsNarrow() ? 2 : 3
  const hasLargeText = useHasLargeText()
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name })
  // Keeps the input open while the typed text happens to equal a preset.
  const [isTyping, setIsTyping] = useState(false)
  const isCustom = value !== null && (isTyping || !presets.map(String).includes(value))

  const selectChoice = (choice: string): void => {
    setIsTyping(choice === CUSTOM)
    if (choice === CUSTOM) {
      onChange(value ?? '')
    } else {
      onChange(choice === OFF ? null : choice)
    }
  }

  return (
    <>
      <ChoiceGroup
        label={label}
        choices={[
          { value: OFF, label: offLabel },
          ...presets.map((count) => ({ value: String(count), label: formatPreset(count) })),
          { value: CUSTOM, label: t('calendar.form.customValue') },
        ]}
        value={isCustom ? CUSTOM : (value ?? OFF)}
        columnCount={hasLargeText ? undefined : columnCount}
        onSelect={selectChoice}
        hint={isCustom ? undefined : hint}
      />
      {isCustom && (
        <TextField
          ref={ref}
          label={customLabel}
          value={value}
          inputMode="numeric"
          returnKeyType="done"
          autoFocus={isTyping}
          selectTextOnFocus
          hint={hint}
          error={fieldState.error?.message}
          onBlur={onBlur}
          onChangeText={(text) => {
            setIsTyping(true)
            onChange(text)
          }}
        />
      )}
    </>
  )
}

export default IntervalField

import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import TextField from '@/components/TextField'
import type { TextFieldProps } from '@/components/TextField'
import { expandShortYear, formatTypedDate, maskTypedDate, parseTypedDate } from '@/utils/typedDates'
import type { TypedDateKind } from '@/utils/typedDates'

// A date of birth lies in the past; an inspection month up to a few years ahead.
const FUTURE_YEARS_BY_KIND = { date: 0, month: 5 }

interface TypedDateFieldProps extends TextFieldProps {
  kind: TypedDateKind
  /** ISO if complete, and otherwise the text as typed. */
  value: string
  onChangeText: (value: string) => void
}

/** For dates that people know by heart or read from a document, where a picker is slower. */
const TypedDateField = ({ kind, value, onChangeText, onBlur, ...props }: TypedDateFieldProps) => {
  const { t } = useTranslation()
  const separator = t(`contract.typedDates.${kind}.separator`)
  // Keeps "1.3.1985" from turning into "01.03.1985" under the cursor.
  const [typedText, setTypedText] = useState('')
  const isTypedTextCurrent = parseTypedDate(typedText, kind) === value
  const text = isTypedTextCurrent ? typedText : formatTypedDate(value, kind, separator)

  const changeText = (nextText: string): void => {
    const maskedText = maskTypedDate(nextText, kind, separator)
    setTypedText(maskedText)
    onChangeText(parseTypedDate(maskedText, kind))
  }

  const completeText = (): void => {
    const maxYear = new Date().getFullYear() + FUTURE_YEARS_BY_KIND[kind]
    const completedValue = parseTypedDate(expandShortYear(text, kind, maxYear), kind)
    setTypedText('')
    if (completedValue !== value && !props.isReadOnly) {
      onChangeText(completedValue)
    }
  }

  return (
    <TextField
      value={text}
      placeholder={props.isReadOnly ? undefined : t(`contract.typedDates.${kind}.placeholder`)}
      onChangeText={changeText}
      onBlur={(event) => {
        completeText()
        onBlur?.(event)
      }}
      {...props}
    />
  )
}

export default TypedDateField

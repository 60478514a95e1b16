import { format, isValid, parseISO } from 'date-fns'

import i18n from '@/lang/i18n'
import type { Schemas } from '@/services/apiTypes'
import type { CatalogueField } from '@/services/contractTypes'
import { formatDate } from '@/utils/format'

const DATE_STYLE_BY_TYPE = { date: 'medium', month: 'monthYear', datetime: 'dateTime' } as const
const ISO_PREFIX_PATTERN = /^\d{4}-\d{2}/

export const isDateOfBirth = ({ key }: CatalogueField): boolean => key.endsWith('.dateOfBirth')

/** Invalid values sync too, and `formatDate` throws on them. */
export const isIsoDate = (value: string): boolean =>
  ISO_PREFIX_PATTERN.test(value) && isValid(parseISO(value))

/** The stored form of the type `datetime`: the local time at the handover, without an offset. */
export const toLocalDateTime = (date: Date): string => format(date, "yyyy-MM-dd'T'HH:mm")

/** Returns `value` for reading, with choices and dates in the UI language. */
export const formatFieldValue = ({ type, choices }: CatalogueField, value: string): string => {
  if (type === 'date' || type === 'month' || type === 'datetime') {
    return isIsoDate(value) ? formatDate(value, DATE_STYLE_BY_TYPE[type]) : value
  }
  const labels = choices
    .filter((choice) => value.split(',').includes(choice))
    .map((choice) => i18n.t(`contractFields.choices.${choice}`))
  return labels.join(', ') || value
}

/** Returns how a valid value is read, for typed text that can be misread: "12,500", "03/04/1985". */
export const getReading = (
  field: CatalogueField,
  storedField: Schemas['ContractField'] | undefined,
): string | null => {
  if (!storedField?.displayValue) {
    return null
  }
  if (isDateOfBirth(field)) {
    return formatFieldValue(field, storedField.value)
  }
  return field.type === 'amount' || field.type === 'mileage' ? storedField.displayValue : null
}

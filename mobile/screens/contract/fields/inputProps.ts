import type { TextInputProps } from 'react-native'

import type { Schemas } from '@/services/apiTypes'
import type { CatalogueField } from '@/services/contractTypes'

const CODE_PROPS: TextInputProps = { autoCapitalize: 'characters', spellCheck: false }

const PROPS_BY_TYPE: Partial<Record<Schemas['ContractFieldType'], TextInputProps>> = {
  text: { autoCapitalize: 'words' },
  name: { autoCapitalize: 'words', spellCheck: false },
  multiline: { multiline: true, autoCapitalize: 'sentences' },
  identifier: CODE_PROPS,
  vin: CODE_PROPS,
  plate: CODE_PROPS,
  tsn: CODE_PROPS,
  iban: CODE_PROPS,
  // Postal codes outside Germany can hold letters, which iOS keeps one tap away on this keyboard.
  postalCode: { ...CODE_PROPS, keyboardType: 'numbers-and-punctuation' },
  phone: { inputMode: 'tel' },
  email: { inputMode: 'email', autoCapitalize: 'none' },
  amount: { inputMode: 'decimal' },
  mileage: { inputMode: 'numeric' },
  integer: { inputMode: 'numeric' },
  hsn: { inputMode: 'numeric' },
  date: { inputMode: 'numeric' },
  month: { inputMode: 'numeric' },
}

const AUTOFILL_BY_FIELD_NAME: Record<string, TextInputProps> = {
  firstName: { autoComplete: 'given-name' },
  lastName: { autoComplete: 'family-name' },
  street: { autoComplete: 'street-address', textContentType: 'streetAddressLine1' },
  postalCode: { autoComplete: 'postal-code' },
  // React Native maps `address-line2` to Android's locality.
  city: { autoComplete: 'address-line2', textContentType: 'addressCity' },
  country: { autoComplete: 'country' },
  dateOfBirth: { textContentType: 'birthdate' },
  phone: { autoComplete: 'tel' },
  email: { autoComplete: 'email' },
}

/** `isOwnParty` enables autofill, which must not offer the phone owner's data for the other party. */
export const getInputProps = (field: CatalogueField, isOwnParty: boolean): TextInputProps => {
  const fieldName = field.key.slice(field.section.length + 1)
  return {
    maxLength: field.maxLength,
    autoComplete: 'off',
    ...(isOwnParty && AUTOFILL_BY_FIELD_NAME[fieldName]),
    ...PROPS_BY_TYPE[field.type],
  }
}

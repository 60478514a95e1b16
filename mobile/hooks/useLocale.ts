import { useTranslation } from 'react-i18next'

import { getLocale } from '@/lang/i18n'
import type { Locale } from '@/services/apiTypes'

/** The UI language. `useTranslation` renders the caller again when it changes. */
export const useLocale = (): Locale => {
  useTranslation()
  return getLocale()
}

import { getLocales } from 'expo-localization'
import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'

import de from '@/lang/de'
import en from '@/lang/en'
import type { Locale } from '@/services/apiTypes'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof de }
  }
}

export const LOCALES: Locale[] = ['de', 'en']

/** English serves every device language other than German. */
export const getDeviceLocale = (): Locale => (getLocales()[0].languageCode === 'de' ? 'de' : 'en')

const i18n = createInstance()

// Hermes has no Intl.PluralRules. i18next then uses one/other, which fits both languages.
void i18n.use(initReactI18next).init({
  resources: { de: { translation: de }, en: { translation: en } },
  lng: getDeviceLocale(),
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
})

export const getLocale = (): Locale => (i18n.language === 'de' ? 'de' : 'en')

export default i18n

import AsyncStorage from '@react-native-async-storage/async-storage'

import i18n, { getDeviceLocale, LOCALES } from '@/lang/i18n'
import { updateAccount } from '@/services/accountService'
import type { Locale, User } from '@/services/apiTypes'
import { storeUser, useSession } from '@/stores/session'
import { defineWriteType, useQueuedWrites } from '@/stores/writeQueue'

const SELECTED_LOCALE_KEY = 'selectedLocale'

/** The last choice made on this phone. It applies while nobody is signed in. */
let selectedLocale: Locale | undefined

const localeWrite = defineWriteType<Locale, User>({
  type: 'account.locale',
  send: (locale) => updateAccount({ locale }),
  onAcknowledged: storeUser,
  describe: () => i18n.t('settings.language.title'),
})

const listLocaleWrites = () => useQueuedWrites.getState().filter(localeWrite.matches)

const applyLocale = (): void => {
  const locale =
    listLocaleWrites().at(-1)?.payload ??
    useSession.getState().user?.locale ??
    selectedLocale ??
    getDeviceLocale()
  if (locale !== i18n.language) {
    void i18n.changeLanguage(locale)
  }
}

/** Switches the UI language at once, and queues the change for the account if there is one. */
export const selectLocale = async (locale: Locale): Promise<void> => {
  const { user } = useSession.getState()
  selectedLocale = locale
  applyLocale()
  if (user) {
    await localeWrite.enqueue(
      { partitionKey: user.id, recordId: user.id, payload: locale },
      listLocaleWrites(),
    )
  }
  await AsyncStorage.setItem(SELECTED_LOCALE_KEY, locale)
}

/** Keeps the UI language current. Returns the function that stops doing so. */
export const startLocaleSync = async (): Promise<() => void> => {
  const storedLocale = await AsyncStorage.getItem(SELECTED_LOCALE_KEY)
  selectedLocale = LOCALES.find((locale) => locale === storedLocale)
  applyLocale()
  const cleanups = [useSession.subscribe(applyLocale), useQueuedWrites.subscribe(applyLocale)]
  return () => cleanups.forEach((cleanup) => cleanup())
}

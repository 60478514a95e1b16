import i18n, { getDeviceLocale } from '@/lang/i18n'
import { useSession } from '@/stores/session'

const applyLocale = (): void => {
  const locale = useSession.getState().user?.locale ?? getDeviceLocale()
  if (locale !== i18n.language) {
    void i18n.changeLanguage(locale)
  }
}

/** Keeps the UI language equal to the account's, or the device's without an account. */
export const startLocaleSync = async (): Promise<() => void> => {
  applyLocale()
  return useSession.subscribe(applyLocale)
}

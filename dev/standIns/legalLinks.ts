import { env } from '@/config/env'

/** Without a URL, the paywall and the settings omit a link that every release shows. */
export const setSampleLegalLinks = (): void => {
  env.privacyPolicyUrl ??= 'https://example.org/datenschutz'
  env.termsUrl ??= 'https://example.org/agb'
  env.imprintUrl ??= 'https://example.org/impressum'
}

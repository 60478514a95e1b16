import { format, parseISO } from 'date-fns'
import { de } from 'date-fns/locale/de'
import { enGB } from 'date-fns/locale/en-GB'

import { getLocale } from '@/lang/i18n'
import type { Locale } from '@/services/apiTypes'

// Each function uses the UI language unless given a `locale`. PDFs pass 'de'.

// No-break spaces keep a short date on one line.
const DATE_PATTERNS = {
  numeric: { de: 'dd.MM.yyyy', en: 'dd/MM/yyyy' },
  medium: { de: 'd.\u00a0MMM\u00a0yyyy', en: 'd\u00a0MMM\u00a0yyyy' },
  long: { de: 'EEEE, d. MMMM yyyy', en: 'EEEE, d MMMM yyyy' },
  dayMonth: { de: 'd.\u00a0MMM', en: 'd\u00a0MMM' },
  monthYear: { de: 'LLLL yyyy', en: 'LLLL yyyy' },
  month: { de: 'LLL', en: 'LLL' },
  weekday: { de: 'cccccc', en: 'cccccc' },
  dateTime: { de: "d.\u00a0MMM\u00a0yyyy, HH:mm\u00a0'Uhr'", en: 'd\u00a0MMM\u00a0yyyy, HH:mm' },
}
const DATE_LOCALES = { de, en: enGB }

const createNumberFormats = (options: Intl.NumberFormatOptions) => ({
  de: new Intl.NumberFormat('de-DE', options),
  en: new Intl.NumberFormat('en-GB', options),
})
const INTEGER_FORMATS = createNumberFormats({ maximumFractionDigits: 0 })
const DECIMAL_FORMATS = createNumberFormats({ maximumFractionDigits: 1 })
const AMOUNT_FORMATS = createNumberFormats({ style: 'currency', currency: 'EUR' })
const WHOLE_AMOUNT_FORMATS = createNumberFormats({
  style: 'currency',
  currency: 'EUR',
  minimumFractionDigits: 0,
  maximumFractionDigits: 0,
})

/** `value` is a `Date`, a calendar date, a `YYYY-MM` month or an ISO timestamp. */
export const formatDate = (
  value: Date | string,
  style: keyof typeof DATE_PATTERNS = 'medium',
  locale: Locale = getLocale(),
): string =>
  format(typeof value === 'string' ? parseISO(value) : value, DATE_PATTERNS[style][locale], {
    locale: DATE_LOCALES[locale],
  })

export const formatInteger = (value: number, locale: Locale = getLocale()): string =>
  INTEGER_FORMATS[locale].format(value)

export const formatDistance = (kilometres: number, locale: Locale = getLocale()): string =>
  `${formatInteger(kilometres, locale)}\u00a0km`

export const formatAmount = (cents: number, locale: Locale = getLocale()): string =>
  AMOUNT_FORMATS[locale].format(cents / 100)

/** Omits the decimals of a whole amount, for prices in lists. */
export const formatShortAmount = (cents: number, locale: Locale = getLocale()): string =>
  (cents % 100 === 0 ? WHOLE_AMOUNT_FORMATS : AMOUNT_FORMATS)[locale].format(cents / 100)

/** Uses decimal units, as the phones' file managers do. */
export const formatFileSize = (sizeBytes: number, locale: Locale = getLocale()): string =>
  sizeBytes < 999_500
    ? `${formatInteger(Math.max(1, sizeBytes / 1000), locale)}\u00a0kB`
    : `${DECIMAL_FORMATS[locale].format(sizeBytes / 1_000_000)}\u00a0MB`

/** Joins the parts that are present: "VW Golf · 84.200 km". */
export const joinDetails = (...parts: (string | null | undefined | false)[]): string =>
  parts.filter(Boolean).join(' · ')

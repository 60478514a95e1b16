import i18n, { getLocale } from '@/lang/i18n'
import type { Locale } from '@/services/apiTypes'
import type { Check } from '@/services/checkService'
import { formatDate, formatDistance, formatShortAmount, joinDetails } from '@/utils/format'
import { ellipsizeText } from '@/utils/text'

export interface CheckDetail {
  label: string
  value: string
}

/** Turns `2019-05` into `05/2019`, as adverts write it, or into `05/19`. */
export const formatRegistrationMonth = (month: string, hasShortYear = false): string =>
  `${month.slice(5, 7)}/${month.slice(hasShortYear ? 2 : 0, 4)}`

/** Returns `note` as one line, which ends in an ellipsis if it exceeds `maxLength`. */
export const abridgeNote = (note: string | null, maxLength: number): string =>
  ellipsizeText((note ?? '').replace(/\s+/g, ' ').trim(), maxLength)

export const formatPriceAndMileage = ({ askingPriceCents, mileageKm }: Check): string =>
  joinDetails(
    askingPriceCents !== null && formatShortAmount(askingPriceCents),
    mileageKm !== null && formatDistance(mileageKm),
  )

/** The setup values that are present, formatted for `locale`. */
export const listCheckDetails = (check: Check, locale: Locale = getLocale()): CheckDetail[] => {
  const t = i18n.getFixedT(locale)
  const { askingPriceCents, mileageKm, firstRegistrationMonth } = check
  const details = [
    ['date', formatDate(check.date, 'medium', locale)],
    ['location', check.location],
    ['askingPrice', askingPriceCents !== null && formatShortAmount(askingPriceCents, locale)],
    ['mileage', mileageKm !== null && formatDistance(mileageKm, locale)],
    [
      'firstRegistration',
      firstRegistrationMonth && formatRegistrationMonth(firstRegistrationMonth),
    ],
    ['drivetrain', t(`checks.drivetrains.${check.drivetrain}`)],
    ['gearbox', check.drivetrain !== 'electric' && t(`checks.gearboxes.${check.gearbox}`)],
    ['vin', check.vin],
    ['sellerContact', check.sellerContact],
  ] as const
  return details.flatMap(([field, value]) =>
    value ? [{ label: t(`checks.fields.${field}`), value }] : [],
  )
}

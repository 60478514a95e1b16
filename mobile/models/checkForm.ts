import { z } from 'zod'

import i18n from '@/lang/i18n'
import {
  allowBlank,
  amount,
  createOptionalText,
  createRequiredText,
  MAX_SINGLE_LINE_LENGTH,
  mileage,
} from '@/models/fields'
import { vehicleSchema } from '@/models/vehicleForm'
import type { Check } from '@/services/checkService'
import { formatRegistrationMonth } from '@/utils/checkDetails'
import { getToday } from '@/utils/dates'
import { formatInteger, formatShortAmount } from '@/utils/format'

// Make, model and year together must fit the title.
const MAX_NAME_LENGTH = (MAX_SINGLE_LINE_LENGTH - 20) / 2
// A number pad has no slash, so any separator is valid, and so is none.
const MONTH_PATTERN = /^(0?[1-9]|1[0-2])\s*[./,-]?\s*((?:19|20)\d\d)$/

/** Returns `YYYY-MM`, or null if `text` is not a month and a year. */
const parseMonth = (text: string): string | null => {
  const [, month, year] = MONTH_PATTERN.exec(text) ?? []
  return month && year ? `${year}-${month.padStart(2, '0')}` : null
}

const registrationMonth = z
  .string()
  .transform(parseMonth)
  .pipe(
    z
      .string({ error: () => i18n.t('checks.setup.firstRegistrationInvalid') })
      .refine((month) => month <= getToday(), {
        error: () => i18n.t('checks.setup.firstRegistrationInFuture'),
      }),
  )

export const checkSchema = z
  .object({
    make: createRequiredText(MAX_NAME_LENGTH),
    model: createRequiredText(MAX_NAME_LENGTH),
    drivetrain: z.custom<Check['drivetrain']>(),
    gearbox: z.custom<Check['gearbox']>(),
    date: z.string(),
    location: createOptionalText(),
    askingPriceCents: allowBlank(amount),
    mileageKm: allowBlank(mileage),
    firstRegistrationMonth: allowBlank(registrationMonth),
    vin: vehicleSchema.shape.vin,
    sellerContact: createOptionalText(),
  })
  .transform((setup) => {
    const year = setup.firstRegistrationMonth?.slice(0, 4)
    const name = `${setup.make} ${setup.model}`
    return { ...setup, title: year ? `${name}, ${year}` : name }
  })

export type CheckFormInput = z.input<typeof checkSchema>
export type CheckSetup = z.output<typeof checkSchema>

export const buildCheckInput = (check: Partial<Check> = {}): CheckFormInput => {
  const { askingPriceCents = null, mileageKm = null, firstRegistrationMonth } = check
  return {
    make: check.make ?? '',
    model: check.model ?? '',
    drivetrain: check.drivetrain ?? 'petrol',
    gearbox: check.gearbox ?? 'manual',
    date: check.date ?? getToday(),
    location: check.location ?? '',
    askingPriceCents: askingPriceCents === null ? '' : formatShortAmount(askingPriceCents),
    mileageKm: mileageKm === null ? '' : formatInteger(mileageKm),
    firstRegistrationMonth: firstRegistrationMonth
      ? formatRegistrationMonth(firstRegistrationMonth)
      : '',
    vin: check.vin ?? '',
    sellerContact: check.sellerContact ?? '',
  }
}

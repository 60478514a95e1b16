/** Field schemas that several forms share. Each takes the typed text. */
import { z } from 'zod'

import i18n from '@/lang/i18n'
import { parseAmount, parseMileage } from '@/utils/typedValues'

export const MAX_SINGLE_LINE_LENGTH = 200
export const MAX_MULTI_LINE_LENGTH = 10_000
const MAX_MILEAGE_KM = 2_000_000
const MAX_AMOUNT_CENTS = 1_000_000_000

const createText = (maxLength: number) =>
  z
    .string()
    .trim()
    .max(maxLength, { error: () => i18n.t('common.validation.tooLong', { maxLength }) })

const REQUIRED = { error: () => i18n.t('common.validation.required') }

export const createRequiredText = (maxLength = MAX_SINGLE_LINE_LENGTH) =>
  createText(maxLength).min(1, REQUIRED)

export const createOptionalText = (maxLength = MAX_SINGLE_LINE_LENGTH) =>
  createText(maxLength).transform((text) => text || null)

export const mileage = z
  .string()
  .transform(parseMileage)
  .pipe(
    z
      .number({ error: () => i18n.t('common.validation.mileage') })
      .max(MAX_MILEAGE_KM, { error: () => i18n.t('common.validation.mileage') }),
  )

export const amount = z
  .string()
  .transform(parseAmount)
  .pipe(
    z
      .number({ error: () => i18n.t('common.validation.amount') })
      .max(MAX_AMOUNT_CENTS, { error: () => i18n.t('common.validation.amount') }),
  )

/** Makes blank text valid, as null. */
export const allowBlank = <TOutput>(schema: z.ZodType<TOutput, string>) =>
  z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable())

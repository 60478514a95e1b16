import { z } from 'zod'

import {
  allowBlank,
  amount,
  createOptionalText,
  createRequiredText,
  MAX_MULTI_LINE_LENGTH,
  mileage,
} from '@/models/fields'
import type { Attachment } from '@/services/attachmentService'
import type { ServiceEntry } from '@/services/serviceEntryService'
import { getToday } from '@/utils/dates'
import { formatAmount, formatInteger } from '@/utils/format'

export const MAX_ATTACHMENT_COUNT = 20

export const serviceEntrySchema = z.object({
  date: z.string(),
  mileageKm: mileage,
  description: createRequiredText(MAX_MULTI_LINE_LENGTH),
  workshop: createOptionalText(),
  costCents: allowBlank(amount),
  attachments: z.custom<Attachment[]>(),
})

export type ServiceEntryFormInput = z.input<typeof serviceEntrySchema>
export type ServiceEntryFormOutput = z.output<typeof serviceEntrySchema>

const formatCost = (costCents: number | null): string =>
  costCents === null ? '' : formatAmount(costCents).replace('€', '').trim()

export const buildServiceEntryInput = (entry?: ServiceEntry): ServiceEntryFormInput => ({
  date: entry?.date ?? getToday(),
  mileageKm: entry ? formatInteger(entry.mileageKm) : '',
  description: entry?.description ?? '',
  workshop: entry?.workshop ?? '',
  costCents: formatCost(entry?.costCents ?? null),
  attachments: entry?.attachments ?? [],
})

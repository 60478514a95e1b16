import { z } from 'zod'

import i18n from '@/lang/i18n'
import { createOptionalText, MAX_MULTI_LINE_LENGTH } from '@/models/fields'
import type { Appointment, AppointmentType } from '@/services/appointmentService'
import { SUGGESTED_INTERVAL_MONTHS } from '@/utils/appointments'

const DEFAULT_REMIND_DAYS_BEFORE = 7

const selection = z.string().min(1, { error: () => i18n.t('common.validation.required') })

const createInteger = (minimum: number, maximum: number, error: () => string) =>
  z
    .string()
    .trim()
    .regex(/^[0-9]+$/, { error })
    .transform(Number)
    .pipe(z.number().min(minimum, { error }).max(maximum, { error }))

export const remindDaysBefore = createInteger(0, 60, () => i18n.t('calendar.reminder.invalid'))

/** In the input, null switches the reminder or the repetition off. */
export const appointmentSchema = z
  .object({
    vehicleId: selection,
    type: z.custom<AppointmentType>(),
    dueDate: selection,
    remindDaysBefore: remindDaysBefore.nullable(),
    repeatIntervalMonths: createInteger(1, 120, () => i18n.t('calendar.repeat.invalid')).nullable(),
    note: createOptionalText(MAX_MULTI_LINE_LENGTH),
  })
  .transform((values) => ({
    ...values,
    isReminderEnabled: values.remindDaysBefore !== null,
    remindDaysBefore: values.remindDaysBefore ?? DEFAULT_REMIND_DAYS_BEFORE,
  }))

export type AppointmentFormInput = z.input<typeof appointmentSchema>
export type AppointmentFormOutput = z.output<typeof appointmentSchema>

export const buildAppointmentInput = ({
  vehicleId = '',
  type = 'inspection',
  dueDate = '',
  isReminderEnabled = true,
  remindDaysBefore = DEFAULT_REMIND_DAYS_BEFORE,
  repeatIntervalMonths = SUGGESTED_INTERVAL_MONTHS[type],
  note,
}: Partial<Appointment>): AppointmentFormInput => ({
  vehicleId,
  type,
  dueDate,
  remindDaysBefore: isReminderEnabled ? String(remindDaysBefore) : null,
  repeatIntervalMonths: repeatIntervalMonths?.toString() ?? null,
  note: note ?? '',
})

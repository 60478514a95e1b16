import { z } from 'zod'

import i18n from '@/lang/i18n'
import { allowBlank, createOptionalText, createRequiredText, mileage } from '@/models/fields'
import type { Vehicle, VehicleColor } from '@/services/vehicleService'
import type { CalendarDate } from '@/utils/dates'
import { formatInteger } from '@/utils/format'

const VIN_LENGTH = 17
const MAX_PLATE_LENGTH = 12
const DIGIT_BY_FORBIDDEN_VIN_LETTER: Record<string, string> = { I: '1', O: '0', Q: '0' }

const code = z.string().overwrite((text) => text.replace(/\s/g, '').toUpperCase())

/** No check digit is enforced, because European manufacturers need not use one. */
const getVinError = (vin: string): string | null => {
  if (vin.length !== VIN_LENGTH) {
    return i18n.t('garage.validation.vin', { length: vin.length })
  }
  const letter = /[IOQ]/.exec(vin)?.[0]
  if (letter) {
    const digit = DIGIT_BY_FORBIDDEN_VIN_LETTER[letter]
    return i18n.t('garage.validation.vinForbiddenLetter', { letter, digit })
  }
  return /^[A-Z0-9]+$/.test(vin) ? null : i18n.t('garage.validation.vinCharacters')
}

const vin = code.superRefine((value, context) => {
  const message = getVinError(value)
  if (message) {
    context.addIssue({ code: 'custom', message })
  }
})

const hsn = code.regex(/^[0-9]{4}$/, { error: () => i18n.t('garage.validation.hsn') })

// Also accepts all of field 2.2, where five characters and a check digit follow the TSN.
const tsn = code
  .regex(/^[A-Z0-9]{3}([A-Z0-9]{5,6})?$/, { error: () => i18n.t('garage.validation.tsn') })
  .transform((value) => value.slice(0, 3))

export const vehicleSchema = z.object({
  make: createRequiredText(),
  model: createRequiredText(),
  mileageKm: mileage,
  plate: createOptionalText(MAX_PLATE_LENGTH),
  firstRegistration: z.custom<CalendarDate | null>(),
  vin: allowBlank(vin),
  hsn: allowBlank(hsn),
  tsn: allowBlank(tsn),
  nickname: createOptionalText(),
  color: z.custom<VehicleColor | null>(),
})

export type VehicleFormInput = z.input<typeof vehicleSchema>
export type VehicleFormOutput = z.output<typeof vehicleSchema>

export const buildVehicleInput = (vehicle: Partial<Vehicle> = {}): VehicleFormInput => ({
  make: vehicle.make ?? '',
  model: vehicle.model ?? '',
  mileageKm: vehicle.mileageKm === undefined ? '' : formatInteger(vehicle.mileageKm),
  plate: vehicle.plate ?? '',
  firstRegistration: vehicle.firstRegistration ?? null,
  vin: vehicle.vin ?? '',
  hsn: vehicle.hsn ?? '',
  tsn: vehicle.tsn ?? '',
  nickname: vehicle.nickname ?? '',
  color: vehicle.color ?? null,
})

/** Starts a contract from data that the user has already entered elsewhere. */
import { MAX_MULTI_LINE_LENGTH } from '@/models/fields'
import type { ContractPreset } from '@/navigation/contractScreens'
import type { Appointment } from '@/services/appointmentService'
import type { Check } from '@/services/checkService'
import type { ContractFieldKey, FieldValues } from '@/services/contractTypes'
import type { Vehicle } from '@/services/vehicleService'
import { listDefectsInGerman } from '@/utils/checks'
import { formatInteger, formatShortAmount } from '@/utils/format'
import { truncateText } from '@/utils/text'

const omitBlankValues = (values: Partial<Record<ContractFieldKey, string | null>>): FieldValues =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value))

const toMonth = (calendarDate: string | null | undefined): string | undefined =>
  calendarDate?.slice(0, 'YYYY-MM'.length)

/** `mileageKm` is the displayed mileage. No declaration is included: the seller answers each one. */
export const buildSellerPreset = (
  vehicle: Vehicle,
  mileageKm: number,
  appointments: Appointment[],
): ContractPreset => {
  const [inspectionDate] = appointments
    .filter(({ type, done }) => type === 'inspection' && !done)
    .map(({ dueDate }) => dueDate)
    .sort()
  return {
    hostRole: 'seller',
    sourceVehicleId: vehicle.id,
    initialFields: omitBlankValues({
      'vehicle.make': vehicle.make,
      'vehicle.model': vehicle.model,
      'vehicle.vin': vehicle.vin,
      'vehicle.plate': vehicle.plate,
      'vehicle.hsn': vehicle.hsn,
      'vehicle.tsn': vehicle.tsn,
      'vehicle.firstRegistrationMonth': toMonth(vehicle.firstRegistration),
      'vehicle.nextInspectionMonth': toMonth(inspectionDate),
      'vehicle.odometerKm': mileageKm > 0 ? formatInteger(mileageKm, 'de') : null,
    }),
  }
}

export const buildBuyerPreset = (check: Check): ContractPreset => {
  const defects = listDefectsInGerman(check)
  return {
    hostRole: 'buyer',
    suggestions: omitBlankValues({
      'vehicle.make': check.make,
      'vehicle.model': check.model,
      'vehicle.vin': check.vin,
      'vehicle.fuelType': check.drivetrain,
      'vehicle.firstRegistrationMonth': check.firstRegistrationMonth,
      'vehicle.odometerKm': check.mileageKm ? formatInteger(check.mileageKm, 'de') : null,
      'payment.price': check.askingPriceCents
        ? formatShortAmount(check.askingPriceCents, 'de')
        : null,
      'condition.hasKnownDefects': defects.length > 0 ? 'yes' : null,
      'condition.knownDefectsDescription': truncateText(defects.join('\n'), MAX_MULTI_LINE_LENGTH),
    }),
  }
}

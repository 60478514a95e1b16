/** What a completed contract changes in each party's garage. Every function is safe to repeat. */
import { randomUUID } from 'expo-crypto'

import i18n from '@/lang/i18n'
import type { Schemas } from '@/services/apiTypes'
import { updateNextStep } from '@/services/contractService'
import type { Contract } from '@/services/contractTypes'
import { fetchTransfers } from '@/services/transferService'
import { postVehicle } from '@/services/vehicleService'
import type { Vehicle } from '@/services/vehicleService'
import { addAppointment, appointments, listAppointments } from '@/stores/appointments'
import type { AppointmentValues } from '@/stores/appointments'
import { storeContract } from '@/stores/contracts'
import { requestReminderPermission } from '@/stores/reminders'
import { redeemTransfer } from '@/stores/transfers'
import { vehicles } from '@/stores/vehicles'
import { countDaysUntil, SUGGESTED_INTERVAL_MONTHS } from '@/utils/appointments'
import { getToday } from '@/utils/dates'
import type { CalendarDate } from '@/utils/dates'

type SoldVehicle = Schemas['SoldVehicle']

const INSPECTION_LEAD_DAYS = 30
const REREGISTRATION_LEAD_DAYS = 3

export const setStepDone = async (
  contractId: string,
  key: Schemas['NextStepKey'],
  isDone = true,
): Promise<void> => storeContract(await updateNextStep(contractId, key, isDone))

export const findSoldVehicle = (
  garage: Vehicle[],
  { sourceVehicleId, soldVehicle }: Contract,
): Vehicle | undefined =>
  garage.find(({ id }) => id === sourceVehicleId) ??
  garage.find(({ vin }) => vin === soldVehicle?.vin)

/** Bypasses the write queue, because a history can only be merged into a stored vehicle. */
const getOrCreateVehicle = async (soldVehicle: SoldVehicle): Promise<Vehicle> => {
  await vehicles.refresh()
  const vehicle = vehicles.getRecords().find(({ vin }) => vin === soldVehicle.vin)
  if (vehicle) {
    return vehicle
  }
  const { inspectionDueDate, reregistrationDueDate, ...values } = soldVehicle
  const createdVehicle = await postVehicle({ ...values, id: randomUUID() })
  await vehicles.cache.putRecord(createdVehicle)
  return createdVehicle
}

/** Resolves to the ID of the buyer's one vehicle, which holds the history if one was sent. */
export const addBoughtVehicle = async (
  contractId: string,
  soldVehicle: SoldVehicle,
): Promise<string> => {
  const { id, mileageKm } = await getOrCreateVehicle(soldVehicle)
  if (mileageKm < soldVehicle.mileageKm) {
    await vehicles.updateRecord(id, { mileageKm: soldVehicle.mileageKm })
  }
  // Fetched now, because the seller may have sent it while this screen was open.
  const transfer = (await fetchTransfers()).find(
    (candidate) => candidate.contractId === contractId && candidate.status === 'open',
  )
  if (transfer) {
    await redeemTransfer({ transferCode: transfer.transferCode, mergeVehicleId: id })
  }
  await setStepDone(contractId, 'addVehicle')
  return id
}

const addReminder = async (values: Omit<AppointmentValues, 'isReminderEnabled'>): Promise<void> => {
  await appointments.refresh()
  const exists = listAppointments(values.vehicleId).some(
    ({ type, dueDate }) => type === values.type && dueDate === values.dueDate,
  )
  if (!exists) {
    // A reminder time in the past would never fire, so a close date gets a shorter lead.
    const maxLeadDays = Math.max(0, countDaysUntil(values.dueDate, getToday()) - 1)
    const remindDaysBefore = Math.min(values.remindDaysBefore, maxLeadDays)
    await addAppointment({ ...values, remindDaysBefore, isReminderEnabled: true })
  }
  await requestReminderPermission()
}

export const addInspectionReminder = (vehicleId: string, dueDate: CalendarDate): Promise<void> =>
  addReminder({
    vehicleId,
    dueDate,
    type: 'inspection',
    note: null,
    remindDaysBefore: INSPECTION_LEAD_DAYS,
    repeatIntervalMonths: SUGGESTED_INTERVAL_MONTHS.inspection,
  })

export const addReregistrationReminder = (
  vehicleId: string,
  dueDate: CalendarDate,
): Promise<void> =>
  addReminder({
    vehicleId,
    dueDate,
    type: 'other',
    note: i18n.t('signing.nextSteps.reregistrationNote'),
    remindDaysBefore: REREGISTRATION_LEAD_DAYS,
    repeatIntervalMonths: null,
  })

export const disableReminders = async (vehicleId: string): Promise<void> => {
  await appointments.refresh()
  for (const { id, isReminderEnabled } of listAppointments(vehicleId)) {
    if (isReminderEnabled) {
      await appointments.updateRecord(id, { isReminderEnabled: false })
    }
  }
}

import { randomUUID } from 'expo-crypto'
import { useMemo } from 'react'
import { shallow } from 'zustand/shallow'

import {
  deleteAppointment,
  fetchAppointments,
  patchAppointment,
  postAppointment,
} from '@/services/appointmentService'
import type { Appointment } from '@/services/appointmentService'
import { createCollection } from '@/stores/collection'
import type { QueuedWrite } from '@/stores/queuedWrite'
import { vehicles } from '@/stores/vehicles'
import { discardWrites, useQueuedWrites } from '@/stores/writeQueue'
import {
  buildNextOccurrence,
  getAppointmentTitle,
  getNextOccurrenceId,
  joinVehicles,
} from '@/utils/appointments'
import type { VehicleAppointment } from '@/utils/appointments'
import { getToday } from '@/utils/dates'
import { formatDate, joinDetails } from '@/utils/format'

export type AppointmentValues = Omit<Appointment, 'id' | 'done'>

const COLLECTION_NAME = 'appointments'

export const appointments = createCollection<Appointment>({
  name: COLLECTION_NAME,
  fetchAll: fetchAppointments,
  sendCreate: postAppointment,
  sendUpdate: patchAppointment,
  sendDelete: deleteAppointment,
  getPartitionKey: ({ vehicleId }) => vehicleId,
  getDependencyIds: ({ vehicleId }) => [vehicleId],
  describe: (appointment) =>
    joinDetails(getAppointmentTitle(appointment), formatDate(appointment.dueDate)),
})

/** In list order: overdue, upcoming, done. */
export const useVehicleAppointments = (): VehicleAppointment[] => {
  const appointmentRecords = appointments.useRecords()
  const vehicleRecords = vehicles.useRecords()
  return useMemo(
    () => joinVehicles(appointmentRecords, vehicleRecords),
    [appointmentRecords, vehicleRecords],
  )
}

export const listAppointments = (vehicleId: string): Appointment[] =>
  appointments.getRecords().filter((appointment) => appointment.vehicleId === vehicleId)

export const addAppointment = (values: AppointmentValues, id = randomUUID()): Promise<void> =>
  appointments.createRecord({ ...values, id, done: false })

/** Marks `appointment` done and returns its next occurrence, if it repeats. */
export const completeAppointment = async (
  appointment: Appointment,
): Promise<Appointment | undefined> => {
  const nextOccurrence = buildNextOccurrence(appointment, getToday())
  // Queued first: a crash between the two writes then leaves the series intact.
  if (nextOccurrence && !appointments.getRecord(nextOccurrence.id)) {
    await appointments.createRecord(nextOccurrence)
  }
  await appointments.updateRecord(appointment.id, { done: true })
  return nextOccurrence ? appointments.getRecord(nextOccurrence.id) : undefined
}

/** Undoes `completeAppointment`. A next occurrence that was edited or completed since stays. */
export const reopenAppointment = async (appointment: Appointment): Promise<void> => {
  const nextOccurrence = appointments.getRecord(getNextOccurrenceId(appointment.id))
  await appointments.updateRecord(appointment.id, { done: false })
  if (nextOccurrence && shallow(nextOccurrence, buildNextOccurrence(appointment, getToday()))) {
    await appointments.deleteRecord(nextOccurrence.id)
  }
}

const listQueuedWrites = (): QueuedWrite[] =>
  useQueuedWrites.getState().filter(({ type }) => type === COLLECTION_NAME)

/** The appointments whose move from `vehicleId` to another vehicle is still queued. */
const listMovingAppointments = (vehicleId: string): Appointment[] => {
  const storedById = appointments.cache.useRecordById.getState()
  const hasBelongedToVehicle = (id: string): boolean =>
    storedById[id]?.vehicleId === vehicleId ||
    listQueuedWrites().some((write) => write.recordId === id && write.partitionKey === vehicleId)
  return appointments
    .getRecords()
    .filter((record) => record.vehicleId !== vehicleId && hasBelongedToVehicle(record.id))
}

// The server deletes a vehicle's appointments with it, so their queued writes are obsolete. Cached
// ones are hidden by `joinVehicles` and leave with the next refresh.
vehicles.addDeleteListener(async (vehicleId) => {
  const movingAppointments = listMovingAppointments(vehicleId)
  const obsoleteWrites = listQueuedWrites().filter(
    ({ partitionKey, recordId }) =>
      partitionKey === vehicleId || movingAppointments.some(({ id }) => id === recordId),
  )
  await Promise.all([
    // A move is in another partition and can arrive after the deletion, so a copy replaces it.
    ...movingAppointments.map((record) =>
      appointments.createRecord({ ...record, id: randomUUID() }),
    ),
    discardWrites(obsoleteWrites),
  ])
})

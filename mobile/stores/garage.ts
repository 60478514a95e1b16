/** Operations that span vehicles and appointments. */
import { appointments, discardAppointmentWrites } from '@/stores/appointments'
import { vehicles } from '@/stores/vehicles'

export const refreshGarage = async (): Promise<void> => {
  await Promise.all([vehicles.refresh(), appointments.refresh()])
}

export const useHasGarageLoaded = (): boolean => {
  const haveVehiclesLoaded = vehicles.cache.useHasLoaded()
  const haveAppointmentsLoaded = appointments.cache.useHasLoaded()
  return haveVehiclesLoaded && haveAppointmentsLoaded
}

/** The cached appointments are hidden at once and leave the cache with the next refresh. */
export const removeVehicle = async (vehicleId: string): Promise<void> => {
  await discardAppointmentWrites(vehicleId)
  await vehicles.deleteRecord(vehicleId)
}

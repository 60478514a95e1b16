import { appointments } from '@/stores/appointments'
import { vehicles } from '@/stores/vehicles'

export const refreshGarage = async (): Promise<void> => {
  await Promise.all([vehicles.refresh(), appointments.refresh()])
}

export const useHasGarageLoaded = (): boolean => {
  const haveVehiclesLoaded = vehicles.cache.useHasLoaded()
  const haveAppointmentsLoaded = appointments.cache.useHasLoaded()
  return haveVehiclesLoaded && haveAppointmentsLoaded
}

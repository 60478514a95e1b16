import type { Vehicle } from '@/services/vehicleService'

export const getMakeAndModel = ({ make, model }: Pick<Vehicle, 'make' | 'model'>): string =>
  `${make} ${model}`

export const getVehicleName = (vehicle: Pick<Vehicle, 'nickname' | 'make' | 'model'>): string =>
  vehicle.nickname || getMakeAndModel(vehicle)

/** Oldest first. The cache has no order of its own after a restart. */
export const sortVehicles = (vehicles: Vehicle[]): Vehicle[] =>
  [...vehicles].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt))

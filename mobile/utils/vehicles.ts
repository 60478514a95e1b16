import type { Vehicle } from '@/services/vehicleService'

export const getMakeAndModel = ({ make, model }: Pick<Vehicle, 'make' | 'model'>): string =>
  `${make} ${model}`

export const getVehicleName = (vehicle: Pick<Vehicle, 'nickname' | 'make' | 'model'>): string =>
  vehicle.nickname || getMakeAndModel(vehicle)

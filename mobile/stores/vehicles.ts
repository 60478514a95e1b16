import { randomUUID } from 'expo-crypto'

import { deleteVehicle, fetchVehicles, patchVehicle, postVehicle } from '@/services/vehicleService'
import type { Vehicle } from '@/services/vehicleService'
import { createCollection } from '@/stores/collection'
import { getVehicleName } from '@/utils/vehicles'

export type VehicleValues = Omit<Vehicle, 'id' | 'createdAt' | 'updatedAt'>

/** A vehicle's ID is the queue partition of the vehicle and of everything that belongs to it. */
export const vehicles = createCollection<Vehicle>({
  name: 'vehicles',
  fetchAll: fetchVehicles,
  sendCreate: postVehicle,
  sendUpdate: patchVehicle,
  sendDelete: deleteVehicle,
  getPartitionKey: ({ id }) => id,
  describe: getVehicleName,
})

/** The timestamps are provisional; the server's replace them when it acknowledges the create. */
export const addVehicle = async (values: VehicleValues, id = randomUUID()): Promise<Vehicle> => {
  const timestamp = new Date().toISOString()
  const vehicle = { ...values, id, createdAt: timestamp, updatedAt: timestamp }
  await vehicles.createRecord(vehicle)
  return vehicle
}

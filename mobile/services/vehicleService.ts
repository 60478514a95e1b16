import { apiClient, fetchAllPages } from '@/services/apiClient'
import type { Schemas } from '@/services/apiTypes'

export type Vehicle = Schemas['VehicleResponse']
export type VehicleColor = NonNullable<Vehicle['color']>

export const fetchVehicles = (): Promise<Vehicle[]> => fetchAllPages('/vehicles')

export const postVehicle = async (body: Schemas['VehicleCreateRequest']): Promise<Vehicle> =>
  (await apiClient.post('/vehicles', body)).data

export const patchVehicle = async (
  vehicleId: string,
  body: Schemas['VehicleUpdateRequest'],
): Promise<Vehicle> => (await apiClient.patch(`/vehicles/${vehicleId}`, body)).data

export const deleteVehicle = async (vehicleId: string): Promise<void> => {
  await apiClient.delete(`/vehicles/${vehicleId}`)
}

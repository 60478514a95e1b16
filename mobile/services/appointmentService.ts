import { apiClient, fetchAllPages } from '@/services/apiClient'
import type { Schemas } from '@/services/apiTypes'

export type Appointment = Schemas['AppointmentResponse']
export type AppointmentType = Appointment['type']

export const fetchAppointments = (): Promise<Appointment[]> => fetchAllPages('/appointments')

export const postAppointment = async (
  body: Schemas['AppointmentCreateRequest'],
): Promise<Appointment> => (await apiClient.post('/appointments', body)).data

export const patchAppointment = async (
  appointmentId: string,
  body: Schemas['AppointmentUpdateRequest'],
): Promise<Appointment> => (await apiClient.patch(`/appointments/${appointmentId}`, body)).data

export const deleteAppointment = async (appointmentId: string): Promise<void> => {
  await apiClient.delete(`/appointments/${appointmentId}`)
}

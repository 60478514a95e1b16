import { mockGarageApi } from '@/__tests__/support/garage'
import { renderApp } from '@/__tests__/support/renderApp'
import { signIn } from '@/__tests__/support/session'
import { refreshGarage } from '@/stores/garage'

/** Renders the app for a signed-in user whose garage has loaded. */
export const openGarage = async (vehicleRecords, appointmentRecords = [], routes = {}) => {
  const requests = mockGarageApi(vehicleRecords, appointmentRecords, routes)
  await signIn()
  await refreshGarage()
  await renderApp()
  return requests
}

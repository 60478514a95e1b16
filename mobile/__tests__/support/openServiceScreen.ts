import { createPage, mockApi } from '@/__tests__/support/mockApi'
import { openScreen, renderApp } from '@/__tests__/support/renderApp'
import { createEntry, GOLF } from '@/__tests__/support/serviceBook'
import { signIn } from '@/__tests__/support/session'
import { refreshServiceBook } from '@/stores/serviceEntries'

export const EARLIER_ENTRY = createEntry({
  id: 'e1',
  date: '2025-03-01',
  mileageKm: 60_000,
  workshop: 'Huber',
})
export const LATER_ENTRY = createEntry({ id: 'e2', description: 'Brakes', costCents: 123_450 })

/**
 * Opens a screen for the owner of `GOLF`, whose service book has loaded. Returns a function that
 * lists the request bodies of a route.
 */
export const openServiceScreen = async (
  name,
  params,
  { entries = [EARLIER_ENTRY, LATER_ENTRY], routes = {}, isPremium = true } = {},
) => {
  const requests = mockApi({
    'GET /vehicles': createPage([GOLF]),
    'GET /service-entries': createPage(entries),
    ...routes,
  })
  await signIn({ isPremium })
  await refreshServiceBook()
  await renderApp()
  await openScreen(name, params)
  return (route) => requests.filter((request) => request.route === route).map(({ body }) => body)
}

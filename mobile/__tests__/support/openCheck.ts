import { createCheck } from '@/__tests__/support/checks'
import { createPage, mockApi } from '@/__tests__/support/mockApi'
import { openScreen, renderApp } from '@/__tests__/support/renderApp'
import { signIn } from '@/__tests__/support/session'
import { refreshChecks } from '@/stores/checks'

/** Every write stays queued unless `routes` answers it. */
export const openCheckScreen = async (
  screenName,
  { checks = [createCheck()], routes = {}, isPremium = true, params = {} } = {},
) => {
  const requests = mockApi({ 'GET /checks': createPage(checks), ...routes })
  await signIn({ isPremium })
  await refreshChecks()
  await renderApp()
  await openScreen(screenName, { checkId: 'check-1', ...params })
  return requests
}

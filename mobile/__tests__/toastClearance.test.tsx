import { renderHook } from '@testing-library/react-native'

import { mockApi } from '@/__tests__/support/mockApi'
import { openScreen, renderApp } from '@/__tests__/support/renderApp'
import { layout } from '@/config/theme'
import { useToastClearance } from '@/hooks/useToastClearance'
import { continueAsGuest } from '@/stores/session'

const readClearance = async () => (await renderHook(useToastClearance)).result.current

beforeEach(async () => {
  mockApi({})
  await continueAsGuest()
  await renderApp()
})

test('a tab keeps toasts above the tab bar', async () => {
  expect(await readClearance()).toBe(layout.tabBarHeight)
})

test('a covered tab no longer moves toasts', async () => {
  await openScreen('Settings')

  expect(await readClearance()).toBe(0)
})

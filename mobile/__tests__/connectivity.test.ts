import NetInfo from '@react-native-community/netinfo'
import { AppState } from 'react-native'

import { monitorConnectivity, useIsOnline } from '@/stores/connectivity'

beforeEach(() => {
  jest.clearAllMocks()
  monitorConnectivity('http://api.test')
})

test("a successful probe overrides Android's verdict that the internet is unreachable", async () => {
  const [reportState] = NetInfo.addEventListener.mock.lastCall
  const [{ reachabilityTest }] = NetInfo.configure.mock.lastCall
  reportState({ isConnected: true, isInternetReachable: false })

  await reachabilityTest({ status: 200 })

  expect(useIsOnline.getState()).toBe(true)
})

test('the connection is checked again when the app returns to the foreground', () => {
  const [, reportAppState] = AppState.addEventListener.mock.lastCall

  reportAppState('active')

  expect(NetInfo.refresh).toHaveBeenCalled()
})

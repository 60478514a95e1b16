import '@/__tests__/support/disableAnimations'
import '@shopify/flash-list/jestSetup'

import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, cleanup, configure } from '@testing-library/react-native'

import { createFakeDevice } from '@/__tests__/support/fakeDevice'
import { socketServer } from '@/__tests__/support/fakeSocket'
import { setDevice } from '@/device/registry'
import { useDialog } from '@/stores/dialog'
import { endSession } from '@/stores/session'
import { hideToast } from '@/utils/toast'

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
)
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
)
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
)
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'))
jest.mock('socket.io-client', () => require('@/__tests__/support/fakeSocket'))
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }))
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }))

configure({ asyncUtilTimeout: 10_000 })

beforeEach(() => {
  setDevice(createFakeDevice())
  socketServer.reset()
})

afterEach(async () => {
  // A visible toast has a timer that would outlive the test.
  await act(hideToast)
  await cleanup()
  await endSession('signOut')
  await AsyncStorage.clear()
  useDialog.setState({ openDialog: null })
  jest.useRealTimers()
})

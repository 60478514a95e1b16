import { act, render, screen } from '@testing-library/react-native'

import App from '@/App'
import { getDevice } from '@/device/registry'
import { navigationRef } from '@/navigation/stack'

/** Renders the whole app on the fake device. Call `signIn` first for a signed-in user. */
export const renderApp = async () => {
  await render(<App device={getDevice()} apiUrl="http://api.test" />)
  await screen.findAllByRole('heading')
}

export const openScreen = (name, params) => act(() => navigationRef.navigate(name, params))

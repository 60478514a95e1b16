import { waitFor } from '@testing-library/react-native'

import { createTemporaryFile } from '@/__tests__/support/fakes/files'
import { mockApi } from '@/__tests__/support/mockApi'
import { signIn } from '@/__tests__/support/session'
import { getDevice } from '@/device/registry'
import { configureApi } from '@/services/apiClient'
import { addAttachment } from '@/stores/attachments'
import { endSession, useSession } from '@/stores/session'
import { flushQueue, useQueuedWrites } from '@/stores/writeQueue'

/** Configures the API as `startApp` does. Every request fails until `mockApi` is called again. */
export const signInOffline = async () => {
  configureApi({
    apiUrl: 'http://api.test',
    getToken: () => useSession.getState().token,
    onUnauthorized: () => void endSession('expiry'),
  })
  mockApi({})
  await signIn()
}

export const addPhoto = () => addAttachment({ uri: createTemporaryFile() }, 'photo')

export const listStoredPaths = () => [...getDevice().files.storedFiles.keys()]

export const flushUntilEmpty = () =>
  waitFor(() => {
    flushQueue()
    expect(useQueuedWrites.getState()).toEqual([])
  })

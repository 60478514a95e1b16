import type { Device } from '@/device/Device'
import { setDevice } from '@/device/registry'
import { configureApi } from '@/services/apiClient'
import { reportError } from '@/services/crashReports'
import { restoreArticles } from '@/stores/articles'
import { monitorConnectivity, subscribeToResume } from '@/stores/connectivity'
import { startLocaleSync } from '@/stores/locale'
import { endSession, refreshUser, restoreSession, useSession } from '@/stores/session'
import { excludeUserFilesFromBackup } from '@/stores/userFiles'
import { flushQueue } from '@/stores/writeQueue'

const synchronizeSession = (): void => {
  if (useSession.getState().status === 'signedIn') {
    flushQueue()
    // Offline, the stored user stands until the next resume.
    refreshUser().catch(() => {})
  }
}

/** Restores the stored session without waiting for the network. Returns the cleanup function. */
export const startApp = async (device: Device, apiUrl: string): Promise<() => void> => {
  setDevice(device)
  device.crashReporter.start()
  configureApi({
    apiUrl,
    getToken: () => useSession.getState().token,
    onUnauthorized: () => void endSession('expiry'),
  })
  excludeUserFilesFromBackup().catch((error: unknown) => reportError(error, 'files'))
  await Promise.all([restoreSession(), restoreArticles()])
  const cleanups = [
    await startLocaleSync(),
    monitorConnectivity(apiUrl),
    subscribeToResume(synchronizeSession),
  ]
  synchronizeSession()
  return () => cleanups.forEach((cleanup) => cleanup())
}

import { createUserStore } from '@/stores/userStore'

const clockStore = createUserStore<number>('serverClock')

/** `serverTime` is the ISO timestamp of a response that has just arrived. */
export const recordServerTime = (serverTime: string): Promise<void> =>
  clockStore.putEntries({ offsetMs: Date.parse(serverTime) - Date.now() })

/** Returns the server's current time in milliseconds, whatever the phone's clock says. */
export const getServerTimeMs = (): number => Date.now() + (clockStore.getEntries().offsetMs ?? 0)

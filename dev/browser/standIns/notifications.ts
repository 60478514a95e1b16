import type {
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from '@/device/notifications'

import { isPermissionDenied } from '../permissions'

// The end-to-end tests read the schedule and set the launch tap.
const SCHEDULE_KEY = 'dev/scheduledNotifications'
const LAUNCH_TAP_KEY = 'dev/tappedNotificationId'
const HAS_ASKED_KEY = 'dev/hasAskedForNotifications'

const readSchedule = (): ScheduledNotification[] =>
  JSON.parse(localStorage.getItem(SCHEDULE_KEY) ?? '[]')

const writeSchedule = (notifications: ScheduledNotification[]): void =>
  localStorage.setItem(SCHEDULE_KEY, JSON.stringify(notifications))

const listOthers = (id: string): ScheduledNotification[] =>
  readSchedule().filter((notification) => notification.id !== id)

const getPermission = async (): Promise<NotificationPermission> => {
  if (isPermissionDenied('notifications')) {
    return 'denied'
  }
  return localStorage.getItem(HAS_ASKED_KEY) ? 'granted' : 'undetermined'
}

/** Keeps the schedule across reloads, as the system does across launches. It delivers nothing. */
export const notificationsStandIn: Notifications = {
  getPermission,
  requestPermission: () => {
    localStorage.setItem(HAS_ASKED_KEY, 'true')
    return getPermission()
  },
  listScheduled: async () => readSchedule(),
  scheduleNotification: async (notification) =>
    writeSchedule([...listOthers(notification.id), notification]),
  cancelNotification: async (id) => writeSchedule(listOthers(id)),
  dismissDelivered: async () => {},
  subscribeToTaps: (listener) => {
    const tappedId = localStorage.getItem(LAUNCH_TAP_KEY)
    localStorage.removeItem(LAUNCH_TAP_KEY)
    if (tappedId) {
      listener(tappedId)
    }
    return () => {}
  },
}

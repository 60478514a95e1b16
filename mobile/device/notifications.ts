import * as ExpoNotifications from 'expo-notifications'
import { z } from 'zod'

import i18n from '@/lang/i18n'

/** `undetermined` means that the system would still show its permission dialog. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined'

export interface ScheduledNotification {
  /** The ID of the appointment. */
  id: string
  title: string
  body: string
  /** An ISO timestamp: a fixed instant, which does not follow a time-zone change. */
  triggerTime: string
}

export interface Notifications {
  getPermission: () => Promise<NotificationPermission>
  requestPermission: () => Promise<NotificationPermission>
  listScheduled: () => Promise<ScheduledNotification[]>
  /** Replaces a scheduled notification with the same `id`. */
  scheduleNotification: (notification: ScheduledNotification) => Promise<void>
  cancelNotification: (id: string) => Promise<void>
  /** Removes the notifications that are already in the notification centre. */
  dismissDelivered: () => Promise<void>
  /** Reports each tap once, including the one that launched the app. Returns the unsubscriber. */
  subscribeToTaps: (listener: (id: string) => void) => () => void
}

const CHANNEL_ID = 'reminders'
// iOS reports a date trigger as a relative interval, so the instant is kept in the data too.
const dataSchema = z.object({ triggerTime: z.string() }).catch({ triggerTime: '' })

/** Android 13 reports status `denied` before it has ever asked, so `canAskAgain` decides. */
const readPermission = ({
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission => {
  if (granted) {
    return 'granted'
  }
  return canAskAgain ? 'undetermined' : 'denied'
}

/** Creates or renames the Android channel; does nothing on iOS. */
const registerChannel = (): Promise<unknown> =>
  ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('calendar.notification.channelName'),
    importance: ExpoNotifications.AndroidImportance.HIGH,
  })

export const nativeNotifications: Notifications = {
  getPermission: async () => readPermission(await ExpoNotifications.getPermissionsAsync()),

  requestPermission: async () => {
    // Android 13 shows the dialog only once a channel exists.
    await registerChannel()
    return readPermission(await ExpoNotifications.requestPermissionsAsync())
  },

  listScheduled: async () =>
    (await ExpoNotifications.getAllScheduledNotificationsAsync()).map(
      ({ identifier, content }) => ({
        id: identifier,
        title: content.title ?? '',
        body: content.body ?? '',
        triggerTime: dataSchema.parse(content.data).triggerTime,
      }),
    ),

  scheduleNotification: async ({ id, title, body, triggerTime }) => {
    await registerChannel()
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { triggerTime } },
      trigger: {
        type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
        date: new Date(triggerTime),
        channelId: CHANNEL_ID,
      },
    })
  },

  cancelNotification: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),

  dismissDelivered: () => ExpoNotifications.dismissAllNotificationsAsync(),

  subscribeToTaps: (listener) => {
    const reportTap = (response: ExpoNotifications.NotificationResponse | null): void => {
      if (response) {
        ExpoNotifications.clearLastNotificationResponse()
        listener(response.notification.request.identifier)
      }
    }
    reportTap(ExpoNotifications.getLastNotificationResponse())
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportTap)
    return () => subscription.remove()
  },
}

import { subHours } from 'date-fns'
import { create } from 'zustand'
import { shallow } from 'zustand/shallow'

import type { NotificationPermission } from '@/device/notifications'
import { getDevice } from '@/device/registry'
import { reportError } from '@/services/crashReports'
import { appointments } from '@/stores/appointments'
import { addSessionEndListener } from '@/stores/session'
import { vehicles } from '@/stores/vehicles'
import { joinVehicles } from '@/utils/appointments'
import { planNotifications } from '@/utils/reminders'

const MAX_DELIVERY_DELAY_HOURS = 2

/** Null until the first reconciliation has read it. */
export const useNotificationPermission = create<NotificationPermission | null>(() => null)

let lastReconciliation = Promise.resolve()

const applyPlan = async (shouldRescheduleAll: boolean): Promise<void> => {
  const { notifications } = getDevice()
  const permission = await notifications.getPermission()
  useNotificationPermission.setState(permission, true)

  const scheduled = await notifications.listScheduled()
  const records = joinVehicles(appointments.getRecords(), vehicles.getRecords())
  const now = new Date()
  const planned = planNotifications(records, now)
  // Android delivers an inexact alarm late. Cancelling it in that interval would lose the reminder.
  const plannedEarlier = planNotifications(records, subHours(now, MAX_DELIVERY_DELAY_HOURS))
  // Cancelling first keeps the total within the system's limit.
  for (const notification of scheduled) {
    const isPlanned = planned.some(({ id }) => id === notification.id)
    const isDelayed =
      new Date(notification.triggerTime) <= now &&
      plannedEarlier.some((other) => shallow(other, notification))
    if (!isPlanned && !isDelayed) {
      await notifications.cancelNotification(notification.id)
    }
  }
  if (permission !== 'granted') {
    return
  }
  for (const notification of planned) {
    if (shouldRescheduleAll || !scheduled.some((other) => shallow(other, notification))) {
      await notifications.scheduleNotification(notification)
    }
  }
}

/**
 * Makes the phone's scheduled notifications match the appointments. Calls run one at a time and
 * never reject: the next call repairs what a failed one left. `shouldRescheduleAll` also replaces
 * unchanged notifications, because Android lists them even after a force stop removed their alarms.
 */
export const reconcileReminders = ({ shouldRescheduleAll = false } = {}): Promise<void> => {
  lastReconciliation = lastReconciliation
    .then(() => applyPlan(shouldRescheduleAll))
    .catch((error: unknown) => reportError(error, 'reminders'))
  return lastReconciliation
}

/** Shows the system's dialog unless the user has already decided. */
export const requestReminderPermission = async (): Promise<void> => {
  const { notifications } = getDevice()
  if ((await notifications.getPermission()) === 'undetermined') {
    await notifications.requestPermission()
  }
  await reconcileReminders()
}

// The collections are empty by then, so the reconciliation cancels everything.
addSessionEndListener(async () => {
  await Promise.all([reconcileReminders(), getDevice().notifications.dismissDelivered()])
})

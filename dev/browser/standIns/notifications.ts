import type { Notifications } from '@/device/notifications'

export const notificationsStandIn: Notifications = {}

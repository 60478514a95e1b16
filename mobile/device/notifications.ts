export type Notifications = object

export const nativeNotifications: Notifications = {}

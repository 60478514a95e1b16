/** Tests set `permission`, `permissionAnswer` and `launchTapId`, and read `scheduledById`. */
export const createFakeNotifications = () => {
  const tapListeners = new Set()
  const fake = {
    permission: 'granted',
    permissionAnswer: 'granted',
    launchTapId: null,
    scheduledById: new Map(),
    tapNotification: (id) => tapListeners.forEach((listener) => listener(id)),

    getPermission: async () => fake.permission,
    requestPermission: jest.fn(async () => (fake.permission = fake.permissionAnswer)),
    listScheduled: async () => [...fake.scheduledById.values()],
    scheduleNotification: jest.fn(async (notification) => {
      fake.scheduledById.set(notification.id, notification)
    }),
    cancelNotification: async (id) => void fake.scheduledById.delete(id),
    dismissDelivered: async () => {},
    subscribeToTaps: (listener) => {
      if (fake.launchTapId) {
        listener(fake.launchTapId)
      }
      tapListeners.add(listener)
      return () => tapListeners.delete(listener)
    },
  }
  return fake
}

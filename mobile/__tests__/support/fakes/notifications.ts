export const createFakeNotifications = () => ({})

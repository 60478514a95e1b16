export const useReminders = (): void => {}

import * as Haptics from 'expo-haptics'

const playByKind = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
}

export const playHaptic = (kind: keyof typeof playByKind): void => {
  // Rejects on a device without a vibration motor.
  playByKind[kind]().catch(() => {})
}

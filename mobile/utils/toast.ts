import { AccessibilityInfo } from 'react-native'
import Toast from 'react-native-toast-message'

import { playHaptic } from '@/utils/haptics'

const MIN_DURATION_MS = 2500
const DURATION_PER_CHARACTER_MS = 70
const ERROR_DURATION_MS = 6000

const presentToast = (type: 'success' | 'error', message: string, durationMs: number): void => {
  Toast.show({ type, text1: message, visibilityTime: durationMs })
  AccessibilityInfo.announceForAccessibility(message)
}

export const showToast = (message: string): void =>
  presentToast(
    'success',
    message,
    Math.max(MIN_DURATION_MS, message.length * DURATION_PER_CHARACTER_MS),
  )

export const showErrorToast = (message: string): void => {
  playHaptic('error')
  presentToast('error', message, ERROR_DURATION_MS)
}

export const hideToast = (): void => Toast.hide()

import Toast from 'react-native-toast-message'

import { playHaptic } from '@/utils/haptics'

const MIN_DURATION_MS = 2500
const DURATION_PER_CHARACTER_MS = 70
const ERROR_DURATION_MS = 6000

export const showToast = (message: string): void =>
  Toast.show({
    type: 'success',
    text1: message,
    visibilityTime: Math.max(MIN_DURATION_MS, message.length * DURATION_PER_CHARACTER_MS),
  })

export const showErrorToast = (message: string): void => {
  playHaptic('error')
  Toast.show({ type: 'error', text1: message, visibilityTime: ERROR_DURATION_MS })
}

export const hideToast = (): void => Toast.hide()

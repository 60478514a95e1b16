import Toast from 'react-native-toast-message'

import { playHaptic } from '@/utils/haptics'

export const showToast = (message: string): void => Toast.show({ type: 'success', text1: message })

export const showErrorToast = (message: string): void => {
  playHaptic('error')
  Toast.show({ type: 'error', text1: message, visibilityTime: 6000 })
}

import { useEffect } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast from 'react-native-toast-message'
import type { ToastConfig } from 'react-native-toast-message'

import AppText from '@/components/AppText'
import Icon from '@/components/Icon'
import { layout } from '@/config/theme'
import { createThemedStyles } from '@/hooks/useTheme'

interface ToastMessageProps {
  message?: string
  isError?: boolean
}

const ToastMessage = ({ message, isError }: ToastMessageProps) => {
  const styles = useStyles()

  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message)
    }
  }, [message])

  if (!message) {
    return null
  }
  return (
    <View style={styles.toast}>
      <Icon name={isError ? 'alert-circle' : 'check-circle'} tone={isError ? 'defect' : 'ok'} />
      <AppText style={styles.message}>{message}</AppText>
    </View>
  )
}

const toastConfig: ToastConfig = {
  success: ({ text1 }) => <ToastMessage message={text1} />,
  error: ({ text1 }) => <ToastMessage message={text1} isError />,
}

const ToastHost = () => {
  const insets = useSafeAreaInsets()

  // Below the header, so that the back button stays reachable.
  return <Toast config={toastConfig} topOffset={insets.top + 64} visibilityTime={2500} />
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: layout.radius,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  message: { flexShrink: 1 },
}))

export default ToastHost

import { View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast from 'react-native-toast-message'
import type { ToastConfig } from 'react-native-toast-message'

import AppText from '@/components/AppText'
import Icon from '@/components/Icon'
import { layout, MAX_BAR_FONT_SCALE } from '@/config/theme'
import { createThemedStyles, useColors } from '@/hooks/useTheme'
import { useToastClearance } from '@/hooks/useToastClearance'

interface ToastMessageProps {
  message?: string
  isError?: boolean
}

const ToastMessage = ({ message, isError }: ToastMessageProps) => {
  const styles = useStyles()
  const { onToast } = useColors()

  if (!message) {
    return null
  }
  return (
    <View style={styles.toast}>
      <Icon name={isError ? 'alert-circle' : 'check-circle'} color={onToast} />
      <AppText maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.message}>
        {message}
      </AppText>
    </View>
  )
}

const toastConfig: ToastConfig = {
  success: ({ text1 }) => <ToastMessage message={text1} />,
  error: ({ text1 }) => <ToastMessage message={text1} isError />,
}

/** Shows toasts above the focused screen's actions and the keyboard. Touches pass through them. */
const ToastHost = () => {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0))
  const bottom = Math.max(insets.bottom, keyboardHeight) + useToastClearance()

  return (
    <View style={[styles.host, { bottom }]}>
      <Toast
        config={toastConfig}
        position="bottom"
        bottomOffset={12}
        avoidKeyboard={false}
        swipeable={false}
      />
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  host: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  toast: {
    pointerEvents: 'none',
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: layout.radius,
    backgroundColor: colors.toast,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  message: { flexShrink: 1, color: colors.onToast },
}))

export default ToastHost

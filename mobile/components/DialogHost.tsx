import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import AppText from '@/components/AppText'
import Button from '@/components/Button'
import Overlay from '@/components/Overlay'
import { createThemedStyles } from '@/hooks/useTheme'
import { useDialog } from '@/stores/dialog'

const MAX_WIDTH = 400
const WIDTH_RATIO = 0.88
const MAX_HEIGHT_RATIO = 0.9

/** Shows the dialog of `requestConfirmation`. */
const DialogHost = () => {
  const { t } = useTranslation()
  const styles = useStyles()
  const dialog = useDialog((state) => state.openDialog)
  const insets = useSafeAreaInsets()
  const { width, height } = useWindowDimensions()
  const size = {
    width: Math.min(width * WIDTH_RATIO, MAX_WIDTH),
    maxHeight: (height - insets.top - insets.bottom) * MAX_HEIGHT_RATIO,
  }

  if (!dialog) {
    return null
  }
  return (
    <Overlay
      title={dialog.title}
      onDismiss={() => dialog.close(false)}
      overlayAccessibilityLabel={t('common.close')}
      contentContainerStyle={styles.surface}
    >
      <View role="alertdialog" aria-label={dialog.title} style={[styles.dialog, size]}>
        <ScrollView contentContainerStyle={styles.texts}>
          <AppText role="heading" variant="title">
            {dialog.title}
          </AppText>
          <AppText isSecondary>{dialog.message}</AppText>
        </ScrollView>
        <Button
          variant={dialog.isDestructive ? 'destructive' : 'primary'}
          label={dialog.confirmLabel}
          onPress={() => dialog.close(true)}
        />
        <Button
          variant="outline"
          label={dialog.cancelLabel ?? t('common.cancel')}
          onPress={() => dialog.close(false)}
        />
      </View>
    </Overlay>
  )
}

const useStyles = createThemedStyles((colors) => ({
  surface: { alignSelf: 'center', borderRadius: 20, backgroundColor: colors.surface },
  dialog: { gap: 8, padding: 20 },
  texts: { gap: 8, paddingBottom: 12 },
}))

export default DialogHost

import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, ScrollView, View } from 'react-native'
import { Modal, Portal } from 'react-native-paper'

import AppText from '@/components/AppText'
import Button from '@/components/Button'
import { createThemedStyles } from '@/hooks/useTheme'
import { useDialog } from '@/stores/dialog'

/** Shows the dialog of `requestConfirmation`. */
const DialogHost = () => {
  const { t } = useTranslation()
  const styles = useStyles()
  const dialog = useDialog((state) => state.openDialog)

  useEffect(() => {
    if (dialog) {
      Keyboard.dismiss()
    }
  }, [dialog])

  if (!dialog) {
    return null
  }
  return (
    <Portal>
      <Modal
        visible
        onDismiss={() => dialog.close(false)}
        overlayAccessibilityLabel={t('common.close')}
        contentContainerStyle={styles.surface}
      >
        <View role="alertdialog" aria-label={dialog.title} style={styles.dialog}>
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
      </Modal>
    </Portal>
  )
}

const useStyles = createThemedStyles((colors) => ({
  surface: {
    width: '88%',
    maxWidth: 400,
    maxHeight: '90%',
    alignSelf: 'center',
    borderRadius: 20,
    backgroundColor: colors.surface,
  },
  dialog: { flexShrink: 1, gap: 8, padding: 20 },
  texts: { gap: 8, paddingBottom: 12 },
}))

export default DialogHost

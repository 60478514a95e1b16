import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { Modal, Portal } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import AppText from '@/components/AppText'
import IconButton from '@/components/IconButton'
import { contentColumn, layout } from '@/config/theme'
import { createThemedStyles } from '@/hooks/useTheme'

interface BottomSheetProps {
  title: string
  onDismiss: () => void
  children: ReactNode
}

/** Open while mounted. It does not avoid the keyboard, so text inputs belong on a screen. */
const BottomSheet = ({ title, onDismiss, children }: BottomSheetProps) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const insets = useSafeAreaInsets()

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.cancel')}
        style={styles.wrapper}
        contentContainerStyle={styles.sheet}
      >
        <View
          role="dialog"
          aria-label={title}
          style={[styles.dialog, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.heading}>
            <AppText role="heading" variant="subtitle" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onDismiss} />
          </View>
          <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        </View>
      </Modal>
    </Portal>
  )
}

const useStyles = createThemedStyles((colors) => ({
  wrapper: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    ...contentColumn,
    maxHeight: '95%',
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: colors.surface,
  },
  dialog: { flexShrink: 1 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: layout.screenPadding,
    paddingRight: 6,
    paddingTop: 10,
  },
  title: { flex: 1 },
  content: { gap: 12, padding: layout.screenPadding, paddingTop: 8 },
}))

export default BottomSheet

import { useState } from 'react'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import Animated, { SlideInDown } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import AppText from '@/components/AppText'
import IconButton from '@/components/IconButton'
import Overlay from '@/components/Overlay'
import { layout } from '@/config/theme'
import { createThemedStyles } from '@/hooks/useTheme'
import { useReserveToastClearance } from '@/hooks/useToastClearance'

const MAX_HEIGHT_RATIO = 0.95
const SLIDE_DURATION_MS = 240
// Above a tall sheet, a toast overlaps the heading instead of leaving the screen.
const TOAST_HEIGHT = 72
const TOP_CORNERS = { borderTopLeftRadius: 20, borderTopRightRadius: 20 }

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
  const { width, height } = useWindowDimensions()
  const size = {
    width: Math.min(width, layout.maxContentWidth),
    maxHeight: (height - insets.top) * MAX_HEIGHT_RATIO,
  }
  const [sheetHeight, setSheetHeight] = useState(0)
  useReserveToastClearance(
    Math.min(sheetHeight, height - insets.top - TOAST_HEIGHT) - insets.bottom,
  )

  return (
    <Overlay
      title={title}
      onDismiss={onDismiss}
      overlayAccessibilityLabel={t('common.cancel')}
      style={styles.wrapper}
      contentContainerStyle={styles.surface}
    >
      <Animated.View
        role="dialog"
        entering={SlideInDown.duration(SLIDE_DURATION_MS)}
        aria-label={title}
        onLayout={(event) => setSheetHeight(event.nativeEvent.layout.height)}
        style={[styles.sheet, size, { paddingBottom: insets.bottom }]}
      >
        <View style={styles.heading}>
          <AppText role="heading" variant="subtitle" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label={t('common.close')} onPress={onDismiss} />
        </View>
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      </Animated.View>
    </Overlay>
  )
}

const useStyles = createThemedStyles((colors) => ({
  wrapper: { justifyContent: 'flex-end', marginBottom: 0 },
  surface: { ...TOP_CORNERS, alignSelf: 'center' },
  sheet: { ...TOP_CORNERS, backgroundColor: colors.surface },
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

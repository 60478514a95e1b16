import { useState } from 'react'
import type { ReactNode, Ref } from 'react'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import Button from '@/components/Button'
import type { ButtonProps } from '@/components/Button'
import ScreenHeader from '@/components/ScreenHeader'
import type { ScreenHeaderProps } from '@/components/ScreenHeader'
import SyncBanner from '@/components/SyncBanner'
import { contentColumn, layout } from '@/config/theme'
import { createThemedStyles } from '@/hooks/useTheme'
import { useReserveToastClearance } from '@/hooks/useToastClearance'

// Keeps a field's hint or error visible above the footer.
const FIELD_MESSAGE_CLEARANCE = 48
// With large text, a footer scrolls instead of pushing its buttons off the screen.
const MAX_FOOTER_HEIGHT_RATIO = 0.6
const FLOATING_ACTION_HEIGHT = layout.controlHeight + layout.screenPadding

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode
  /** False when the child scrolls itself, as a `RecordList` does. */
  isScrollable?: boolean
  scrollRef?: Ref<KeyboardAwareScrollViewRef>
  /** A fixed bar below the header. */
  toolbar?: ReactNode
  /** Replaces the default `SyncBanner`; null shows none. */
  banner?: ReactNode
  /** The primary action. It stays above the keyboard. */
  footer?: ReactNode
  floatingAction?: ButtonProps
}

const Screen = ({
  children,
  isScrollable = true,
  scrollRef,
  toolbar,
  banner = <SyncBanner />,
  footer,
  floatingAction,
  ...headerProps
}: ScreenProps) => {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const maxFooterHeight = useWindowDimensions().height * MAX_FOOTER_HEIGHT_RATIO
  const [footerHeight, setFooterHeight] = useState(0)
  // The tab bar covers the bottom inset of a tab.
  const bottomInset = headerProps.isTab ? 0 : insets.bottom
  useReserveToastClearance(
    (headerProps.isTab ? layout.tabBarHeight : 0) +
      (footer ? footerHeight : 0) +
      (floatingAction ? FLOATING_ACTION_HEIGHT : 0),
  )

  return (
    <View style={styles.screen}>
      <ScreenHeader {...headerProps} />
      {banner}
      {toolbar && (
        <View style={styles.toolbar}>
          <View style={styles.barContent}>{toolbar}</View>
        </View>
      )}
      <View style={[styles.body, !footer && { marginBottom: bottomInset }]}>
        {isScrollable ? (
          <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={footerHeight + FIELD_MESSAGE_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.scrollContent}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          children
        )}
        {floatingAction && <Button icon="plus" style={styles.floatingAction} {...floatingAction} />}
      </View>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View style={[styles.footer, { paddingBottom: bottomInset }]}>
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              style={[styles.footerScroll, { maxHeight: maxFooterHeight }]}
              contentContainerStyle={styles.barContent}
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </ScrollView>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { ...contentColumn, flex: 1 },
  scrollContent: { flexGrow: 1, gap: 12, padding: layout.screenPadding },
  toolbar: { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.border },
  footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.border },
  footerScroll: { flexGrow: 0 },
  barContent: {
    ...contentColumn,
    gap: 8,
    paddingHorizontal: layout.screenPadding,
    paddingVertical: 12,
  },
  floatingAction: {
    position: 'absolute',
    right: layout.screenPadding,
    bottom: layout.screenPadding,
    paddingHorizontal: 20,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
}))

export default Screen

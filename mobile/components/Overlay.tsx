import { useIsFocused } from '@react-navigation/native'
import { useEffect, useId } from 'react'
import type { ReactNode } from 'react'
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native'
import { Modal, Portal } from 'react-native-paper'
import type { ModalProps } from 'react-native-paper'
import { create } from 'zustand'

import { hideToast } from '@/utils/toast'

/** The open overlays, bottom first. */
const useOverlayIds = create<string[]>(() => [])

interface OverlayLayerProps {
  /** Omitted for the layer of the screens, which lies below every overlay. */
  overlayId?: string
  children: ReactNode
}

/** Hides `children` from screen readers while an overlay covers them. */
export const OverlayLayer = ({ overlayId, children }: OverlayLayerProps) => {
  const isCovered = useOverlayIds((ids) => ids.length > 0 && ids.at(-1) !== overlayId)
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.layer}
    >
      {children}
    </View>
  )
}

interface OverlayProps extends Omit<ModalProps, 'visible'> {
  /** Announced to screen readers on opening. */
  title: string
}

/**
 * The base of sheets, dialogs and viewers. Open while mounted, unless another screen covers its own.
 *
 * On iOS, Paper splits `contentContainerStyle` between two nested views. `flex` then sizes only the
 * outer one, and a percentage `maxHeight` refers to the content's own height. Use `height` and points.
 */
const Overlay = ({ title, ...modalProps }: OverlayProps) => {
  const overlayId = useId()
  // A link or a tapped notification can push a screen, and a portal would stay on top of it.
  const isOpen = useIsFocused()

  useEffect(() => {
    if (!isOpen) {
      return
    }
    Keyboard.dismiss()
    hideToast()
    useOverlayIds.setState((ids) => [...ids, overlayId], true)
    return () => useOverlayIds.setState((ids) => ids.filter((id) => id !== overlayId), true)
  }, [isOpen, overlayId])

  useEffect(() => {
    if (isOpen) {
      AccessibilityInfo.announceForAccessibility(title)
    }
  }, [isOpen, title])

  if (!isOpen) {
    return null
  }
  return (
    <Portal>
      <OverlayLayer overlayId={overlayId}>
        <Modal visible {...modalProps} />
      </OverlayLayer>
    </Portal>
  )
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
})

export default Overlay

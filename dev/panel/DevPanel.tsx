import { useState } from 'react'
import type { ReactNode } from 'react'
import { Modal, Pressable, ScrollView } from 'react-native'

import AppText from '@/components/AppText'
import Button from '@/components/Button'
import Icon from '@/components/Icon'
import { contentColumn } from '@/config/theme'
import { createThemedStyles } from '@/hooks/useTheme'

import BillingSection from './BillingSection'
import NotificationsSection from './NotificationsSection'
import TestLoginsSection from './TestLoginsSection'

interface DevPanelProps {
  children?: ReactNode
}

const DevPanel = ({ children }: DevPanelProps) => {
  const styles = useStyles()
  const [isOpen, setIsOpen] = useState(false)
  const closePanel = (): void => setIsOpen(false)

  return (
    <>
      <Pressable
        role="button"
        aria-label="Developer panel"
        hitSlop={8}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <Icon name="wrench" size={14} />
      </Pressable>
      <Modal visible={isOpen} onRequestClose={closePanel}>
        <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
          <AppText role="heading" variant="title">
            Developer panel
          </AppText>
          <TestLoginsSection onSignedIn={closePanel} />
          <BillingSection />
          {children}
          <NotificationsSection />
          <Button label="Close" onPress={closePanel} />
        </ScrollView>
      </Modal>
    </>
  )
}

const useStyles = createThemedStyles((colors) => ({
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    paddingHorizontal: 2,
    paddingVertical: 14,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: colors.border,
  },
  panel: { backgroundColor: colors.background },
  content: { ...contentColumn, gap: 16, paddingHorizontal: 16, paddingVertical: 64 },
}))

export default DevPanel

import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import Icon from '@/components/Icon'
import { createThemedStyles } from '@/hooks/useTheme'

interface AccordionHeaderProps {
  leading: ReactNode
  isExpanded: boolean
  onPress: () => void
  children: ReactNode
}

/** The row that expands and collapses a card. */
const AccordionHeader = ({ leading, isExpanded, onPress, children }: AccordionHeaderProps) => {
  const styles = useStyles()

  return (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.header, pressed && styles.pressed]}
    >
      {leading}
      <View style={styles.content}>{children}</View>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
    </Pressable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  pressed: { backgroundColor: colors.pressed },
  content: { flex: 1 },
}))

export default AccordionHeader

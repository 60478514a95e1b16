import { Children, Fragment, isValidElement } from 'react'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import type { StyleProp, ViewStyle } from 'react-native'

import { layout } from '@/config/theme'
import { createThemedStyles } from '@/hooks/useTheme'

interface CardProps {
  children: ReactNode
  /** Separates the children with lines and leaves the padding to them, as for `ListRow`s. */
  isDivided?: boolean
  onPress?: () => void
  style?: StyleProp<ViewStyle>
}

const Card = ({ children, isDivided = false, onPress, style }: CardProps) => {
  const styles = useStyles()
  const cardStyle = [styles.card, !isDivided && styles.padded, style]
  const content = isDivided
    ? Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))
    : children

  if (!onPress) {
    return <View style={cardStyle}>{content}</View>
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [cardStyle, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: layout.radius,
    overflow: 'hidden',
  },
  padded: { padding: 16, gap: 12 },
  divider: { height: 1, backgroundColor: colors.border },
  pressed: { opacity: 0.75 },
}))

export default Card

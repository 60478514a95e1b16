import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import AppText from '@/components/AppText'
import Icon from '@/components/Icon'
import type { IconName } from '@/components/Icon'
import IconTile from '@/components/IconTile'
import { layout } from '@/config/theme'
import type { Tone } from '@/config/theme'
import { createThemedStyles } from '@/hooks/useTheme'

export interface ListRowProps {
  title: string
  /** Truncates the title after this many lines. */
  titleLineCount?: number
  subtitle?: string
  icon?: IconName
  tone?: Tone
  /** Replaces the chevron of a pressable row; false shows nothing. */
  trailing?: ReactNode
  onPress?: () => void
  /** Shown below the subtitle. */
  children?: ReactNode
}

const ListRow = ({
  title,
  titleLineCount,
  subtitle,
  icon,
  tone,
  trailing,
  onPress,
  children,
}: ListRowProps) => {
  const styles = useStyles()
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={titleLineCount}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" isSecondary>
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" />)}
    </>
  )

  if (!onPress) {
    return <View style={styles.row}>{content}</View>
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: layout.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  texts: { flex: 1, gap: 2 },
  pressed: { backgroundColor: colors.pressed },
}))

export default ListRow

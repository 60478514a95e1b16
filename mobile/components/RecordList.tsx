import { FlashList } from '@shopify/flash-list'
import type { ReactElement, ReactNode } from 'react'
import { RefreshControl, ScrollView, View } from 'react-native'

import EmptyState from '@/components/EmptyState'
import type { EmptyStateProps } from '@/components/EmptyState'
import LoadingState from '@/components/LoadingState'
import SectionHeading from '@/components/SectionHeading'
import { layout } from '@/config/theme'
import type { RefreshState } from '@/hooks/useRefresh'
import { createThemedStyles, useColors } from '@/hooks/useTheme'

// Leaves room for a floating button below the last item.
const BOTTOM_PADDING = 88

interface RecordListProps<T> {
  items: T[]
  renderItem: (item: T) => ReactElement
  /** A section heading appears wherever this value differs from the previous item's. */
  getHeading?: (item: T) => string
  /** Joins the items of a section into one card with dividers, as `Card` does for `ListRow`s. */
  isDivided?: boolean
  hasLoaded: boolean
  refreshState: RefreshState
  emptyState?: EmptyStateProps
  /** Scrolls with the items. It remounts when the list becomes empty, so keep inputs outside. */
  header?: ReactNode
  /** Follows the items, or the empty state. */
  footer?: ReactElement
}

/** A list with pull to refresh and its loading, error and empty states. */
const RecordList = <T extends { id: string }>({
  items,
  renderItem,
  getHeading,
  isDivided = false,
  hasLoaded,
  refreshState,
  emptyState,
  header,
  footer,
}: RecordListProps<T>) => {
  const colors = useColors()
  const styles = useStyles()
  const headerView = header ? <View style={styles.header}>{header}</View> : null
  const scrollProps = {
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
    refreshControl: (
      <RefreshControl
        refreshing={refreshState.isRefreshing}
        onRefresh={refreshState.refresh}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.surface}
      />
    ),
  } as const

  if (items.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.emptyContent} {...scrollProps}>
        {headerView}
        {hasLoaded ? (
          emptyState && <EmptyState {...emptyState} />
        ) : (
          <LoadingState refreshState={refreshState} />
        )}
        {hasLoaded && footer}
      </ScrollView>
    )
  }
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => {
        const heading = getHeading?.(item)
        const isInSection = (other?: T): boolean => !!other && getHeading?.(other) === heading
        const isFirst = !isInSection(items[index - 1])
        const isLast = !isInSection(items[index + 1])
        const rowStyle = [styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]
        return (
          <View style={[styles.item, isDivided && !isLast && styles.joinedItem]}>
            {heading && isFirst ? <SectionHeading title={heading} /> : null}
            {isDivided ? <View style={rowStyle}>{renderItem(item)}</View> : renderItem(item)}
          </View>
        )
      }}
      ListHeaderComponent={headerView}
      ListFooterComponent={footer}
      // The default would keep a new first item out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      {...scrollProps}
    />
  )
}

const useStyles = createThemedStyles((colors) => ({
  content: { padding: layout.screenPadding, paddingBottom: BOTTOM_PADDING },
  emptyContent: { flexGrow: 1, padding: layout.screenPadding },
  item: { gap: 12, paddingBottom: 12 },
  joinedItem: { paddingBottom: 0 },
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: { borderTopLeftRadius: layout.radius, borderTopRightRadius: layout.radius },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: layout.radius,
    borderBottomRightRadius: layout.radius,
  },
  header: { gap: 12, paddingBottom: 12 },
}))

export default RecordList

import { FlashList } from '@shopify/flash-list'
import type { ReactElement, ReactNode } from 'react'
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native'

import EmptyState from '@/components/EmptyState'
import type { EmptyStateProps } from '@/components/EmptyState'
import LoadingState from '@/components/LoadingState'
import SectionHeading from '@/components/SectionHeading'
import { layout } from '@/config/theme'
import type { RefreshState } from '@/hooks/useRefresh'
import { useColors } from '@/hooks/useTheme'

// Leaves room for a floating button below the last item.
const BOTTOM_PADDING = 88

interface RecordListProps<T> {
  items: T[]
  renderItem: (item: T) => ReactElement
  /** A section heading appears wherever this value differs from the previous item's. */
  getHeading?: (item: T) => string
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
  hasLoaded,
  refreshState,
  emptyState,
  header,
  footer,
}: RecordListProps<T>) => {
  const colors = useColors()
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
        const previousItem = items[index - 1]
        const heading = getHeading?.(item)
        const startsSection = heading && (!previousItem || getHeading?.(previousItem) !== heading)
        return (
          <View style={styles.item}>
            {startsSection ? <SectionHeading title={heading} /> : null}
            {renderItem(item)}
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

const styles = StyleSheet.create({
  content: { padding: layout.screenPadding, paddingBottom: BOTTOM_PADDING },
  emptyContent: { flexGrow: 1, padding: layout.screenPadding },
  item: { gap: 12, paddingBottom: 12 },
  header: { gap: 12, paddingBottom: 12 },
})

export default RecordList

import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import ListRow from '@/components/ListRow'
import type { ListRowProps } from '@/components/ListRow'
import { useIsNarrow } from '@/hooks/useIsNarrow'

interface PillRowProps extends Omit<ListRowProps, 'trailing'> {
  pill?: ReactNode
}

/** A `ListRow` with `pill` at its end, or below its texts where they need the width. */
const PillRow = ({ pill, children, ...rowProps }: PillRowProps) => {
  const isNarrow = useIsNarrow()

  return (
    <ListRow {...rowProps} trailing={isNarrow ? undefined : pill}>
      {isNarrow && pill && <View style={styles.pillLine}>{pill}</View>}
      {children}
    </ListRow>
  )
}

const styles = StyleSheet.create({
  pillLine: { alignItems: 'flex-start', marginTop: 2 },
})

export default PillRow

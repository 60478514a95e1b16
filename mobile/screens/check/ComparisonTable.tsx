/** The parts of the comparison. Labels stand above their values, which leaves the width to the cars. */
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/AppText'
import Icon from '@/components/Icon'
import type { IconName } from '@/components/Icon'
import type { Tone } from '@/config/theme'
import { useColors } from '@/hooks/useTheme'
import type { Check } from '@/services/checkService'
import type { CheckStep } from '@/utils/checks'

// Five columns share the screen's width, so their text cannot grow as far as other text.
const MAX_CELL_FONT_SCALE = 1.4
const MAX_COMPACT_CELL_FONT_SCALE = 1.15

export interface ComparedCar {
  /** Tells two cars of the same model apart. */
  letter: string
  check: Check
  steps: CheckStep[]
}

export const CarBadge = ({ letter }: Pick<ComparedCar, 'letter'>) => {
  const colors = useColors()

  return (
    <View style={[styles.badge, { backgroundColor: colors.text }]}>
      <AppText variant="pill" maxFontSizeMultiplier={1.2} style={{ color: colors.surface }}>
        {letter}
      </AppText>
    </View>
  )
}

interface CellTextProps {
  text: string
  tone?: Tone
  isCompact?: boolean
}

export const CellText = ({ text, tone, isCompact }: CellTextProps) => (
  <AppText
    variant={isCompact ? 'pill' : 'bodyStrong'}
    tone={tone}
    numberOfLines={1}
    adjustsFontSizeToFit
    minimumFontScale={0.7}
    maxFontSizeMultiplier={isCompact ? MAX_COMPACT_CELL_FONT_SCALE : MAX_CELL_FONT_SCALE}
  >
    {text}
  </AppText>
)

interface CellsProps {
  cars: ComparedCar[]
  renderCell: (car: ComparedCar) => ReactNode
}

export const Cells = ({ cars, renderCell }: CellsProps) => (
  <View style={styles.cells}>
    {cars.map((car) => (
      <View key={car.letter} style={styles.cell}>
        {renderCell(car)}
      </View>
    ))}
  </View>
)

interface ComparisonRowProps extends CellsProps {
  label: string
  icon?: IconName
  tone?: Tone
}

export const ComparisonRow = ({ label, icon, tone, ...cellsProps }: ComparisonRowProps) => (
  <View style={styles.row}>
    <View style={styles.label}>
      {icon && <Icon name={icon} tone={tone} size={15} />}
      <AppText variant="caption" isSecondary>
        {label}
      </AppText>
    </View>
    <Cells {...cellsProps} />
  </View>
)

const styles = StyleSheet.create({
  badge: {
    width: 24,
    height: 24,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
  row: { gap: 6, paddingVertical: 10 },
  label: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 12 },
  cells: { flexDirection: 'row', gap: 4, paddingHorizontal: 6 },
  cell: { flex: 1, minWidth: 0, alignItems: 'center', gap: 4 },
})

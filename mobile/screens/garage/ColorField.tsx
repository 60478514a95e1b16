import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import AppText from '@/components/AppText'
import CarIllustration from '@/components/CarIllustration'
import { layout, paintColors } from '@/config/theme'
import { useIsNarrow } from '@/hooks/useIsNarrow'
import { createThemedStyles } from '@/hooks/useTheme'
import type { VehicleColor } from '@/services/vehicleService'
import { joinDetails } from '@/utils/format'
import { playHaptic } from '@/utils/haptics'

const COLORS = Object.keys(paintColors) as VehicleColor[]

interface ColorFieldProps {
  value: VehicleColor | null
  onChange: (color: VehicleColor) => void
}

const ColorField = ({ value, onChange }: ColorFieldProps) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const isNarrow = useIsNarrow()
  const label = t('garage.fields.color')

  return (
    <View style={styles.field}>
      <CarIllustration color={value} width={200} />
      <AppText variant="caption" isSecondary>
        {joinDetails(label, value && t(`garage.colors.${value}`))}
      </AppText>
      <View role="radiogroup" aria-label={label} style={styles.swatches}>
        {COLORS.map((color) => (
          <Pressable
            key={color}
            role="radio"
            aria-label={t(`garage.colors.${color}`)}
            aria-checked={color === value}
            onPress={() => {
              playHaptic('selection')
              onChange(color)
            }}
            style={({ pressed }) => [
              styles.target,
              isNarrow && styles.narrowTarget,
              pressed && styles.pressed,
            ]}
          >
            <View style={[styles.ring, color === value && styles.selectedRing]}>
              <View style={[styles.swatch, { backgroundColor: paintColors[color] }]} />
            </View>
          </Pressable>
        ))}
      </View>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  field: { alignItems: 'center', gap: 8, paddingTop: 8 },
  swatches: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', rowGap: 4 },
  target: { width: '16.6%', alignItems: 'center' },
  narrowTarget: { width: '25%' },
  ring: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    padding: 3,
    borderWidth: 2,
    borderRadius: layout.touchTarget / 2,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colors.accent },
  swatch: { flex: 1, borderWidth: 1, borderRadius: 999, borderColor: colors.inputBorder },
  pressed: { opacity: 0.6 },
}))

export default ColorField

import { Pressable, ScrollView, View } from 'react-native'

import AppText from '@/components/AppText'
import type { Choice } from '@/components/ChoiceGroup'
import { layout, MAX_BAR_FONT_SCALE } from '@/config/theme'
import { createThemedStyles } from '@/hooks/useTheme'

interface FilterChipsProps<T> {
  label: string
  choices: Choice<T>[]
  value: T
  onSelect: (value: T) => void
}

/** One scrolling row, which extends into the screen's padding. */
const FilterChips = <T extends string>({
  label,
  choices,
  value,
  onSelect,
}: FilterChipsProps<T>) => {
  const styles = useStyles()

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
    >
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {choices.map((choice) => {
          const isSelected = choice.value === value
          return (
            <Pressable
              key={choice.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(choice.value)}
              style={({ pressed }) => [styles.target, pressed && styles.pressed]}
            >
              <View style={[styles.chip, isSelected && styles.selected]}>
                <AppText
                  variant="captionStrong"
                  maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                  tone={isSelected ? 'accent' : undefined}
                >
                  {choice.label}
                </AppText>
              </View>
            </Pressable>
          )
        })}
      </View>
    </ScrollView>
  )
}

const useStyles = createThemedStyles((colors) => ({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -layout.screenPadding },
  row: { flexDirection: 'row', gap: 8, paddingHorizontal: layout.screenPadding },
  target: { minHeight: layout.touchTarget, paddingVertical: 4, justifyContent: 'center' },
  chip: {
    paddingHorizontal: 13,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: 999,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.tones.accent.fill },
  pressed: { opacity: 0.7 },
}))

export default FilterChips

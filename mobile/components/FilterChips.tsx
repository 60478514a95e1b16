import { Pressable, View } from 'react-native'

import AppText from '@/components/AppText'
import type { Choice } from '@/components/ChoiceGroup'
import { layout } from '@/config/theme'
import { createThemedStyles } from '@/hooks/useTheme'

interface FilterChipsProps<T> {
  label: string
  choices: Choice<T>[]
  value: T
  onSelect: (value: T) => void
}

const FilterChips = <T extends string>({
  label,
  choices,
  value,
  onSelect,
}: FilterChipsProps<T>) => {
  const styles = useStyles()

  return (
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
              <AppText variant="captionStrong" tone={isSelected ? 'accent' : undefined}>
                {choice.label}
              </AppText>
            </View>
          </Pressable>
        )
      })}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  target: { minHeight: layout.touchTarget, justifyContent: 'center' },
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

import { Pressable, StyleSheet } from 'react-native'

import Card from '@/components/Card'
import Icon from '@/components/Icon'
import ListRow from '@/components/ListRow'
import type { Check } from '@/services/checkService'
import { formatPriceAndMileage } from '@/utils/checkDetails'
import { formatDate, joinDetails } from '@/utils/format'

interface SelectableCheckProps {
  check: Check
  isSelected: boolean
  onPress: () => void
}

const SelectableCheck = ({ check, isSelected, onPress }: SelectableCheckProps) => (
  <Pressable
    role="checkbox"
    aria-checked={isSelected}
    onPress={onPress}
    style={({ pressed }) => pressed && styles.pressed}
  >
    <Card isDivided>
      <ListRow
        title={check.title}
        subtitle={joinDetails(formatDate(check.date, 'dayMonth'), formatPriceAndMileage(check))}
        trailing={
          <Icon
            name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            tone={isSelected ? 'accent' : 'neutral'}
            size={26}
          />
        }
      />
    </Card>
  </Pressable>
)

const styles = StyleSheet.create({
  pressed: { opacity: 0.75 },
})

export default SelectableCheck

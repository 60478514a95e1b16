import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'

import Pill from '@/components/Pill'
import { layout } from '@/config/theme'
import { serviceEntries } from '@/stores/serviceEntries'
import { suggestWorkshops } from '@/utils/serviceEntries'
import { ellipsizeText } from '@/utils/text'

// Keeps a suggestion on one line on the narrowest phone.
const MAX_LABEL_LENGTH = 28

interface WorkshopSuggestionsProps {
  typedText: string
  onSelect: (workshop: string) => void
}

/** Offers the workshops of earlier entries, from all of the user's vehicles. */
const WorkshopSuggestions = ({ typedText, onSelect }: WorkshopSuggestionsProps) => {
  const { t } = useTranslation()
  const workshops = suggestWorkshops(serviceEntries.useRecords(), typedText)

  if (workshops.length === 0) {
    return null
  }
  return (
    <View role="group" aria-label={t('serviceBook.entry.earlierWorkshops')} style={styles.row}>
      {workshops.map((workshop) => (
        <Pressable
          key={workshop}
          role="button"
          aria-label={workshop}
          onPress={() => onSelect(workshop)}
          style={({ pressed }) => [styles.target, pressed && styles.pressed]}
        >
          <Pill icon="history" label={ellipsizeText(workshop, MAX_LABEL_LENGTH)} />
        </Pressable>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginVertical: -8 },
  target: { minHeight: layout.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  pressed: { opacity: 0.6 },
})

export default WorkshopSuggestions

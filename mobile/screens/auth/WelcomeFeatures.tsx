import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import ListRow from '@/components/ListRow'

const FEATURES = [
  { key: 'contract', icon: 'file-sign' },
  { key: 'check', icon: 'clipboard-check-outline' },
  { key: 'serviceBook', icon: 'book-clock-outline' },
] as const

const WelcomeFeatures = () => {
  const { t } = useTranslation()

  return (
    <View style={styles.list}>
      {FEATURES.map(({ key, icon }) => (
        <View key={key} style={styles.row}>
          <ListRow
            icon={icon}
            title={t(`auth.features.${key}.title`)}
            subtitle={t(`auth.features.${key}.text`)}
          />
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { marginBottom: 16 },
  // Cancels the padding that a row has inside a card.
  row: { marginHorizontal: -16, marginVertical: -5 },
})

export default WelcomeFeatures

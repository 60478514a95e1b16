import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/AppText'
import IconTile from '@/components/IconTile'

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
          <IconTile icon={icon} />
          <View accessible style={styles.texts}>
            <AppText variant="bodyStrong">{t(`auth.features.${key}.title`)}</AppText>
            <AppText variant="caption" isSecondary>
              {t(`auth.features.${key}.text`)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { gap: 14, marginBottom: 16 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, gap: 2 },
})

export default WelcomeFeatures

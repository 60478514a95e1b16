import { StatusBar } from 'expo-status-bar'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context'

import EmptyState from '@/components/EmptyState'
import { contentColumn, layout } from '@/config/theme'
import { createThemedStyles } from '@/hooks/useTheme'

interface RecoveryScreenProps {
  onRestart: () => void
}

/** Replaces the whole app, so it can use neither navigation nor the app's providers. */
const RecoveryScreen = ({ onRestart }: RecoveryScreenProps) => {
  const { t } = useTranslation()
  const styles = useStyles()

  return (
    <SafeAreaProvider>
      <StatusBar style="auto" />
      <SafeAreaView style={styles.screen}>
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState
            icon="car-wrench"
            title={t('settings.crash.title')}
            message={t('settings.crash.message')}
            action={{ label: t('settings.crash.restart'), onPress: onRestart }}
          />
        </ScrollView>
      </SafeAreaView>
    </SafeAreaProvider>
  )
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { ...contentColumn, flexGrow: 1, padding: layout.screenPadding },
}))

export default RecoveryScreen

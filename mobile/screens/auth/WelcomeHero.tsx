import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import AppText from '@/components/AppText'
import Icon from '@/components/Icon'
import { contentColumn } from '@/config/theme'
import { createThemedStyles, useColors } from '@/hooks/useTheme'

const WelcomeHero = () => {
  const { t } = useTranslation()
  const styles = useStyles()
  const colors = useColors()

  return (
    <View style={styles.hero}>
      <View style={styles.content}>
        <View style={styles.logo}>
          <Icon name="handshake-outline" size={38} color={colors.header} />
        </View>
        <AppText role="heading" variant="display" maxFontSizeMultiplier={1.3} style={styles.text}>
          {t('common.appName')}
        </AppText>
        <AppText style={[styles.text, styles.tagline]}>{t('auth.tagline')}</AppText>
      </View>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  hero: { flexGrow: 1, justifyContent: 'flex-end', backgroundColor: colors.header },
  content: { ...contentColumn, gap: 4, padding: 24 },
  logo: {
    width: 64,
    height: 64,
    marginBottom: 12,
    borderRadius: 16,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.onHeader,
  },
  text: { color: colors.onHeader },
  tagline: { fontSize: 17, lineHeight: 25 },
}))

export default WelcomeHero

import { useTranslation } from 'react-i18next'
import { Image, View } from 'react-native'

import LOGO from '@/assets/logo.png'
import AppText from '@/components/AppText'
import IconButton from '@/components/IconButton'
import { contentColumn } from '@/config/theme'
import { createThemedStyles, useColors } from '@/hooks/useTheme'

interface WelcomeHeroProps {
  onClose?: () => void
}

const WelcomeHero = ({ onClose }: WelcomeHeroProps) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const colors = useColors()

  return (
    <View style={styles.hero}>
      <View style={styles.content}>
        <View style={styles.logo}>
          <Image
            aria-hidden
            alt=""
            source={LOGO}
            tintColor={colors.header}
            style={styles.logoImage}
          />
        </View>
        <AppText role="heading" variant="display" maxFontSizeMultiplier={1.3} style={styles.text}>
          {t('common.appName')}
        </AppText>
        <AppText maxFontSizeMultiplier={1.5} style={[styles.text, styles.tagline]}>
          {t('auth.tagline')}
        </AppText>
      </View>
      {onClose && (
        <View style={styles.close}>
          <IconButton
            icon="close"
            label={t('common.close')}
            color={colors.onHeader}
            onPress={onClose}
          />
        </View>
      )}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  hero: { flexGrow: 1, justifyContent: 'flex-end', backgroundColor: colors.header },
  content: { ...contentColumn, gap: 4, padding: 24 },
  close: { position: 'absolute', top: 6, right: 6 },
  logo: {
    width: 64,
    height: 64,
    marginBottom: 12,
    borderRadius: 16,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.onHeader,
  },
  logoImage: { width: 50, height: 50 },
  text: { color: colors.onHeader },
  tagline: { fontSize: 17, lineHeight: 25 },
}))

export default WelcomeHero

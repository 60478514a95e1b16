import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import AppText from '@/components/AppText'
import IconButton from '@/components/IconButton'
import type { IconButtonProps } from '@/components/IconButton'
import { contentColumn, MAX_BAR_FONT_SCALE } from '@/config/theme'
import { createThemedStyles, useColors } from '@/hooks/useTheme'

export interface ScreenHeaderProps {
  title: string
  /** A tab has a large title and the settings button; any other screen has a back button. */
  isTab?: boolean
  actions?: IconButtonProps[]
}

const ScreenHeader = ({ title, isTab = false, actions = [] }: ScreenHeaderProps) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const { onHeader } = useColors()
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.row}>
        {!isTab && (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            color={onHeader}
            onPress={navigation.goBack}
          />
        )}
        <AppText
          role="heading"
          variant={isTab ? 'headline' : 'subtitle'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={[styles.title, isTab && styles.tabTitle]}
        >
          {title}
        </AppText>
        {actions.map((action) => (
          <IconButton key={action.label} color={onHeader} {...action} />
        ))}
        {isTab && (
          <IconButton
            icon="cog-outline"
            label={t('common.settings')}
            color={onHeader}
            onPress={() => navigation.navigate('Settings')}
          />
        )}
      </View>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  header: { backgroundColor: colors.header },
  row: {
    ...contentColumn,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
  },
  title: { flex: 1, marginHorizontal: 4, color: colors.onHeader },
  tabTitle: { marginLeft: 10 },
}))

export default ScreenHeader

import Constants from 'expo-constants'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/AppText'
import Button from '@/components/Button'
import Card from '@/components/Card'
import ChoiceGroup from '@/components/ChoiceGroup'
import type { Choice } from '@/components/ChoiceGroup'
import ListRow from '@/components/ListRow'
import Screen from '@/components/Screen'
import SectionHeading from '@/components/SectionHeading'
import { useLocale } from '@/hooks/useLocale'
import type { ScreenProps } from '@/navigation/types'
import SubscriptionSection from '@/screens/billing/SubscriptionSection'
import PasskeysRow from '@/screens/passkeys/PasskeysRow'
import LegalSection from '@/screens/settings/LegalSection'
import SignOutButton from '@/screens/settings/SignOutButton'
import type { Locale } from '@/services/apiTypes'
import { selectLocale } from '@/stores/locale'
import { useSession } from '@/stores/session'
import { formatDate } from '@/utils/format'

// Each language carries its own name, so that it can be found from the other.
const LANGUAGE_CHOICES: Choice<Locale>[] = [
  { value: 'de', label: 'Deutsch' },
  { value: 'en', label: 'English' },
]

const SettingsScreen = ({ navigation }: ScreenProps<'Settings'>) => {
  const { t } = useTranslation()
  const locale = useLocale()
  const user = useSession((session) => session.user)

  return (
    <Screen title={t('common.settings')}>
      {user ? (
        <>
          <Card isDivided>
            <ListRow
              icon="account-outline"
              title={user.email}
              subtitle={t('settings.memberSince', {
                month: formatDate(user.createdAt, 'monthYear'),
              })}
            />
            <PasskeysRow />
          </Card>
          <SubscriptionSection />
        </>
      ) : (
        <Card>
          <View style={styles.guestTexts}>
            <AppText variant="subtitle">{t('settings.guest.title')}</AppText>
            <AppText isSecondary>{t('settings.guest.message')}</AppText>
          </View>
          <Button label={t('auth.signIn')} onPress={() => navigation.navigate('SignIn')} />
        </Card>
      )}

      <SectionHeading title={t('settings.language.title')} />
      <Card>
        <ChoiceGroup
          isLabelHidden
          label={t('settings.language.title')}
          hint={t('settings.language.hint')}
          choices={LANGUAGE_CHOICES}
          value={locale}
          onSelect={selectLocale}
        />
      </Card>

      <LegalSection />

      {user && (
        <View style={styles.accountActions}>
          <SignOutButton />
          <Button
            variant="destructiveText"
            label={t('settings.deletion.action')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </View>
      )}
      <AppText variant="caption" isSecondary style={styles.version}>
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </AppText>
    </Screen>
  )
}

const styles = StyleSheet.create({
  guestTexts: { gap: 4 },
  accountActions: { gap: 4, marginTop: 12 },
  version: { textAlign: 'center' },
})

export default SettingsScreen

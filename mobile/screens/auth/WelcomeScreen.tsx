import { zodResolver } from '@hookform/resolvers/zod'
import { useNavigation } from '@react-navigation/native'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import Banner from '@/components/Banner'
import Button from '@/components/Button'
import FormTextField from '@/components/FormTextField'
import { contentColumn } from '@/config/theme'
import { useAction } from '@/hooks/useAction'
import { createThemedStyles } from '@/hooks/useTheme'
import { signInSchema } from '@/models/signInForm'
import type { SignInForm } from '@/models/signInForm'
import WelcomeFeatures from '@/screens/auth/WelcomeFeatures'
import WelcomeHero from '@/screens/auth/WelcomeHero'
import PasskeySignInButton from '@/screens/passkeys/PasskeySignInButton'
import { requestSignInCode } from '@/services/authService'
import { continueAsGuest, useSession } from '@/stores/session'

// Keeps the "Send code" button visible above the keyboard.
const KEYBOARD_CLEARANCE = 100

const WelcomeScreen = () => {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  const isGuest = useSession(({ status }) => status === 'guest')
  const hasExpired = useSession((session) => session.hasExpired)
  const form = useForm<SignInForm>({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '' },
  })

  const sendCode = useAction(
    form.handleSubmit(async ({ email }) => {
      await requestSignInCode({ email })
      navigation.navigate('VerifyCode', { email })
    }),
    (message) => form.setError('email', { message }),
  )

  return (
    <View style={styles.screen}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.scrollContent, { paddingBottom: insets.bottom }]}
      >
        <WelcomeHero />
        <View style={styles.content}>
          <WelcomeFeatures />
          {hasExpired && <Banner message={t('auth.sessionExpired')} />}
          <FormTextField
            control={form.control}
            name="email"
            label={t('auth.email')}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            returnKeyType="send"
            onSubmitEditing={() => sendCode.run()}
          />
          <Button
            label={t('auth.sendCode')}
            isLoading={sendCode.isPending}
            onPress={sendCode.run}
          />
          <PasskeySignInButton />
          <Button
            variant="text"
            label={t('auth.continueAsGuest')}
            onPress={isGuest ? navigation.goBack : continueAsGuest}
          />
        </View>
      </KeyboardAwareScrollView>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  statusBar: { backgroundColor: colors.header },
  scrollContent: { flexGrow: 1 },
  content: { ...contentColumn, gap: 12, paddingHorizontal: 24, paddingTop: 24, paddingBottom: 8 },
}))

export default WelcomeScreen

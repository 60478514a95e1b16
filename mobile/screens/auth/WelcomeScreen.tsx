import { zodResolver } from '@hookform/resolvers/zod'
import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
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
import { readPendingEmail, sendSignInCode } from '@/stores/pendingSignIn'
import { continueAsGuest, useSession } from '@/stores/session'

// Keeps the "Send code" button visible above the keyboard.
const KEYBOARD_CLEARANCE = 100
// With less height, the feature list would push the ways to sign in off the screen.
const MIN_HEIGHT_FOR_FEATURES = 715

const WelcomeScreen = () => {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  const { height, fontScale } = useWindowDimensions()
  const showsFeatures = (height - insets.top - insets.bottom) / fontScale >= MIN_HEIGHT_FOR_FEATURES
  const isGuest = useSession(({ status }) => status === 'guest')
  const hasExpired = useSession((session) => session.hasExpired)
  const form = useForm<SignInForm>({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '' },
  })

  useEffect(() => {
    void readPendingEmail().then((email) => email && navigation.navigate('VerifyCode', { email }))
  }, [navigation])

  const sendCode = useAction(
    form.handleSubmit(async ({ email }) => {
      await sendSignInCode(email)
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
        <WelcomeHero onClose={isGuest ? navigation.goBack : undefined} />
        <View style={styles.content}>
          {showsFeatures && <WelcomeFeatures />}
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

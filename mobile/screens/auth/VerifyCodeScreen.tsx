import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import AppText from '@/components/AppText'
import Button from '@/components/Button'
import Card from '@/components/Card'
import IconTile from '@/components/IconTile'
import Screen from '@/components/Screen'
import TextField from '@/components/TextField'
import { fonts } from '@/config/theme'
import { useAction } from '@/hooks/useAction'
import type { ScreenProps } from '@/navigation/types'
import { verifySignInCode } from '@/services/authService'
import { clearPendingSignIn, sendSignInCode } from '@/stores/pendingSignIn'
import { startSession } from '@/stores/session'
import { playHaptic } from '@/utils/haptics'
import { showToast } from '@/utils/toast'

const CODE_LENGTH = 6

const VerifyCodeScreen = ({ navigation, route }: ScreenProps<'VerifyCode'>) => {
  const { t } = useTranslation()
  const { email } = route.params
  const [code, setCode] = useState('')
  const [error, setError] = useState<string>()

  useEffect(
    () => navigation.addListener('beforeRemove', () => void clearPendingSignIn()),
    [navigation],
  )

  const verifyCode = useAction(
    async (verificationCode: string) => {
      if (verificationCode.length < CODE_LENGTH) {
        setError(t('auth.codeIncomplete'))
        return
      }
      const session = await verifySignInCode({ email, verificationCode })
      await clearPendingSignIn()
      await startSession(session)
    },
    (message) => {
      playHaptic('error')
      setError(message)
    },
  )

  const resendCode = useAction(async () => {
    await sendSignInCode(email)
    setCode('')
    setError(undefined)
    showToast(t('auth.codeResent'))
  })

  const changeCode = (text: string): void => {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH)
    setCode(digits)
    setError(undefined)
    if (digits.length === CODE_LENGTH && digits !== code) {
      void verifyCode.run(digits)
    }
  }

  return (
    <Screen
      title={t('auth.signIn')}
      footer={
        <Button
          label={t('auth.signIn')}
          isLoading={verifyCode.isPending}
          onPress={() => verifyCode.run(code)}
        />
      }
    >
      <Card>
        <IconTile icon="email-check-outline" />
        <AppText role="heading" variant="title">
          {t('auth.codeTitle')}
        </AppText>
        <AppText isSecondary>{t('auth.codeMessage', { email })}</AppText>
        <TextField
          label={t('auth.code')}
          value={code}
          error={error}
          hint={t('auth.codeHint')}
          onChangeText={changeCode}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          maxFontSizeMultiplier={1.4}
          style={styles.code}
        />
      </Card>
      <Button
        variant="text"
        label={t('auth.resendCode')}
        isLoading={resendCode.isPending}
        onPress={resendCode.run}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.semibold, fontSize: 26, letterSpacing: 8, textAlign: 'center' },
})

export default VerifyCodeScreen

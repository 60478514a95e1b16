import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import Banner from '@/components/Banner'
import Button from '@/components/Button'
import { getDevice } from '@/device/registry'
import { useAction } from '@/hooks/useAction'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { signInWithPasskey } from '@/stores/passkeys'

const PasskeySignInButton = () => {
  const { t } = useTranslation()
  const [errorMessage, setErrorMessage] = useState<string | null>(null)

  const signIn = useAction(async () => {
    setErrorMessage(null)
    const outcome = await signInWithPasskey()
    if (outcome === 'noPasskey') {
      setErrorMessage(t('passkeys.noPasskey'))
    } else if (outcome === 'failed') {
      setErrorMessage(t('passkeys.signInFailed'))
    }
  }, setErrorMessage)
  useAnnouncement(errorMessage)

  if (!getDevice().passkeys.isSupported()) {
    return null
  }
  return (
    <>
      {errorMessage ? <Banner icon="alert-circle-outline" message={errorMessage} /> : null}
      <Button
        variant="outline"
        icon="key-outline"
        label={t('passkeys.signIn')}
        isLoading={signIn.isPending}
        onPress={signIn.run}
      />
    </>
  )
}

export default PasskeySignInButton

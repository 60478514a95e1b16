import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import EmptyState from '@/components/EmptyState'
import type { IconName } from '@/components/Icon'

interface SignInPromptProps {
  icon: IconName
  message: string
}

const SignInPrompt = ({ icon, message }: SignInPromptProps) => {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <EmptyState
      icon={icon}
      title={t('auth.signInPrompt')}
      message={message}
      action={{ label: t('auth.signIn'), onPress: () => navigation.navigate('SignIn') }}
    />
  )
}

export default SignInPrompt

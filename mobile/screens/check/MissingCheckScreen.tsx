import { StackActions, useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import EmptyState from '@/components/EmptyState'
import Screen from '@/components/Screen'

const MissingCheckScreen = () => {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <Screen title={t('checks.name')}>
      <EmptyState
        icon="clipboard-remove-outline"
        tone="neutral"
        title={t('checks.missingTitle')}
        message={t('checks.missingMessage')}
        action={{
          label: t('common.close'),
          onPress: () => navigation.dispatch(StackActions.popToTop()),
        }}
      />
    </Screen>
  )
}

export default MissingCheckScreen

import { useTranslation } from 'react-i18next'

import Screen from '@/components/Screen'

const SettingsScreen = () => {
  const { t } = useTranslation()

  return <Screen title={t('common.settings')}>{null}</Screen>
}

export default SettingsScreen

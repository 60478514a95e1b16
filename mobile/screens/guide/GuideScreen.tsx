import { useTranslation } from 'react-i18next'

import Screen from '@/components/Screen'

const GuideScreen = () => {
  const { t } = useTranslation()

  return (
    <Screen isTab title={t('common.tabs.Guide')}>
      {null}
    </Screen>
  )
}

export default GuideScreen

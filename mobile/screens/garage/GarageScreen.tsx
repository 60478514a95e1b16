import { useTranslation } from 'react-i18next'

import Screen from '@/components/Screen'

const GarageScreen = () => {
  const { t } = useTranslation()

  return (
    <Screen isTab title={t('common.tabs.Garage')}>
      {null}
    </Screen>
  )
}

export default GarageScreen

import { useTranslation } from 'react-i18next'

import Screen from '@/components/Screen'

const CalendarScreen = () => {
  const { t } = useTranslation()

  return (
    <Screen isTab title={t('common.tabs.Calendar')}>
      {null}
    </Screen>
  )
}

export default CalendarScreen

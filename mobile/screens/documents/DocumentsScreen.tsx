import { useTranslation } from 'react-i18next'

import Screen from '@/components/Screen'

const DocumentsScreen = () => {
  const { t } = useTranslation()

  return (
    <Screen isTab title={t('common.tabs.Documents')}>
      {null}
    </Screen>
  )
}

export default DocumentsScreen

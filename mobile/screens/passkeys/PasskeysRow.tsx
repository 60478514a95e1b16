import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import ListRow from '@/components/ListRow'

/** The settings row that opens the passkeys screen. It belongs in a divided `Card`. */
const PasskeysRow = () => {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <ListRow
      icon="key-outline"
      tone="neutral"
      title={t('passkeys.title')}
      subtitle={t('passkeys.summary')}
      onPress={() => navigation.navigate('Passkeys')}
    />
  )
}

export default PasskeysRow

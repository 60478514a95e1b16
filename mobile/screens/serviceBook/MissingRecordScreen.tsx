import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import EmptyState from '@/components/EmptyState'
import Screen from '@/components/Screen'

interface MissingRecordScreenProps {
  title: string
  record: 'vehicle' | 'entry'
}

/** Replaces a screen whose record was deleted, for example on another device. */
const MissingRecordScreen = ({ title, record }: MissingRecordScreenProps) => {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <Screen title={title}>
      <EmptyState
        icon="book-remove-outline"
        tone="neutral"
        title={t('serviceBook.missing.title')}
        message={t(`serviceBook.missing.${record}`)}
        action={{ label: t('common.close'), onPress: navigation.goBack }}
      />
    </Screen>
  )
}

export default MissingRecordScreen

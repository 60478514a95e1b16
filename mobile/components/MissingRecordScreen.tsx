import { StackActions, useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import EmptyState from '@/components/EmptyState'
import type { IconName } from '@/components/Icon'
import LoadingState from '@/components/LoadingState'
import Screen from '@/components/Screen'
import type { RefreshState } from '@/hooks/useRefresh'

const ICONS_BY_RECORD = {
  appointment: 'calendar-remove-outline',
  article: 'book-remove-outline',
  check: 'clipboard-remove-outline',
  contract: 'file-remove-outline',
  document: 'file-remove-outline',
  serviceEntry: 'book-remove-outline',
  vehicle: 'car-off',
} satisfies Record<string, IconName>

type RecordKind = keyof typeof ICONS_BY_RECORD

/** The screens below in the stack show the same record, so closing returns to the tabs. */
const MULTI_SCREEN_RECORDS: RecordKind[] = ['check', 'contract', 'vehicle']

interface MissingRecordScreenProps {
  title: string
  record: RecordKind
  /** Given while the record can still arrive: shows the skeleton or the error of this refresh. */
  refreshState?: RefreshState
}

/** Replaces a screen whose record was deleted, for example on another device. */
const MissingRecordScreen = ({ title, record, refreshState }: MissingRecordScreenProps) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const closeScreen = (): void =>
    navigation.dispatch(
      MULTI_SCREEN_RECORDS.includes(record) ? StackActions.popToTop() : StackActions.pop(),
    )

  return (
    <Screen title={title}>
      {refreshState ? (
        <LoadingState refreshState={refreshState} />
      ) : (
        <EmptyState
          icon={ICONS_BY_RECORD[record]}
          tone="neutral"
          title={t(`common.missing.${record}.title`)}
          message={t(`common.missing.${record}.message`)}
          action={{ label: t('common.close'), onPress: closeScreen }}
        />
      )}
    </Screen>
  )
}

export default MissingRecordScreen

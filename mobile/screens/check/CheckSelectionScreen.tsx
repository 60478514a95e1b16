import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import AppText from '@/components/AppText'
import Button from '@/components/Button'
import RecordList from '@/components/RecordList'
import Screen from '@/components/Screen'
import { useRefresh } from '@/hooks/useRefresh'
import { startNewCheck } from '@/navigation/startNewCheck'
import type { ScreenProps } from '@/navigation/types'
import SelectableCheck from '@/screens/check/SelectableCheck'
import { refreshChecks, useChecks } from '@/stores/checks'
import { MAX_COMPARED_COUNT, MIN_COMPARED_COUNT } from '@/utils/checks'
import { showErrorToast } from '@/utils/toast'

const CheckSelectionScreen = ({ navigation, route }: ScreenProps<'CheckSelection'>) => {
  const { t } = useTranslation()
  const refreshState = useRefresh(refreshChecks)
  const finishedChecks = useChecks()
    .filter(({ status }) => status === 'finished')
    .sort((a, b) => b.date.localeCompare(a.date))
  const finishedIds = finishedChecks.map(({ id }) => id)
  const [selectedIds, setSelectedIds] = useState(() => {
    const preselectedIds = route.params ? [route.params.checkId] : []
    return finishedIds.length <= MAX_COMPARED_COUNT ? finishedIds : preselectedIds
  })
  // A refresh can remove a selected check.
  const checkIds = finishedIds.filter((id) => selectedIds.includes(id))
  const hasEnoughChecks = finishedChecks.length >= MIN_COMPARED_COUNT

  const toggleCheck = (checkId: string): void => {
    if (checkIds.includes(checkId)) {
      setSelectedIds(checkIds.filter((id) => id !== checkId))
    } else if (checkIds.length < MAX_COMPARED_COUNT) {
      setSelectedIds([...checkIds, checkId])
    } else {
      showErrorToast(t('checks.comparison.selectionFull'))
    }
  }

  return (
    <Screen
      isScrollable={false}
      title={t('checks.tools.compare')}
      footer={
        hasEnoughChecks && (
          <Button
            label={t('checks.result.compare')}
            isDisabled={checkIds.length < MIN_COMPARED_COUNT}
            onPress={() => navigation.navigate('CheckComparison', { checkIds })}
          />
        )
      }
    >
      <RecordList
        hasLoaded
        items={hasEnoughChecks ? finishedChecks : []}
        refreshState={refreshState}
        header={
          hasEnoughChecks && <AppText isSecondary>{t('checks.comparison.selectionHint')}</AppText>
        }
        emptyState={{
          icon: 'scale-balance',
          title: t('checks.comparison.emptyTitle'),
          message: t('checks.comparison.emptyMessage'),
          action: { label: t('checks.preparation.start'), onPress: startNewCheck },
        }}
        renderItem={(check) => (
          <SelectableCheck
            check={check}
            isSelected={checkIds.includes(check.id)}
            onPress={() => toggleCheck(check.id)}
          />
        )}
      />
    </Screen>
  )
}

export default CheckSelectionScreen

import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import AppText from '@/components/AppText'
import Banner from '@/components/Banner'
import Button from '@/components/Button'
import Card from '@/components/Card'
import FilterChips from '@/components/FilterChips'
import ListRow from '@/components/ListRow'
import MissingRecordScreen from '@/components/MissingRecordScreen'
import Screen from '@/components/Screen'
import type { ScreenProps } from '@/navigation/types'
import CategorySection from '@/screens/check/CategorySection'
import StatusChart from '@/screens/check/StatusChart'
import StatusCountList from '@/screens/check/StatusCountList'
import { useDeleteCheck, useFinishCheck } from '@/screens/check/useCheckActions'
import { setCurrentItemKey, useCheck, useCurrentItemKey } from '@/stores/checks'
import {
  countStatuses,
  findCurrentIndex,
  groupByCategory,
  isFinding,
  listSteps,
} from '@/utils/checks'
import type { CheckStep } from '@/utils/checks'

const FILTERS = ['all', 'unchecked', 'findings'] as const
type Filter = (typeof FILTERS)[number]

const PREDICATE_BY_FILTER: Record<Filter, (step: CheckStep) => boolean> = {
  all: () => true,
  unchecked: ({ status }) => status === 'unchecked',
  findings: isFinding,
}

const CheckOverviewScreen = ({ navigation, route }: ScreenProps<'CheckOverview'>) => {
  const { t } = useTranslation()
  const { checkId } = route.params
  const check = useCheck(checkId)
  const currentItemKey = useCurrentItemKey(checkId)
  const finish = useFinishCheck()
  const deletion = useDeleteCheck()
  const [filter, setFilter] = useState<Filter>('all')

  if (!check) {
    return <MissingRecordScreen title={t('checks.name')} record="check" />
  }
  const steps = listSteps(check)
  const counts = countStatuses(steps)
  const currentStep = steps[findCurrentIndex(steps, currentItemKey)]
  const matchesFilter = PREDICATE_BY_FILTER[filter]

  const openStep = ({ key }: CheckStep): void => {
    void setCurrentItemKey(checkId, key)
    navigation.popTo('CheckStep', { checkId })
  }

  return (
    <Screen
      title={t('checks.overview.title')}
      actions={[
        {
          icon: 'trash-can-outline',
          label: t('checks.deletion.action'),
          onPress: () => deletion.run(check),
        },
      ]}
      footer={<Button label={t('checks.finish.action')} onPress={() => finish.run(check)} />}
    >
      <Card>
        <AppText role="heading" variant="subtitle">
          {check.title}
        </AppText>
        <StatusChart counts={counts} height={8} />
        <StatusCountList counts={counts} layout="legend" />
      </Card>
      <FilterChips
        label={t('checks.overview.filter')}
        choices={FILTERS.map((value) => ({ value, label: t(`checks.overview.filters.${value}`) }))}
        value={filter}
        onSelect={setFilter}
      />
      {groupByCategory(steps)
        .filter(([, categorySteps]) => categorySteps.some(matchesFilter))
        .map(([category, categorySteps]) => (
          <CategorySection
            key={`${filter}/${category}`}
            category={category}
            counts={countStatuses(categorySteps)}
            steps={categorySteps.filter(matchesFilter)}
            isInitiallyExpanded={filter !== 'all' || category === currentStep?.category}
            onStepPress={openStep}
          />
        ))}
      {filter !== 'all' && !steps.some(matchesFilter) && (
        <Banner
          tone="ok"
          icon="check-circle-outline"
          message={t(`checks.overview.noMatches.${filter}`)}
        />
      )}
      <Card isDivided>
        <ListRow
          icon="car-info"
          tone="neutral"
          title={t('checks.setup.editTitle')}
          onPress={() => navigation.navigate('CheckSetup', { checkId })}
        />
        <ListRow
          icon="bag-personal-outline"
          tone="neutral"
          title={t('checks.preparation.title')}
          onPress={() => navigation.navigate('CheckPreparation', { checkId })}
        />
      </Card>
    </Screen>
  )
}

export default CheckOverviewScreen

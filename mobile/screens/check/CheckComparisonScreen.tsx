import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import Card from '@/components/Card'
import MissingRecordScreen from '@/components/MissingRecordScreen'
import Screen from '@/components/Screen'
import SectionHeading from '@/components/SectionHeading'
import { CHECK_CATEGORIES } from '@/config/checklist'
import type { Tone } from '@/config/theme'
import type { ScreenProps } from '@/navigation/types'
import { STATUS_APPEARANCE, VERDICT_APPEARANCE } from '@/screens/check/checkAppearance'
import ComparedCarSummary from '@/screens/check/ComparedCarSummary'
import { CarBadge, Cells, CellText, ComparisonRow } from '@/screens/check/ComparisonTable'
import type { ComparedCar } from '@/screens/check/ComparisonTable'
import StatusChart from '@/screens/check/StatusChart'
import StatusCountList from '@/screens/check/StatusCountList'
import { useChecks } from '@/stores/checks'
import { formatRegistrationMonth } from '@/utils/checkDetails'
import {
  countStatuses,
  filterByCategory,
  groupFindings,
  listSteps,
  MIN_COMPARED_COUNT,
} from '@/utils/checks'
import { formatInteger } from '@/utils/format'

const CAR_LETTERS = 'ABCDE'
const MAX_WIDE_COLUMN_COUNT = 3
const STATUSES_BY_SEVERITY = ['defect', 'notice', 'ok', 'notApplicable', 'unchecked'] as const

const CheckComparisonScreen = ({ navigation, route }: ScreenProps<'CheckComparison'>) => {
  const { t } = useTranslation()
  const checks = useChecks()
  const cars: ComparedCar[] = route.params.checkIds
    .flatMap((checkId) => checks.filter(({ id }) => id === checkId))
    .map((check, index) => ({ letter: CAR_LETTERS.charAt(index), check, steps: listSteps(check) }))

  if (cars.length < MIN_COMPARED_COUNT) {
    return <MissingRecordScreen title={t('checks.name')} record="check" />
  }
  const isCompact = cars.length > MAX_WIDE_COLUMN_COUNT

  const renderValue = ({ check }: ComparedCar, text: string | null | false, tone?: Tone) => (
    <View
      accessible
      role="img"
      aria-label={`${check.title}: ${text || t('checks.comparison.notStated')}`}
    >
      <CellText text={text || '–'} tone={tone} isCompact={isCompact && !tone} />
    </View>
  )

  const renderCount = (car: ComparedCar, count: number, tone: Tone) =>
    renderValue(car, String(count), count > 0 ? tone : 'neutral')

  return (
    <Screen
      title={t('checks.comparison.title')}
      toolbar={
        <Cells
          cars={cars}
          renderCell={({ letter, check }) => (
            <>
              <CarBadge letter={letter} />
              <CellText text={check.model || check.title} isCompact={isCompact} />
            </>
          )}
        />
      }
    >
      <Card isDivided>
        <ComparisonRow
          label={t('checks.comparison.price')}
          cars={cars}
          renderCell={(car) => {
            const cents = car.check.askingPriceCents
            return renderValue(car, cents !== null && formatInteger(cents / 100))
          }}
        />
        <ComparisonRow
          label={t('checks.fields.mileage')}
          cars={cars}
          renderCell={(car) =>
            renderValue(car, car.check.mileageKm !== null && formatInteger(car.check.mileageKm))
          }
        />
        <ComparisonRow
          label={t('checks.fields.firstRegistration')}
          cars={cars}
          renderCell={(car) => {
            const month = car.check.firstRegistrationMonth
            return renderValue(car, month && formatRegistrationMonth(month, isCompact))
          }}
        />
      </Card>

      <Card isDivided>
        <ComparisonRow
          label={t('checks.comparison.overall')}
          cars={cars}
          renderCell={({ steps }) => (
            <View style={styles.chartCell}>
              <StatusChart counts={countStatuses(steps)} height={10} />
            </View>
          )}
        />
        <ComparisonRow
          {...VERDICT_APPEARANCE.critical}
          label={t('checks.result.criticalDefects')}
          cars={cars}
          renderCell={(car) =>
            renderCount(car, groupFindings(car.steps).criticalDefects.length, 'defect')
          }
        />
        {STATUSES_BY_SEVERITY.map((status) => (
          <ComparisonRow
            key={status}
            {...STATUS_APPEARANCE[status]}
            label={t(`checks.statusTotals.${status}`)}
            cars={cars}
            renderCell={(car) =>
              renderCount(car, countStatuses(car.steps)[status], STATUS_APPEARANCE[status].tone)
            }
          />
        ))}
      </Card>

      <SectionHeading title={t('checks.result.byCategory')} />
      <Card isDivided>
        {CHECK_CATEGORIES.map((category) => (
          <ComparisonRow
            key={category}
            label={t(`checks.categories.${category}`)}
            cars={cars}
            renderCell={({ check, steps }) => {
              const counts = countStatuses(filterByCategory(steps, category))
              return (
                <View style={styles.chartCell}>
                  <StatusChart counts={counts} />
                  <StatusCountList counts={counts} layout="column" subject={check.title} />
                </View>
              )
            }}
          />
        ))}
      </Card>

      <SectionHeading title={t('checks.comparison.cars')} />
      {cars.map((car) => (
        <ComparedCarSummary
          key={car.letter}
          car={car}
          onPress={() => navigation.push('CheckResult', { checkId: car.check.id })}
        />
      ))}
    </Screen>
  )
}

const styles = StyleSheet.create({
  chartCell: { alignSelf: 'stretch', alignItems: 'center', gap: 6, paddingHorizontal: 4 },
})

export default CheckComparisonScreen

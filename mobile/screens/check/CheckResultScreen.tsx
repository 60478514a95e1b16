import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/AppText'
import Button from '@/components/Button'
import Card from '@/components/Card'
import MissingRecordScreen from '@/components/MissingRecordScreen'
import Screen from '@/components/Screen'
import SectionHeading from '@/components/SectionHeading'
import { useRefresh } from '@/hooks/useRefresh'
import type { ScreenProps } from '@/navigation/types'
import CategorySection from '@/screens/check/CategorySection'
import CheckResultFooter from '@/screens/check/CheckResultFooter'
import StepRow from '@/screens/check/StepRow'
import { useDeleteCheck, useReopenCheck } from '@/screens/check/useCheckActions'
import VerdictCard from '@/screens/check/VerdictCard'
import { buildBuyerPreset } from '@/screens/contract/presets'
import { openNewContract } from '@/screens/contract/openNewContract'
import { useReportProgress } from '@/stores/checkReports'
import { useCheck } from '@/stores/checks'
import { refreshDocuments } from '@/stores/documents'
import { listCheckDetails } from '@/utils/checkDetails'
import { countStatuses, groupByCategory, groupFindings, listSteps } from '@/utils/checks'
import type { CheckStep } from '@/utils/checks'

const renderFindings = (heading: string, steps: CheckStep[]) =>
  steps.length > 0 && (
    <>
      <SectionHeading title={heading} />
      <Card isDivided>
        {steps.map((step) => (
          <StepRow key={step.key} step={step} />
        ))}
      </Card>
    </>
  )

const CheckResultScreen = ({ route }: ScreenProps<'CheckResult'>) => {
  const { t } = useTranslation()
  const { checkId } = route.params
  const check = useCheck(checkId)
  const isPrinting = useReportProgress(
    (progressByCheckId) => progressByCheckId[checkId] !== undefined,
  )
  const reopening = useReopenCheck()
  const deletion = useDeleteCheck()
  // The report can come from another phone.
  useRefresh(refreshDocuments)

  if (!check) {
    return <MissingRecordScreen title={t('checks.name')} record="check" />
  }
  const steps = listSteps(check)
  const { criticalDefects, otherDefects, notices } = groupFindings(steps)

  return (
    <Screen
      title={check.title}
      actions={
        isPrinting
          ? []
          : [
              {
                icon: 'pencil-outline',
                label: t('checks.result.reopen'),
                onPress: () => reopening.run(check),
              },
            ]
      }
      footer={<CheckResultFooter check={check} />}
    >
      <VerdictCard steps={steps} />
      {renderFindings(t('checks.result.criticalDefects'), criticalDefects)}
      {renderFindings(
        t(criticalDefects.length > 0 ? 'checks.result.otherDefects' : 'checks.statusTotals.defect'),
        otherDefects,
      )}
      {renderFindings(t('checks.statusTotals.notice'), notices)}
      <Button
        variant="outline"
        icon="file-sign"
        label={t('signing.buyVehicle')}
        onPress={() => openNewContract(buildBuyerPreset(check))}
      />

      <SectionHeading title={t('checks.result.byCategory')} />
      {groupByCategory(steps).map(([category, categorySteps]) => (
        <CategorySection
          key={category}
          category={category}
          counts={countStatuses(categorySteps)}
          steps={categorySteps}
        />
      ))}

      <SectionHeading title={t('checks.result.details')} />
      <Card>
        {listCheckDetails(check).map(({ label, value }) => (
          <View key={label} style={styles.detail}>
            <AppText isSecondary>{label}</AppText>
            <AppText selectable variant="bodyStrong" style={styles.value}>
              {value}
            </AppText>
          </View>
        ))}
      </Card>
      <AppText variant="caption" isSecondary>
        {t('common.disclaimer.check')}
      </AppText>
      <Button
        variant="destructiveText"
        label={t('checks.deletion.action')}
        isDisabled={isPrinting}
        onPress={() => deletion.run(check)}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  detail: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
})

export default CheckResultScreen

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Animated, { FadeIn } from 'react-native-reanimated'

import AppText from '@/components/AppText'
import Button from '@/components/Button'
import Card from '@/components/Card'
import ChoiceGroup from '@/components/ChoiceGroup'
import IconButton from '@/components/IconButton'
import IconTile from '@/components/IconTile'
import Pill from '@/components/Pill'
import WriteStatus from '@/components/WriteStatus'
import { useColors } from '@/hooks/useTheme'
import { CATEGORY_ICONS, STATUS_APPEARANCE } from '@/screens/check/checkAppearance'
import StepDetails from '@/screens/check/StepDetails'
import type { Check, CheckItemStatus } from '@/services/checkService'
import { getItemRecordId, setCurrentItemKey, updateCheckItem } from '@/stores/checks'
import type { ItemChanges } from '@/stores/checks'
import { isFinding } from '@/utils/checks'
import type { CheckStep } from '@/utils/checks'

const RATINGS = ['ok', 'notice', 'defect'] as const
// On a narrower screen the three ratings fit one row only without their icons.
const MIN_WIDTH_FOR_ICONS = 375
const FADE_DURATION_MS = 160

interface CheckStepCardProps {
  check: Check
  step: CheckStep
  onAdvance: () => void
}

const CheckStepCard = ({ check, step, onAdvance }: CheckStepCardProps) => {
  const { t } = useTranslation()
  const colors = useColors()
  const showsIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS
  const [hasOpenedDetails, setHasOpenedDetails] = useState(false)
  const hasDetails = step.note !== null || step.attachmentIds.length > 0
  const showsDetails = hasOpenedDetails || hasDetails || isFinding(step)

  const saveChanges = (changes: ItemChanges): void => {
    // Pins the step, which would otherwise follow the last answer.
    void setCurrentItemKey(check.id, step.key)
    void updateCheckItem(check, step, changes)
  }

  const saveDetails = (changes: ItemChanges): void => {
    // The field must stay when its last character is deleted.
    setHasOpenedDetails(true)
    saveChanges(changes)
  }

  const selectStatus = (status: CheckItemStatus): void => {
    saveChanges({ status })
    if (status === 'ok' || status === 'notApplicable') {
      onAdvance()
    }
  }

  return (
    <Animated.View entering={FadeIn.duration(FADE_DURATION_MS)} style={styles.container}>
      <Card>
        <View style={styles.header}>
          <IconTile icon={CATEGORY_ICONS[step.category]} />
          <View style={styles.pills}>
            {step.isCritical && <Pill tone="defect" label={t('checks.step.criticalItem')} />}
            {step.status === 'notApplicable' && <Pill label={t('checks.statuses.notApplicable')} />}
          </View>
          {step.status !== 'unchecked' && (
            <IconButton
              icon="undo"
              color={colors.textSecondary}
              label={t('checks.step.clearAnswer')}
              onPress={() => selectStatus('unchecked')}
            />
          )}
        </View>
        <View style={styles.texts}>
          <AppText role="heading" variant="title">
            {t(`checks.items.${step.key}.question`)}
          </AppText>
          <AppText isSecondary>{t(`checks.items.${step.key}.hint`)}</AppText>
        </View>
        <ChoiceGroup<CheckItemStatus>
          isLabelHidden
          label={t('checks.step.answer')}
          choices={RATINGS.map((value) => ({
            value,
            label: t(`checks.statuses.${value}`),
            tone: STATUS_APPEARANCE[value].tone,
            icon: showsIcons ? STATUS_APPEARANCE[value].icon : undefined,
          }))}
          value={step.status}
          onSelect={selectStatus}
        />
        {showsDetails ? (
          <StepDetails checkId={check.id} step={step} onChange={saveDetails} />
        ) : (
          <Button
            variant="text"
            icon="camera-plus-outline"
            label={t('checks.step.addDetails')}
            onPress={() => setHasOpenedDetails(true)}
          />
        )}
        <WriteStatus recordId={getItemRecordId(check.id, step.key)} />
      </Card>
      <Button
        variant="text"
        label={t('checks.statuses.notApplicable')}
        onPress={() => selectStatus('notApplicable')}
      />
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  container: { gap: 8 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  pills: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  // The height fits most items, so that the ratings stay under the thumb from step to step.
  texts: { gap: 8, minHeight: 180 },
})

export default CheckStepCard

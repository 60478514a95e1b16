import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native'
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller'

import AppText from '@/components/AppText'
import ButtonRow from '@/components/ButtonRow'
import MissingRecordScreen from '@/components/MissingRecordScreen'
import ProgressBar from '@/components/ProgressBar'
import Screen from '@/components/Screen'
import type { ScreenProps } from '@/navigation/types'
import CheckStepCard from '@/screens/check/CheckStepCard'
import { useFinishCheck } from '@/screens/check/useCheckActions'
import { setCurrentItemKey, useCheck, useCurrentItemKey } from '@/stores/checks'
import { countAnswered, findCurrentIndex, listSteps } from '@/utils/checks'
import type { CheckStep } from '@/utils/checks'

const CheckStepScreen = ({ navigation, route }: ScreenProps<'CheckStep'>) => {
  const { t } = useTranslation()
  const { checkId } = route.params
  const check = useCheck(checkId)
  const currentItemKey = useCurrentItemKey(checkId)
  const finish = useFinishCheck()
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null)
  const steps = check ? listSteps(check) : []
  const stepIndex = findCurrentIndex(steps, currentItemKey)
  const step = steps[stepIndex]

  if (!check || !step) {
    return <MissingRecordScreen title={t('checks.name')} record="check" />
  }
  const previousStep = steps[stepIndex - 1]
  const nextStep = steps[stepIndex + 1]

  const openOverview = (): void => navigation.navigate('CheckOverview', { checkId })

  const showStep = ({ key }: CheckStep): void => {
    Keyboard.dismiss()
    void setCurrentItemKey(checkId, key)
    scrollRef.current?.scrollTo({ y: 0, animated: false })
    AccessibilityInfo.announceForAccessibility(t(`checks.items.${key}.question`))
  }

  const advance = (): void => (nextStep ? showStep(nextStep) : openOverview())

  return (
    <Screen
      title={check.title}
      actions={[
        { icon: 'format-list-checks', label: t('checks.overview.title'), onPress: openOverview },
      ]}
      scrollRef={scrollRef}
      toolbar={
        <>
          <View style={styles.position}>
            <AppText variant="bodyStrong">{t(`checks.categories.${step.category}`)}</AppText>
            <AppText variant="caption" isSecondary>
              {t('checks.position', { position: stepIndex + 1, total: steps.length })}
            </AppText>
          </View>
          <ProgressBar
            label={t('checks.step.progressLabel')}
            progress={countAnswered(steps) / steps.length}
          />
        </>
      }
      footer={
        <ButtonRow
          secondary={{
            label: t('common.back'),
            accessibilityLabel: t('checks.step.previous'),
            isDisabled: !previousStep,
            onPress: () => previousStep && showStep(previousStep),
          }}
          primary={{
            label: t(nextStep ? 'common.continue' : 'checks.finish.action'),
            onPress: nextStep ? advance : () => finish.run(check),
          }}
        />
      }
    >
      <CheckStepCard key={step.key} check={check} step={step} onAdvance={advance} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  position: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
})

export default CheckStepScreen

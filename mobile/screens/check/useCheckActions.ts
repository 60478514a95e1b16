import { StackActions, useNavigation } from '@react-navigation/native'

import { useAction } from '@/hooks/useAction'
import i18n from '@/lang/i18n'
import type { Check } from '@/services/checkService'
import { createCheckReport } from '@/stores/checkReports'
import { removeCheck, updateCheck } from '@/stores/checks'
import { requestConfirmation } from '@/stores/dialog'
import { useIsPremium } from '@/stores/session'
import { listSteps } from '@/utils/checks'
import { playHaptic } from '@/utils/haptics'
import { showToast } from '@/utils/toast'

const confirmUncheckedItems = async (check: Check): Promise<boolean> => {
  const uncheckedSteps = listSteps(check).filter(({ status }) => status === 'unchecked')
  if (uncheckedSteps.length === 0) {
    return true
  }
  const criticalCount = uncheckedSteps.filter(({ isCritical }) => isCritical).length
  const sentences = [i18n.t('checks.finish.uncheckedMessage')]
  if (criticalCount > 0) {
    sentences.unshift(i18n.t('checks.finish.uncheckedCritical', { count: criticalCount }))
  }
  return requestConfirmation({
    title: i18n.t('checks.finish.uncheckedTitle', { count: uncheckedSteps.length }),
    message: sentences.join(' '),
    confirmLabel: i18n.t('checks.finish.confirm'),
    cancelLabel: i18n.t('checks.finish.cancel'),
  })
}

/** The check is finished before its report prints, so a failure or a lapse loses nothing. */
export const useFinishCheck = () => {
  const navigation = useNavigation()
  const isPremium = useIsPremium()

  return useAction(async (check: Check) => {
    if (await confirmUncheckedItems(check)) {
      await updateCheck(check.id, { status: 'finished' })
      playHaptic('success')
      navigation.dispatch(StackActions.popToTop())
      navigation.navigate('CheckResult', { checkId: check.id })
      if (isPremium) {
        await createCheckReport(check)
      }
    }
  })
}

export const useReopenCheck = () => {
  const navigation = useNavigation()

  return useAction(async ({ id: checkId }: Check) => {
    const isConfirmed = await requestConfirmation({
      title: i18n.t('checks.result.reopenTitle'),
      message: i18n.t('checks.result.reopenMessage'),
      confirmLabel: i18n.t('checks.result.reopenConfirm'),
    })
    if (isConfirmed) {
      await updateCheck(checkId, { status: 'inProgress', reportDocumentId: null })
      navigation.dispatch(StackActions.popToTop())
      navigation.navigate('CheckOverview', { checkId })
    }
  })
}

export const useDeleteCheck = () => {
  const navigation = useNavigation()

  return useAction(async (check: Check) => {
    const isConfirmed = await requestConfirmation({
      title: i18n.t('checks.deletion.title'),
      message: i18n.t('checks.deletion.message', { title: check.title }),
      confirmLabel: i18n.t('common.delete'),
      isDestructive: true,
    })
    if (isConfirmed) {
      navigation.dispatch(StackActions.popToTop())
      await removeCheck(check)
      showToast(i18n.t('checks.deletion.done'))
    }
  })
}

import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'

import { requestConfirmation } from '@/stores/dialog'

/** Asks before an edited form is left. Call the returned function before leaving after a save. */
export const useDiscardGuard = (isDirty: boolean): (() => void) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isLeavingAllowed = useRef(false)

  usePreventRemove(isDirty, async ({ data }) => {
    const mayLeave =
      isLeavingAllowed.current ||
      (await requestConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }))
    if (mayLeave) {
      navigation.dispatch(data.action)
    }
  })

  return () => {
    isLeavingAllowed.current = true
  }
}

import i18n from '@/lang/i18n'
import { requestConfirmation } from '@/stores/dialog'
import { createUserStore } from '@/stores/userStore'

const acceptedDisclaimers = createUserStore<boolean>('acceptedDisclaimers')

/** Shows the disclaimer on the first use of `feature`. Resolves to whether it is accepted. */
export const confirmDisclaimer = async (feature: 'contract' | 'check'): Promise<boolean> => {
  if (acceptedDisclaimers.getEntries()[feature]) {
    return true
  }
  const isAccepted = await requestConfirmation({
    title: i18n.t('common.disclaimer.title'),
    message: `${i18n.t('common.disclaimer.text')}\n\n${i18n.t(`common.disclaimer.${feature}`)}`,
    confirmLabel: i18n.t('common.disclaimer.accept'),
  })
  if (isAccepted) {
    await acceptedDisclaimers.putEntries({ [feature]: true })
  }
  return isAccepted
}

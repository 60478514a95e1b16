import { useTranslation } from 'react-i18next'

import Button from '@/components/Button'
import { useAction } from '@/hooks/useAction'
import { requestConfirmation } from '@/stores/dialog'
import { signOut } from '@/stores/session'
import { useQueuedWrites } from '@/stores/writeQueue'

const SignOutButton = () => {
  const { t } = useTranslation()
  const signOutAction = useAction(signOut)

  const confirmSignOut = async (): Promise<void> => {
    const pendingCount = useQueuedWrites.getState().length
    const isConfirmed = await requestConfirmation(
      pendingCount > 0
        ? {
            title: t('settings.signOut.pendingTitle'),
            message: t('settings.signOut.pendingMessage', { count: pendingCount }),
            confirmLabel: t('settings.signOut.pendingConfirm'),
            isDestructive: true,
          }
        : {
            title: t('settings.signOut.title'),
            message: t('settings.signOut.message'),
            confirmLabel: t('settings.signOut.action'),
          },
    )
    if (isConfirmed) {
      await signOutAction.run()
    }
  }

  return (
    <Button
      variant="outline"
      icon="logout"
      label={t('settings.signOut.action')}
      isLoading={signOutAction.isPending}
      onPress={confirmSignOut}
    />
  )
}

export default SignOutButton

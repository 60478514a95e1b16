import { useTranslation } from 'react-i18next'

import AppText from '@/components/AppText'
import Banner from '@/components/Banner'
import Button from '@/components/Button'
import Card from '@/components/Card'
import ListRow from '@/components/ListRow'
import Screen from '@/components/Screen'
import SectionHeading from '@/components/SectionHeading'
import { useAction } from '@/hooks/useAction'
import type { ScreenProps } from '@/navigation/types'
import { openSubscriptionManagement } from '@/screens/billing/openSubscriptionManagement'
import { deleteAccount } from '@/services/accountService'
import { useBillingStatus } from '@/stores/billing'
import { requestConfirmation } from '@/stores/dialog'
import { signOutAfter, useIsPremium, useSession } from '@/stores/session'
import { showToast } from '@/utils/toast'

const LOST_ITEMS = [
  { key: 'garage', icon: 'garage-variant' },
  { key: 'serviceBook', icon: 'book-clock-outline' },
  { key: 'documents', icon: 'folder-outline' },
  { key: 'signIn', icon: 'key-outline' },
] as const

const KEPT_ITEMS = [
  { key: 'contracts', icon: 'file-sign' },
  { key: 'transfers', icon: 'swap-horizontal' },
] as const

const DeleteAccountScreen = ({ navigation }: ScreenProps<'DeleteAccount'>) => {
  const { t } = useTranslation()
  const email = useSession(({ user }) => user?.email)
  const isPremium = useIsPremium()
  const billingStatus = useBillingStatus()

  const management = useAction(() => openSubscriptionManagement(billingStatus?.store))
  const deletion = useAction(async () => {
    await signOutAfter(deleteAccount)
    showToast(t('settings.deletion.done'))
  })

  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('settings.deletion.confirmTitle'),
      message: t('settings.deletion.confirmMessage'),
      confirmLabel: t('settings.deletion.confirm'),
      isDestructive: true,
    })
    if (isConfirmed) {
      await deletion.run()
    }
  }

  return (
    <Screen
      title={t('settings.deletion.action')}
      footer={
        <Button
          variant="destructive"
          label={t('settings.deletion.action')}
          isLoading={deletion.isPending}
          onPress={confirmDeletion}
        />
      }
    >
      <AppText>{t('settings.deletion.introduction', { email })}</AppText>
      {isPremium && (
        <Banner
          icon="alert-outline"
          message={t('settings.deletion.subscription')}
          actionLabel={t('billing.manage')}
          onPress={management.run}
        />
      )}

      <SectionHeading title={t('settings.deletion.lostHeading')} />
      <Card isDivided>
        {LOST_ITEMS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            tone="defect"
            title={t(`settings.deletion.lost.${key}.title`)}
            subtitle={t(`settings.deletion.lost.${key}.text`)}
          />
        ))}
      </Card>
      <Button
        variant="outline"
        label={t('settings.deletion.openDocuments')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Documents' })}
      />

      <SectionHeading title={t('settings.deletion.keptHeading')} />
      <Card isDivided>
        {KEPT_ITEMS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            tone="neutral"
            title={t(`settings.deletion.kept.${key}.title`)}
            subtitle={t(`settings.deletion.kept.${key}.text`)}
          />
        ))}
      </Card>
    </Screen>
  )
}

export default DeleteAccountScreen

import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'

import Card from '@/components/Card'
import Icon from '@/components/Icon'
import ListRow from '@/components/ListRow'
import Pill from '@/components/Pill'
import { getDevice } from '@/device/registry'
import { useAction } from '@/hooks/useAction'
import { useRefresh } from '@/hooks/useRefresh'
import { useColors } from '@/hooks/useTheme'
import { requirePremium } from '@/navigation/requirePremium'
import { openSubscriptionManagement } from '@/screens/billing/openSubscriptionManagement'
import { ApiError } from '@/services/ApiError'
import { refreshBillingStatus, restorePurchases, useBillingStatus } from '@/stores/billing'
import { useIsPremium, useSession } from '@/stores/session'
import { formatDate } from '@/utils/format'
import { showErrorToast, showToast } from '@/utils/toast'

/** The subscription card of the settings screen, for a signed-in user. */
const SubscriptionSection = () => {
  const { t } = useTranslation()
  const colors = useColors()
  const isPremium = useIsPremium()
  const expiresAt = useSession(({ user }) => user?.premiumExpiresAt)
  const status = useBillingStatus()
  const storeName = status?.store ?? getDevice().billing.storeName
  useRefresh(refreshBillingStatus)

  const manage = useAction(() => openSubscriptionManagement(storeName))
  const restore = useAction(
    async () =>
      (await restorePurchases())
        ? showToast(t('billing.activated'))
        : showErrorToast(t('billing.nothingToRestore')),
    (message, error) =>
      showErrorToast(error instanceof ApiError ? message : t('billing.restoreFailed')),
  )

  const describeStatus = (): string => {
    if (!expiresAt) {
      return t('billing.status.free')
    }
    const date = formatDate(expiresAt)
    if (!isPremium) {
      return t('billing.status.lapsed', { date })
    }
    return t(status?.willRenew ? 'billing.status.renews' : 'billing.status.ends', { date })
  }

  return (
    <Card isDivided>
      <ListRow
        icon="crown-outline"
        title={t(isPremium ? 'billing.premium' : 'billing.unlock')}
        subtitle={describeStatus()}
        trailing={isPremium ? <Pill tone="ok" label={t('billing.status.active')} /> : undefined}
        onPress={isPremium ? undefined : requirePremium}
      />
      {expiresAt ? (
        <ListRow
          icon="credit-card-outline"
          tone="neutral"
          title={t('billing.manage')}
          subtitle={t(`billing.manageIn.${storeName}`)}
          trailing={<Icon name="open-in-new" size={20} />}
          onPress={manage.run}
        />
      ) : null}
      {!isPremium && (
        <ListRow
          icon="restore"
          tone="neutral"
          title={t('billing.restore')}
          trailing={restore.isPending && <ActivityIndicator aria-hidden color={colors.accent} />}
          onPress={restore.run}
        />
      )}
    </Card>
  )
}

export default SubscriptionSection

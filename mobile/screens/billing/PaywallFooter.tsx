import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/AppText'
import Banner from '@/components/Banner'
import Button from '@/components/Button'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { formatBillingPeriod } from '@/screens/billing/formatPrice'
import type { Paywall } from '@/screens/billing/usePaywall'
import { useIsOnline } from '@/stores/connectivity'

interface PaywallFooterProps {
  paywall: Paywall
}

/** The price and the buy button, or the reason why nothing can be bought right now. */
const PaywallFooter = ({ paywall }: PaywallFooterProps) => {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const { product, productState, notice, unresolvedOutcome, purchase, restore } = paywall
  const noticeBanner = notice && (
    <Banner
      icon={notice.tone === 'defect' ? 'alert-circle-outline' : 'information-outline'}
      {...notice}
    />
  )

  const getUnavailableReason = () => {
    if (unresolvedOutcome) {
      return { icon: 'clock-outline', message: t(`billing.outcomes.${unresolvedOutcome}`) } as const
    }
    if (!isOnline) {
      return { icon: 'cloud-off-outline', message: t('billing.offline') } as const
    }
    if (productState.errorMessage) {
      return { icon: 'cloud-alert-outline', message: productState.errorMessage } as const
    }
    if (product === null) {
      return { icon: 'store-alert-outline', message: t('billing.storeUnavailable') } as const
    }
    return null
  }

  const unavailableReason = getUnavailableReason()
  useAnnouncement(notice?.message ?? unavailableReason?.message)
  if (unavailableReason) {
    return (
      <>
        {noticeBanner}
        <Banner {...unavailableReason} />
        <Button
          variant="outline"
          label={t(unresolvedOutcome ? 'billing.checkStatus' : 'common.retry')}
          isLoading={productState.isRefreshing}
          onPress={productState.refresh}
        />
      </>
    )
  }
  return (
    <>
      {noticeBanner}
      <View style={styles.price}>
        {product ? (
          <AppText isSecondary style={styles.text}>
            <AppText variant="title">{product.displayPrice}</AppText> {formatBillingPeriod(product)}
          </AppText>
        ) : (
          <AppText isSecondary style={styles.text}>
            {t('billing.loadingPrice')}
          </AppText>
        )}
        <AppText variant="caption" isSecondary style={styles.text}>
          {t('billing.renewalSummary')}
        </AppText>
      </View>
      <Button
        label={t('billing.subscribe')}
        isLoading={purchase.isPending || !product}
        isDisabled={restore.isPending || !product}
        onPress={purchase.run}
      />
    </>
  )
}

const styles = StyleSheet.create({
  price: { minHeight: 48, justifyContent: 'center' },
  text: { textAlign: 'center' },
})

export default PaywallFooter

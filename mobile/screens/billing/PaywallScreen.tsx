import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/AppText'
import Button from '@/components/Button'
import Card from '@/components/Card'
import ListRow from '@/components/ListRow'
import Screen from '@/components/Screen'
import type { ScreenProps } from '@/navigation/types'
import PaywallFooter from '@/screens/billing/PaywallFooter'
import PaywallTerms from '@/screens/billing/PaywallTerms'
import PremiumIllustration from '@/screens/billing/PremiumIllustration'
import { usePaywall } from '@/screens/billing/usePaywall'
import { useIsPremium, useSession } from '@/stores/session'
import { formatDate } from '@/utils/format'
import { playHaptic } from '@/utils/haptics'
import { showToast } from '@/utils/toast'

const FEATURES = [
  { key: 'contract', icon: 'file-sign', tone: 'accent' },
  { key: 'check', icon: 'clipboard-check-outline', tone: 'ok' },
  { key: 'serviceBook', icon: 'book-clock-outline', tone: 'buyer' },
  { key: 'documents', icon: 'folder-outline', tone: 'seller' },
] as const

const PaywallScreen = ({ navigation }: ScreenProps<'Paywall'>) => {
  const { t } = useTranslation()
  const isPremium = useIsPremium()
  const lapsedAt = useSession(({ user }) => (user?.isPremium ? null : user?.premiumExpiresAt))
  const paywall = usePaywall()
  const { product, purchase, restore } = paywall

  // Premium can start through a purchase, a restore, or a pending payment that completes.
  useFocusEffect(
    useCallback(() => {
      if (isPremium) {
        playHaptic('success')
        showToast(t('billing.activated'))
        navigation.goBack()
      }
    }, [isPremium, navigation, t]),
  )

  return (
    <Screen title={t('billing.title')} banner={null} footer={<PaywallFooter paywall={paywall} />}>
      <PremiumIllustration />
      <View style={styles.introduction}>
        <AppText role="heading" variant="title" style={styles.text}>
          {t(lapsedAt ? 'billing.lapsedHeadline' : 'billing.headline')}
        </AppText>
        <AppText isSecondary style={styles.text}>
          {lapsedAt ? t('billing.lapsedPitch', { date: formatDate(lapsedAt) }) : t('billing.pitch')}
        </AppText>
      </View>
      <Card isDivided>
        {FEATURES.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`billing.features.${key}.title`)}
            subtitle={t(`billing.features.${key}.text`)}
          />
        ))}
      </Card>
      <Button
        variant="text"
        label={t('billing.restore')}
        isLoading={restore.isPending}
        isDisabled={purchase.isPending}
        onPress={restore.run}
      />
      <AppText variant="caption" isSecondary style={styles.text}>
        {t('billing.freeFeatures')}
      </AppText>
      <PaywallTerms product={product} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  introduction: { gap: 4, marginBottom: 4 },
  text: { textAlign: 'center' },
})

export default PaywallScreen

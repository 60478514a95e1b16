import * as Linking from 'expo-linking'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'

import AppText from '@/components/AppText'
import { env } from '@/config/env'
import { layout } from '@/config/theme'
import { getDevice } from '@/device/registry'
import { useAction } from '@/hooks/useAction'
import type { StoreProduct } from '@/modules/store-billing'
import { formatPrice } from '@/screens/billing/formatPrice'

interface PaywallTermsProps {
  product: StoreProduct | null | undefined
}

/** The renewal terms and legal links that both stores require beside a subscription offer. */
const PaywallTerms = ({ product }: PaywallTermsProps) => {
  const { t } = useTranslation()
  const openLink = useAction((url: string) => Linking.openURL(url))
  const links = [
    { label: t('billing.terms'), url: env.termsUrl },
    { label: t('billing.privacyPolicy'), url: env.privacyPolicyUrl },
  ]

  return (
    <View>
      {product && (
        <AppText variant="caption" isSecondary style={styles.text}>
          {t(`billing.renewalTerms.${getDevice().billing.storeName}`, {
            price: formatPrice(product),
          })}
        </AppText>
      )}
      <View style={styles.links}>
        {links.map(({ label, url }) =>
          url ? (
            <Pressable
              key={label}
              role="link"
              onPress={() => openLink.run(url)}
              style={({ pressed }) => [styles.link, pressed && styles.pressed]}
            >
              <AppText variant="captionStrong" tone="accent">
                {label}
              </AppText>
            </Pressable>
          ) : null,
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  text: { textAlign: 'center' },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { minHeight: layout.touchTarget, justifyContent: 'center', paddingHorizontal: 12 },
  pressed: { opacity: 0.5 },
})

export default PaywallTerms

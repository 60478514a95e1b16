import * as Linking from 'expo-linking'

import { getDevice } from '@/device/registry'
import type { StoreName } from '@/services/billingService'

const MANAGEMENT_URL_BY_STORE: Record<StoreName, string> = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  playStore: 'https://play.google.com/store/account/subscriptions',
}

/** Opens the subscriptions page of `storeName`, by default that of this phone's store. */
export const openSubscriptionManagement = (storeName?: StoreName | null): Promise<unknown> =>
  Linking.openURL(MANAGEMENT_URL_BY_STORE[storeName ?? getDevice().billing.storeName])

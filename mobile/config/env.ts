/** Build-time settings. Expo inlines each `process.env.EXPO_PUBLIC_*` expression. */
export const env = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
  termsUrl: process.env.EXPO_PUBLIC_TERMS_URL,
  imprintUrl: process.env.EXPO_PUBLIC_IMPRINT_URL,
  premiumProductId: process.env.EXPO_PUBLIC_PREMIUM_PRODUCT_ID ?? 'premium_yearly',
}

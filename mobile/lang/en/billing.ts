import type de from '@/lang/de/billing'

export default {
  title: 'Handschlag Premium',
  premium: 'Premium',
  unlock: 'Unlock Premium',
  headline: 'Buy and sell with confidence',
  pitch: 'From the first viewing to the handover, you have it all in writing.',
  lapsedHeadline: 'Carry on with Premium',
  lapsedPitch: 'Your subscription ended on {{date}}. Everything you created stays readable.',
  features: {
    contract: { title: 'Purchase contract for two', text: 'Fill in and sign together, live' },
    check: { title: 'Used-car check', text: 'With photos, report and comparison' },
    serviceBook: { title: 'Digital service book', text: 'With receipts, ready to hand over' },
    documents: { title: 'My Documents', text: 'All your PDFs in one place' },
  },
  freeFeatures:
    'Garage, calendar and guide stay free. Anyone you invite to a contract pays nothing.',
  loadingPrice: 'Loading the price…',
  periods: {
    day_one: 'per day',
    day_other: 'every {{count}} days',
    week_one: 'per week',
    week_other: 'every {{count}} weeks',
    month_one: 'per month',
    month_other: 'every {{count}} months',
    year_one: 'per year',
    year_other: 'every {{count}} years',
  },
  renewalSummary: 'Renews automatically until you cancel.',
  renewalTerms: {
    appStore:
      'Premium costs {{price}}, charged to your Apple Account. It renews automatically unless you cancel in the App Store at least 24 hours before the period ends.',
    playStore:
      'Premium costs {{price}}, charged to your Google Play account. It renews automatically unless you cancel in Google Play before the period ends.',
  },
  terms: 'Terms of use',
  privacyPolicy: 'Privacy policy',
  subscribe: 'Subscribe to Premium',
  checkStatus: 'Check status',
  activated: 'Premium is active.',
  outcomes: {
    cancelled: 'Purchase cancelled. You were not charged.',
    refused: 'The store declined the purchase. Check your payment method and try again.',
    pending: 'Your purchase is waiting for payment or approval. Premium then starts automatically.',
    unconfirmed:
      'The store has your purchase. Premium starts as soon as we can confirm it. You will not pay twice.',
  },
  offline: 'You are offline. You need a connection to subscribe.',
  storeUnavailable:
    'Premium cannot be bought right now. Check that you are signed in to the store and that purchases are allowed.',
  restore: 'Restore purchases',
  nothingToRestore: 'Your store account has no active subscription.',
  restoreFailed: 'We could not get your purchases. Check that you are signed in to the store.',
  status: {
    active: 'Active',
    free: 'Contracts, checks and service book',
    lapsed: 'Ended on {{date}}',
    renews: 'Renews on {{date}}',
    ends: 'Runs until {{date}}',
  },
  manage: 'Manage subscription',
  manageIn: {
    appStore: 'Change or cancel in the App Store',
    playStore: 'Change or cancel in Google Play',
  },
} satisfies typeof de

import type { Page } from '@playwright/test'

import type { StoreMode } from '../../dev/standIns/billing'

/** Sets the answer of the store stand-in, as the dev panel does. */
export const setStoreMode = (page: Page, mode: StoreMode) =>
  page.evaluate((value) => localStorage.setItem('dev/storeMode', value), mode)

/** Completes the pending purchase without notifying the app, as while the app is closed. */
export const completePendingPurchase = (page: Page) =>
  page.evaluate(() => {
    const purchase = JSON.parse(localStorage.getItem('dev/storePurchase') ?? '')
    localStorage.setItem('dev/storePurchase', JSON.stringify({ ...purchase, state: 'unfinished' }))
  })

import type { Page } from '@playwright/test'

import { openTab, pressButton } from './support/actions'
import { completePendingPurchase, setStoreMode } from './support/billing'
import { expect, test } from './support/fixtures'

const tapNewContract = async (page: Page) => {
  await openTab(page, 'Tools')
  await page.getByRole('button', { name: 'New contract' }).click()
}

const getHeading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true })

test('acceptance check 5: a test purchase on the paywall leads to the editor', async ({
  openPhone,
}) => {
  const { page } = await openPhone({ tier: 'free' })
  await tapNewContract(page)
  await expect(getHeading(page, 'Handschlag Premium')).toBeVisible()

  await pressButton(page, 'Subscribe to Premium')
  await page.getByRole('radio', { name: 'I am selling' }).click()
  await pressButton(page, 'Start contract')
  await pressButton(page, 'Got it')

  await expect(getHeading(page, 'Purchase contract')).toBeVisible()
})

test('a refused purchase keeps the paywall open', async ({ openPhone }) => {
  const { page } = await openPhone({ tier: 'free' })
  await setStoreMode(page, 'refused')
  await tapNewContract(page)

  await pressButton(page, 'Subscribe to Premium')

  await expect(page.getByText('The store declined the purchase')).toBeVisible()
  await expect(getHeading(page, 'Handschlag Premium')).toBeVisible()
})

test('a payment that completes while the app is closed unlocks premium', async ({ openPhone }) => {
  const { page } = await openPhone({ tier: 'free' })
  await setStoreMode(page, 'pending')
  await tapNewContract(page)
  await pressButton(page, 'Subscribe to Premium')
  await page.getByText('waiting for payment').waitFor()
  await completePendingPurchase(page)

  await page.reload()

  await pressButton(page, 'Settings')
  await expect(page.getByText('Renews on')).toBeVisible()
})

test('restoring a purchase continues the tapped action', async ({ openPhone }) => {
  const { page, api } = await openPhone({ tier: 'free' })
  await tapNewContract(page)
  await pressButton(page, 'Subscribe to Premium')
  await getHeading(page, 'What are you doing?').waitFor()
  await api.put('/dev/premium', { data: { isPremium: false } })
  await page.reload()
  await pressButton(page, 'Settings')
  await page.getByText('Ended on').waitFor()
  await pressButton(page, 'Back')
  await tapNewContract(page)

  await pressButton(page, 'Restore purchases')

  await expect(getHeading(page, 'What are you doing?')).toBeVisible()
})

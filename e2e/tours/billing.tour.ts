import { pressButton, setApiReachable } from '../support/actions'
import { setStoreMode } from '../support/billing'
import { defineTour } from '../support/tour'

defineTour('billing', async ({ openPhone, capture, texts }) => {
  const { billing, common } = texts
  const { page } = await openPhone({ tier: 'free' })
  const openPaywall = () => page.getByRole('button', { name: billing.unlock }).click()

  await pressButton(page, common.settings)
  await capture(page, 'settings-free')
  await openPaywall()
  await page.getByText(billing.periods.year_one).first().waitFor()
  await capture(page, 'paywall')

  await page.getByRole('link', { name: billing.terms }).scrollIntoViewIfNeeded()
  await capture(page, 'paywall-terms')
  await pressButton(page, billing.restore)
  await page.getByText(billing.nothingToRestore).waitFor()
  await capture(page, 'nothing-to-restore')

  for (const mode of ['cancelled', 'refused', 'pending'] as const) {
    await setStoreMode(page, mode)
    await pressButton(page, billing.subscribe)
    await page.getByText(billing.outcomes[mode]).waitFor()
    await capture(page, mode)
  }

  await pressButton(page, common.back)
  await setStoreMode(page, 'unavailable')
  await openPaywall()
  await page.getByText(billing.storeUnavailable).waitFor()
  await capture(page, 'store-unavailable')

  await setStoreMode(page, 'slow')
  await pressButton(page, common.retry)
  await pressButton(page, billing.subscribe)
  await capture(page, 'slow')
  await page.getByText(billing.manage).waitFor()
  await capture(page, 'settings-premium')

  const { page: lapsedPage } = await openPhone({ tier: 'lapsed' })
  await pressButton(lapsedPage, common.settings)
  await capture(lapsedPage, 'settings-lapsed')
  await lapsedPage.getByRole('button', { name: billing.unlock }).click()
  await lapsedPage.getByText(billing.periods.year_one).first().waitFor()
  await capture(lapsedPage, 'paywall-lapsed')

  await lapsedPage.context().setOffline(true)
  await lapsedPage.getByText(billing.offline).waitFor()
  await capture(lapsedPage, 'offline')

  await lapsedPage.context().setOffline(false)
  await lapsedPage.getByRole('button', { name: billing.subscribe }).waitFor()
  await setApiReachable(lapsedPage, false)
  await pressButton(lapsedPage, billing.subscribe)
  await lapsedPage.getByText(billing.outcomes.unconfirmed).waitFor()
  await capture(lapsedPage, 'unconfirmed')
})

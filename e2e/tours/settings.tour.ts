import { pressButton, setApiReachable } from '../support/actions'
import { defineTour } from '../support/tour'

defineTour('settings', async ({ openPhone, capture, texts, locale }) => {
  const guest = await openPhone()
  await pressButton(guest.page, texts.auth.continueAsGuest)
  await pressButton(guest.page, texts.common.settings)
  await capture(guest.page, 'guest')

  const { page } = await openPhone({ tier: 'premium' })
  await pressButton(page, texts.common.settings)
  await capture(page, 'premium')

  await pressButton(page, texts.settings.signOut.action)
  await capture(page, 'sign-out')
  await pressButton(page, texts.common.cancel)
  await page.getByText(/^Handschlag \d/).scrollIntoViewIfNeeded()
  await capture(page, 'end')

  await pressButton(page, texts.settings.deletion.action)
  await capture(page, 'deletion')
  await page.getByText(texts.settings.deletion.kept.transfers.text).scrollIntoViewIfNeeded()
  await capture(page, 'deletion-end')
  await pressButton(page, texts.settings.deletion.action)
  await capture(page, 'deletion-confirmation')
  await setApiReachable(page, false)
  await pressButton(page, texts.settings.deletion.confirm)
  await page.getByText(texts.common.errors.network).waitFor()
  await capture(page, 'deletion-offline')
  await pressButton(page, texts.common.back)

  for (const language of locale === 'de' ? ['English', 'Deutsch'] : ['Deutsch', 'English']) {
    await page.getByRole('radio', { name: language }).click()
  }
  await pressButton(page, texts.settings.signOut.action)
  await capture(page, 'sign-out-pending')
})

import { getField, openTab, pressButton } from '../support/actions'
import { defineTour } from '../support/tour'

defineTour('signIn', async ({ openPhone, capture, texts }) => {
  const { page, email } = await openPhone()
  await getField(page, texts.auth.email).waitFor()
  await capture(page, 'welcome')

  await pressButton(page, texts.auth.continueAsGuest)
  await openTab(page, texts.common.tabs.Garage)
  await capture(page, 'guest-prompt')

  await pressButton(page, texts.auth.signIn)
  await pressButton(page, texts.auth.sendCode)
  await capture(page, 'invalid-email')

  await getField(page, texts.auth.email).fill(email)
  await pressButton(page, texts.auth.sendCode)
  await getField(page, texts.auth.code).fill('000000')
  await page.getByRole('alert').waitFor()
  await capture(page, 'wrong-code')
})

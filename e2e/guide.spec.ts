import { openTab, pressButton, setApiReachable } from './support/actions'
import { expect, test } from './support/fixtures'

test('acceptance check 1: a guest reads an article, and the garage asks for sign-in', async ({
  openPhone,
}) => {
  const { page } = await openPhone()
  await pressButton(page, 'Continue as guest')

  await pressButton(page, /^Re-registering after you buy/)
  await expect(page.getByRole('heading', { name: 'What to take' })).toBeVisible()

  await pressButton(page, 'Back')
  await openTab(page, 'Garage')
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible()
})

test('the guide opens offline after a restart, in the other language too', async ({
  openPhone,
}) => {
  const { page } = await openPhone()
  await pressButton(page, 'Continue as guest')
  await page.waitForFunction(() => localStorage['articles/de'] && localStorage['articles/en'])
  await setApiReachable(page, false)
  await page.reload()
  await pressButton(page, 'Settings')
  await page.getByRole('radio', { name: 'Deutsch' }).click()
  await pressButton(page, 'Zurück')

  await pressButton(page, /^Ummelden nach dem Kauf/)

  await expect(page.getByRole('heading', { name: 'Das nimmst du mit' })).toBeVisible()
})

import { pressButton, setApiReachable } from './support/actions'
import { expect, test } from './support/fixtures'

test('a language chosen offline reaches the account', async ({ openPhone }) => {
  const { page, api } = await openPhone({ tier: 'free' })
  await pressButton(page, 'Settings')
  await setApiReachable(page, false)
  await page.getByRole('radio', { name: 'Deutsch' }).click()
  await page.getByText('1 Änderung wartet').last().waitFor()

  await setApiReachable(page, true)

  await expect.poll(async () => (await (await api.get('/account')).json()).locale).toBe('de')
})

test('sign-out revokes the token', async ({ openPhone }) => {
  const { page, api } = await openPhone({ tier: 'free' })
  await pressButton(page, 'Settings')

  await pressButton(page, 'Sign out')
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click()
  await page.getByRole('button', { name: 'Send code' }).waitFor()

  expect((await api.get('/account')).status()).toBe(401)
})

test("deleting the account signs out the user's other phone", async ({ openPhone }) => {
  const { page, email } = await openPhone({ tier: 'premium' })
  const otherPhone = await openPhone({ email })
  await pressButton(page, 'Settings')
  await pressButton(page, 'Delete account')
  await page.getByText('What you lose').waitFor()

  await pressButton(page, 'Delete account')
  await pressButton(page, 'Delete for good')
  await page.getByText('Your account has been deleted.').waitFor()
  await otherPhone.page.reload()

  await expect(otherPhone.page.getByRole('button', { name: 'Send code' })).toBeVisible()
})

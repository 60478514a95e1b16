import { openTab, pressButton } from './support/actions'
import { expect, test } from './support/fixtures'
import { signInByEmail } from './support/signIn'

test('a session started with a mailed code survives a restart', async ({ openPhone }) => {
  const phone = await openPhone()
  await signInByEmail(phone)
  await phone.page.getByRole('heading', { name: 'Garage' }).waitFor()

  await phone.page.reload()

  await expect(phone.page.getByRole('heading', { name: 'Garage' })).toBeVisible()
})

test('a guest who signs in returns to the tab that asked', async ({ openPhone }) => {
  const phone = await openPhone()
  await pressButton(phone.page, 'Continue as guest')
  await openTab(phone.page, 'Calendar')
  await pressButton(phone.page, 'Sign in')

  await signInByEmail(phone)

  await expect(phone.page.getByRole('heading', { name: 'Calendar' })).toBeVisible()
})

test('a revoked session returns to sign-in', async ({ openPhone }) => {
  const { page, api } = await openPhone({ tier: 'free' })
  await api.delete('/auth/session')

  await page.reload()

  await expect(page.getByText('Your session has expired')).toBeVisible()
})

test('losing the connection shows the sync banner', async ({ openPhone }) => {
  const { page } = await openPhone({ tier: 'free' })
  await page.getByRole('heading', { name: 'Garage' }).waitFor()

  await page.context().setOffline(true)

  await expect(page.getByText('Sync paused')).toBeVisible()
})

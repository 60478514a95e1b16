import { pressButton } from './support/actions'
import { expect, test } from './support/fixtures'
import type { Phone } from './support/fixtures'
import { addVirtualAuthenticator, openPasskeys, signOutFromPasskeys } from './support/passkeys'

const addPasskey = async ({ page }: Phone) => {
  await addVirtualAuthenticator(page)
  await openPasskeys(page)
  await pressButton(page, 'Add a passkey')
  await page.getByText('Not used yet').waitFor()
}

test('an added passkey signs in to its account', async ({ openPhone }) => {
  const phone = await openPhone({ tier: 'free' })
  const { page, email } = phone
  await addPasskey(phone)
  await signOutFromPasskeys(page)

  await pressButton(page, 'Sign in with a passkey')

  await pressButton(page, 'Settings')
  await expect(page.getByText(email)).toBeVisible()
})

test('a removed passkey is refused', async ({ openPhone }) => {
  const phone = await openPhone({ tier: 'free' })
  const { page } = phone
  await addPasskey(phone)
  await pressButton(page, 'Remove Browser')
  await pressButton(page, 'Remove')
  await page.getByText('Passkey removed.').waitFor()
  await signOutFromPasskeys(page)

  await pressButton(page, 'Sign in with a passkey')

  await expect(page.getByText('no longer belongs to an account')).toBeVisible()
})

test('a phone holds one passkey per account', async ({ openPhone }) => {
  const phone = await openPhone({ tier: 'free' })
  await addPasskey(phone)

  await pressButton(phone.page, 'Add a passkey')

  await expect(phone.page.getByText('already has a passkey')).toBeVisible()
})

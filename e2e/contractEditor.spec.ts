import type { Page } from '@playwright/test'

import en from '../mobile/lang/en'
import { getField, pressButton } from './support/actions'
import {
  createContract,
  createInviteCode,
  openContract,
  openLiveContract,
  openSection,
} from './support/contracts'
import { APP_URL } from './support/environment'
import { expect, test } from './support/fixtures'
import { signInByEmail } from './support/signIn'

const confirmDialog = (page: Page) =>
  page.getByRole('alertdialog').getByRole('button').first().click()

test('Next entry opens, shows and focuses the next missing field', async ({ openPhone }) => {
  const { host } = await openLiveContract(openPhone)
  const keeperQuestion = host.page.getByRole('radiogroup', { name: /registered keeper/ })
  await keeperQuestion.getByRole('radio', { name: 'Yes' }).click()

  await pressButton(host.page, 'Next entry')

  await expect(getField(host.page, 'Make')).toBeFocused()
  await expect(getField(host.page, 'Make')).toBeInViewport()
})

test('a solo contract becomes a two-phone contract with an invite', async ({ openPhone }) => {
  const host = await openPhone({ tier: 'premium' })
  const { page } = host
  await createContract(host, { mode: 'solo' })
  await openContract(page)
  await openSection(page, 'Buyer')

  await pressButton(page, 'More actions')
  await pressButton(page, /Switch to two phones/)
  await confirmDialog(page)

  await expect(page.getByRole('img', { name: 'QR code to scan' })).toBeVisible()
  await expect(getField(page, 'Last name').last()).not.toBeEditable()
})

test('a removed guest loses the contract at once', async ({ openPhone }) => {
  const { host, guest } = await openLiveContract(openPhone)

  await pressButton(host.page, 'Who joined?')
  await pressButton(host.page, 'Remove person')
  await confirmDialog(host.page)

  await expect(guest.page.getByText('No longer available')).toBeVisible()
})

test('the other party can delete a cancelled contract from their list', async ({ openPhone }) => {
  const { host, guest } = await openLiveContract(openPhone)
  await pressButton(host.page, 'More actions')
  await pressButton(host.page, /Cancel contract/)
  await confirmDialog(host.page)

  await pressButton(guest.page, 'Delete contract')
  await confirmDialog(guest.page)

  await expect(guest.page.getByText(en.tools.emptyTitle)).toBeVisible()
})

test('revoking the session returns an open editor to sign-in', async ({ openPhone }) => {
  const { guest } = await openLiveContract(openPhone)

  await guest.api.delete('/auth/session')

  await expect(guest.page.getByText(/Your session has expired/)).toBeVisible()
})

test('an invite link survives a restart and sign-in', async ({ openPhone }) => {
  const host = await openPhone({ tier: 'premium' })
  const inviteCode = await createInviteCode(host, (await createContract(host)).id)
  const guest = await openPhone()
  await guest.page.goto(`${APP_URL}/?link=handschlag://join/${inviteCode}`)
  await confirmDialog(guest.page)
  await guest.page.goto(APP_URL)

  await signInByEmail(guest)

  await expect(getField(guest.page, 'Invite code')).toHaveValue(inviteCode)
})

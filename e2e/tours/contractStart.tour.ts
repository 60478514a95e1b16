import type { Page } from '@playwright/test'

import { getField, openTab, pressButton, setApiReachable } from '../support/actions'
import {
  createContract,
  createInviteCode,
  createJoinedContract,
  fillContract,
  LONG_FIELDS,
  openContract,
  signContract,
} from '../support/contracts'
import { API_URL, APP_URL } from '../support/environment'
import { createCompletedContract } from '../support/signing'
import { defineTour, scrollToTop } from '../support/tour'

const pressRow = (page: Page, name: string) => page.getByRole('button', { name }).last().click()

defineTour('tools', async ({ openPhone, capture, texts }) => {
  const { common, tools } = texts
  const buyer = await openPhone({ tier: 'free' })
  await buyer.page.route(`${API_URL}/contracts?*`, () => {})
  await openTab(buyer.page, common.tabs.Tools)
  await capture(buyer.page, 'loading')

  await buyer.page.route(`${API_URL}/contracts?*`, (route) => route.fulfill({ status: 500 }))
  await buyer.page.reload()
  await openTab(buyer.page, common.tabs.Tools)
  await buyer.page.getByRole('button', { name: common.retry }).scrollIntoViewIfNeeded()
  await capture(buyer.page, 'error')

  await buyer.page.unrouteAll()
  await pressButton(buyer.page, common.retry)
  await buyer.page.getByText(tools.emptyMessage).scrollIntoViewIfNeeded()
  await capture(buyer.page, 'empty')

  const seller = await openPhone({ tier: 'premium' })
  const { page } = seller
  await seller.api.post(`/contracts/${await createJoinedContract(seller, buyer)}/cancel`)
  await createCompletedContract(seller, buyer)
  await createCompletedContract(seller, buyer, {
    ...LONG_FIELDS,
    'agreements.handoverTiming': 'later',
  })
  const contractId = await createJoinedContract(seller, buyer)
  await fillContract(seller, contractId)
  await signContract(buyer, contractId, 'buyer')
  await seller.api.put('/dev/premium', { data: { isPremium: false } })
  await page.reload()
  await openTab(page, common.tabs.Tools)
  await page.getByText(tools.inProgress).waitFor()
  await capture(page, 'lapsed')

  await page.context().setOffline(true)
  await scrollToTop(page.getByText(tools.inProgress))
  await capture(page, 'offline')

  await scrollToTop(page.getByRole('heading', { name: tools.finished }))
  await capture(page, 'finished')
})

defineTour('contractStart', async ({ openPhone, capture, texts }) => {
  const { contract, common } = texts
  const host = await openPhone({ tier: 'premium' })
  const { page } = host
  await openTab(page, common.tabs.Tools)
  await pressRow(page, contract.new.title)
  await pressButton(page, contract.new.start)
  await capture(page, 'role-missing')

  await page.getByRole('radio', { name: contract.new.seller.title }).click()
  await setApiReachable(page, false)
  await pressButton(page, contract.new.start)
  await pressButton(page, common.disclaimer.accept)
  await page.getByRole('alert').waitFor()
  await capture(page, 'offline')

  await setApiReachable(page, true)
  await page.route(`${API_URL}/contracts/*/invite`, (route) => route.fulfill({ status: 500 }))
  await pressButton(page, contract.new.start)
  await page.getByRole('button', { name: contract.invite.create, disabled: false }).waitFor()
  await capture(page, 'invite-error')

  await page.unrouteAll()
  await pressButton(page, contract.invite.create)
  await page.getByRole('img', { name: contract.code.qrCode }).waitFor()
  await capture(page, 'invite')

  await page.getByRole('dialog').getByRole('button', { name: common.close }).click()
  await capture(page, 'empty')

  const { id } = await createContract(host, { hostRole: 'buyer' })
  const inviteCode = await createInviteCode(host, id)
  await fillContract(host, id)
  await page.reload()
  await page.route(`${API_URL}/contracts/${id}`, () => {})
  await openTab(page, common.tabs.Tools)
  await pressButton(page, /Volkswagen/)
  await capture(page, 'editor-loading')

  await page.route(`${API_URL}/contracts/${id}`, (route) => route.fulfill({ status: 500 }))
  await page.reload()
  await openContract(page)
  await page.getByRole('button', { name: common.retry }).waitFor()
  await capture(page, 'editor-error')

  await page.unrouteAll()
  await pressButton(page, common.retry)
  await page.getByText(contract.presence.notJoined).waitFor()
  await capture(page, 'guest-missing')

  const guest = await openPhone({ tier: 'free', deniedPermissions: ['camera'] })
  await guest.page.goto(`${APP_URL}/?link=handschlag://join/${inviteCode}`)
  await guest.page.getByText(contract.join.invitedHeading).waitFor()
  await capture(guest.page, 'join-link')

  await getField(guest.page, contract.join.code).fill('abc def')
  await pressButton(guest.page, common.disclaimer.accept)
  await pressButton(guest.page, contract.code.scan)
  await guest.page.getByRole('alert').waitFor()
  await capture(guest.page, 'join-refused')

  await guest.page.evaluate(() => localStorage.removeItem('dev/denied/camera'))
  await pressButton(guest.page, contract.code.scan)
  await capture(guest.page, 'scanner')

  const stranger = await openPhone()
  await stranger.page.goto(`${APP_URL}/?link=handschlag://join/ABCDEF`)
  await stranger.page.getByRole('alertdialog').waitFor()
  await capture(stranger.page, 'link-sign-in')
})

import type { Page } from '@playwright/test'

import { openTab, pressButton } from '../support/actions'
import {
  createContract,
  createJoinedContract,
  fillContract,
  openContract,
  openField,
  openSection,
  signContract,
} from '../support/contracts'
import { defineTour, scrollToTop } from '../support/tour'

const SELLER_NAME = { 'seller.firstName': 'Erika', 'seller.lastName': 'Brandt' }

const scrollToSection = async (page: Page, title: string) => {
  const section = await openSection(page, title)
  await scrollToTop(section.locator('..'))
}

defineTour('contractEditor', async ({ openPhone, capture, texts }) => {
  const { contract, contractFields } = texts
  const { labels, sections } = contractFields
  const host = await openPhone({ tier: 'premium' })
  const guest = await openPhone({ tier: 'free' })
  const { page } = host
  const contractId = await createJoinedContract(host, guest, {
    initialFields: {
      ...SELLER_NAME,
      'vehicle.make': 'VW',
      'vehicle.model': 'Golf Variant',
      'vehicle.vin': 'WVWZZZ1KZAW12345O',
      'vehicle.nextInspectionMonth': '2020-03',
      'vehicle.odometerKm': '84.200',
      'payment.price': '12.500,-',
      'payment.deposit': '500',
      'payment.iban': 'DE89 3704 0044 0532 0130 00',
      'condition.hasKnownDefects': 'yes',
    },
  })
  await openContract(page)
  await openContract(guest.page)
  await (await openField(guest.page, sections.buyer, labels.buyer.firstName)).fill('Jonas')
  await (await openField(guest.page, sections.buyer, labels.buyer.lastName)).fill('Weber')
  await (await openField(guest.page, sections.buyer, labels.buyer.street)).fill('Lindenstr')
  await page
    .getByRole('button', { name: /Jonas Weber/ })
    .filter({ hasText: labels.buyer.street })
    .click()
  await capture(page, 'presence')

  for (const section of ['vehicle', 'payment', 'condition', 'agreements', 'handover'] as const) {
    await scrollToSection(page, sections[section])
    await capture(page, section)
  }
  await scrollToTop(page.getByText(labels.vehicle.nextInspectionMonth))
  await capture(page, 'warning')

  await page.context().setOffline(true)
  await (await openField(page, sections.payment, labels.payment.price)).fill('12.000')
  await page.getByText(texts.common.sync.paused).last().waitFor()
  await scrollToSection(page, sections.payment)
  await capture(page, 'offline')

  await guest.api.post(`/contracts/${contractId}/cancel`)
  await page.context().setOffline(false)
  await page.getByText(texts.common.sync.notSaved).waitFor()
  await capture(page, 'refused')
  await pressButton(page, texts.common.sync.refused_one.replace('{{count}}', '1'))
  await capture(page, 'pending-changes')

  await guest.page.getByText(contract.notices.cancelled).scrollIntoViewIfNeeded()
  await capture(guest.page, 'cancelled')
})

defineTour('contractStates', async ({ openPhone, capture, texts }) => {
  const { contract, contractFields, common } = texts
  const { labels, sections } = contractFields
  const host = await openPhone({ tier: 'premium' })
  const guest = await openPhone({ tier: 'free' })
  const { page } = host
  const contractId = await createJoinedContract(host, guest, {
    initialFields: { 'agreements.handoverTiming': 'later', 'payment.deposit': '500' },
  })
  await fillContract(host, contractId)
  await signContract(guest, contractId, 'buyer')
  await openContract(page)
  await page.getByText(contract.notices.signedBy.buyer).waitFor()
  await capture(page, 'half-signed')

  await (await openField(page, sections.payment, labels.payment.price)).fill('11.900')
  await page.getByText(contract.notices.signaturesCleared).waitFor()
  await capture(page, 'signature-cleared')

  await signContract(guest, contractId, 'buyer')
  await signContract(host, contractId, 'seller')
  await page.getByText(contract.notices.handoverOpen).waitFor()
  await scrollToSection(page, sections.payment)
  await capture(page, 'locked')

  await page.getByRole('button', { name: `${labels.payment.price}: 11.900` }).click()
  await capture(page, 'amend')
  await page.getByRole('alertdialog').getByRole('button').first().click()
  await page.getByText(contract.notices.amending).waitFor()
  await page.waitForFunction(() => document.activeElement?.tagName === 'INPUT')
  await page.getByText(contract.notices.amending).scrollIntoViewIfNeeded()
  await capture(page, 'amending')

  await host.api.delete(`/contracts/${contractId}/amendment`)
  await guest.api.delete('/account')
  await page.getByText(contract.notices.partyDeleted).scrollIntoViewIfNeeded()
  await capture(page, 'party-deleted')
  await pressButton(page, contract.footer.summary)
  await page.getByText(texts.signing.summary.printHandover).scrollIntoViewIfNeeded()
  await capture(page, 'party-deleted-summary')

  await createContract(host, { mode: 'solo', initialFields: { 'vehicle.make': 'Opel' } })
  await page.reload()
  await openTab(page, common.tabs.Tools)
  await pressButton(page, /Opel/)
  await pressButton(page, contract.actions.title)
  await capture(page, 'solo-actions')
})

defineTour('contractGuest', async ({ openPhone, capture, texts }) => {
  const { contract } = texts
  const host = await openPhone({ tier: 'premium' })
  const guest = await openPhone({ tier: 'free' })
  const contractId = await createJoinedContract(host, guest, {
    hostRole: 'buyer',
    suggestions: {
      'vehicle.make': 'Škoda',
      'vehicle.model': 'Octavia Combi',
      'vehicle.firstRegistrationMonth': '2019-04',
      'condition.hasKnownDefects': 'yes',
      'condition.knownDefectsDescription': 'Rost am Radlauf hinten links\nKlimaanlage kühlt nicht',
    },
  })
  await openContract(guest.page)
  await guest.page.getByText(contract.suggestions.show, { exact: true }).click()
  await capture(guest.page, 'suggestions')

  await guest.page.getByRole('dialog').getByRole('button', { name: texts.common.close }).click()
  await scrollToSection(guest.page, texts.contractFields.sections.vehicle)
  await capture(guest.page, 'field-suggestions')

  await fillContract(host, contractId)
  await openContract(host.page)
  await pressButton(host.page, contract.invite.guestTitle)
  await capture(host.page, 'joined')

  await pressButton(host.page, contract.actions.removeGuest.label)
  await host.page.getByRole('alertdialog').getByRole('button').first().click()
  await guest.page.getByText(texts.common.missing.contract.title).waitFor()
  await capture(guest.page, 'removed')
})

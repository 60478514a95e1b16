import type { Page } from '@playwright/test'

import en from '../mobile/lang/en'
import { getField, openTab, pressButton } from './support/actions'
import {
  createContract,
  fetchContract,
  openContract,
  openField,
  openLiveContract,
} from './support/contracts'
import { APP_URL } from './support/environment'
import { expect, test } from './support/fixtures'
import type { Phone, PhoneOptions } from './support/fixtures'

const HOUR_MS = 3_600_000

const openPrice = (page: Page) => openField(page, 'Price and payment', 'Price')

const getSyncBanner = (page: Page) => page.getByText('Sync paused').filter({ visible: true })

test("acceptance check 6: the guest's name reaches the host, who cannot edit it", async ({
  openPhone,
}) => {
  const host = await openPhone({ tier: 'premium' })
  const guest = await openPhone({ tier: 'free' })
  await openTab(host.page, 'Tools')
  await pressButton(host.page, /New contract/)
  await host.page.getByRole('radio', { name: 'I am selling' }).click()
  await pressButton(host.page, 'Start contract')
  await pressButton(host.page, en.common.disclaimer.accept)
  const code = await host.page.getByText(/^[A-Z2-9]{3} [A-Z2-9]{3}$/).innerText()
  await openTab(guest.page, 'Tools')
  await pressButton(guest.page, /Join contract/)
  await getField(guest.page, 'Invite code').fill(code.toLowerCase())
  await pressButton(guest.page, en.common.disclaimer.accept)
  await host.page.getByText(`${guest.email} has joined.`).waitFor()
  const nameOnHost = await openField(host.page, 'Buyer', 'Last name')

  await (await openField(guest.page, 'Buyer', 'Last name')).pressSequentially('Yıldız')

  await expect(nameOnHost).toHaveValue('Yıldız', { timeout: 2000 })
  await expect(nameOnHost).not.toBeEditable()
})

test('acceptance check 11: an offline edit pauses sync and arrives after reconnecting', async ({
  openPhone,
}) => {
  const { host, guest } = await openLiveContract(openPhone)
  const priceOnGuest = await openPrice(guest.page)
  await host.page.context().setOffline(true)

  await (await openPrice(host.page)).pressSequentially('12.500')
  await expect(getSyncBanner(host.page)).toContainText('1 change waiting')
  await expect(priceOnGuest).toHaveValue('')
  await host.page.context().setOffline(false)

  await expect(priceOnGuest).toHaveValue('12.500')
  await expect(getSyncBanner(host.page)).toBeHidden()
})

test('a reconnect shows what the other party typed meanwhile', async ({ openPhone }) => {
  const { host, guest } = await openLiveContract(openPhone)
  const priceOnGuest = await openPrice(guest.page)
  await guest.page.context().setOffline(true)
  await getSyncBanner(guest.page).waitFor()
  await (await openPrice(host.page)).fill('9000')
  await host.page.getByText('€9,000.00').waitFor()

  await guest.page.context().setOffline(false)

  await expect(priceOnGuest).toHaveValue('9000')
})

for (const [direction, offsetMs] of [
  ['ahead', HOUR_MS],
  ['behind', -HOUR_MS],
] as const) {
  const openSkewedPhones = async (openPhone: (options: PhoneOptions) => Promise<Phone>) => {
    const exact = await openPhone({ tier: 'premium' })
    const skewed = await openPhone({ email: exact.email })
    await createContract(exact, { mode: 'solo' })
    await skewed.page.clock.setSystemTime(Date.now() + offsetMs)
    await openContract(exact.page)
    await openContract(skewed.page)
    const prices = { exact: await openPrice(exact.page), skewed: await openPrice(skewed.page) }
    await skewed.page.context().setOffline(true)
    await getSyncBanner(skewed.page).waitFor()
    return { exact, skewed, prices }
  }

  test(`a later offline edit wins on a phone that is an hour ${direction}`, async ({
    openPhone,
  }) => {
    const { exact, skewed, prices } = await openSkewedPhones(openPhone)
    await prices.exact.fill('1000')
    await exact.page.getByText('€1,000.00').waitFor()
    // The measured clock offset is exact only to the latency of a response.
    await skewed.page.waitForTimeout(2000)

    await prices.skewed.fill('2000')
    await skewed.page.context().setOffline(false)

    await expect(prices.exact).toHaveValue('2000')
  })

  test(`an earlier offline edit loses on a phone that is an hour ${direction}`, async ({
    openPhone,
  }) => {
    const { exact, skewed, prices } = await openSkewedPhones(openPhone)
    await prices.skewed.fill('1000')

    await prices.exact.fill('2000')
    await exact.page.getByText('€2,000.00').waitFor()
    await skewed.page.context().setOffline(false)

    await expect(prices.skewed).toHaveValue('2000')
  })
}

test('a full queue is sent after a restart, without the editor', async ({ openPhone }) => {
  const { host, contractId } = await openLiveContract(openPhone)
  const { sections, labels } = en.contractFields
  const values = {
    seller: {
      firstName: 'Łucja',
      lastName: 'Żak',
      street: 'Am Markt 1',
      postalCode: '86150',
      city: 'Augsburg',
    },
    vehicle: { make: 'VW', model: 'Golf', vin: 'WVWZZZ1KZAW123456', odometerKm: '84.200' },
    payment: { price: '12.500,-' },
  }
  const expectedFields: Record<string, { value: string }> = {}
  await host.page.context().setOffline(true)
  for (const section of ['seller', 'vehicle', 'payment'] as const) {
    const labelByName: Record<string, string> = labels[section]
    for (const [name, value] of Object.entries(values[section])) {
      await (await openField(host.page, sections[section], labelByName[name] ?? name)).fill(value)
      expectedFields[`${section}.${name}`] = { value }
    }
  }
  await expect(getSyncBanner(host.page)).toContainText('10 changes waiting')

  await host.page.goto('about:blank')
  await host.page.context().setOffline(false)
  await host.page.goto(APP_URL)

  await expect
    .poll(async () => (await fetchContract(host, contractId)).fields)
    .toMatchObject(expectedFields)
})

test('typing in the middle of a value keeps the cursor', async ({ openPhone }) => {
  const { host, guest } = await openLiveContract(openPhone)
  const street = await openField(host.page, 'Seller', 'Street and number')
  await street.fill(' 12')
  await street.press('Home')

  await host.page.keyboard.type('Lindenstraße', { delay: 30 })

  await expect(await openField(guest.page, 'Seller', 'Street and number')).toHaveValue(
    'Lindenstraße 12',
  )
})

import type { Page } from '@playwright/test'

import de from '../mobile/lang/de'
import en from '../mobile/lang/en'
import { getField, openTab, pickDate, pressButton } from './support/actions'
import { listItems } from './support/api'
import { buildItems, createCheck, openCheck } from './support/checks'
import { createContract, fillContract, openSection } from './support/contracts'
import { expect, test } from './support/fixtures'
import type { Phone } from './support/fixtures'
import { getDateInDays, postAppointment, postVehicle } from './support/garage'
import { captureSharedFile, fetchDocument, readPdf, waitForPdf } from './support/pdf'
import { postServiceEntry } from './support/serviceBook'
import { signOnPad } from './support/signing'

const VIN = 'WVWZZZ1KZAW123456'

const selectAnswer = (page: Page, question: string, answer: string) =>
  page
    .getByRole('radiogroup', { name: question, exact: true })
    .getByRole('radio', { name: answer, exact: true })
    .click()

const typeInto = async (page: Page, label: string, text: string) => {
  await getField(page, label).click()
  await getField(page, label).fill(text)
}

const pressRow = (page: Page, title: string) => pressButton(page, new RegExp(`^${title}`))

/** Starts on the screen for a new contract, and ends with the guest in the editor. */
const startAndJoin = async (
  host: Page,
  hostTexts: typeof en,
  guest: Page,
  guestTexts: typeof en,
) => {
  await pressButton(host, hostTexts.contract.new.start)
  await pressButton(host, hostTexts.common.disclaimer.accept)
  const code = await host.getByText(/^[A-Z2-9]{3} [A-Z2-9]{3}$/).innerText()
  await openTab(guest, guestTexts.common.tabs.Tools)
  await pressRow(guest, guestTexts.contract.join.title)
  await getField(guest, guestTexts.contract.join.code).fill(code)
  await pressButton(guest, guestTexts.common.disclaimer.accept)
  await host.getByText(hostTexts.contract.presence.online).waitFor()
}

const fillSellerFields = async (page: Page) => {
  const { sections, labels, choices } = de.contractFields
  await openSection(page, sections.seller)
  await selectAnswer(page, labels.seller.isPrivateSale, choices.yes)
  await selectAnswer(page, labels.seller.isRegisteredKeeper, choices.yes)
  await openSection(page, sections.vehicle)
  await selectAnswer(page, labels.vehicle.isRegistered, choices.yes)
  await typeInto(page, labels.vehicle.registrationCertificateNumber, 'FK482913')
  await selectAnswer(page, labels.vehicle.mileageAccuracy, choices.asShown)
  await openSection(page, sections.payment)
  await typeInto(page, labels.payment.price, '12.000,-')
  await typeInto(page, `${labels.payment.deposit} (optional)`, '500')
  await selectAnswer(page, labels.payment.method, choices.cash)
  await openSection(page, sections.condition)
  for (const key of ['isSoleOwner', 'hasOriginalEngine']) {
    await selectAnswer(page, labels.condition[key], choices.yes)
  }
  for (const key of [
    'hadAccidentDuringOwnership',
    'hasKnownDefects',
    'hadAccidentBeforeOwnership',
    'hadOtherDamage',
    'hadCommercialUse',
    'isImport',
  ]) {
    await selectAnswer(page, labels.condition[key], choices.no)
  }
  await typeInto(page, labels.condition.keeperCount, '2')
  await openSection(page, sections.agreements)
  await selectAnswer(page, labels.agreements.handoverTiming, choices.later)
  await pickDate(page, labels.agreements.plannedHandoverDate, getDateInDays(4))
}

const fillBuyerFields = async (page: Page) => {
  await openSection(page, 'Buyer')
  await typeInto(page, 'First name', 'Şeyma')
  await typeInto(page, 'Last name', 'Yıldız')
  await typeInto(page, 'Street and number', 'Am Mühlbach 3')
  await typeInto(page, 'Postal code', '81371')
  await typeInto(page, 'City', 'München')
  await typeInto(page, 'Date of birth', '27/09/1994')
}

const fillHandoverFields = async (seller: Page, buyer: Page) => {
  const { labels } = de.contractFields
  await pressButton(seller, de.signing.summary.startHandover)
  await pressRow(seller, de.contract.offers.currentTime)
  await typeInto(seller, labels.handover.odometerKm, '84.350')
  await typeInto(seller, labels.handover.receivedAmount, '11.500')
  await pressButton(buyer, en.signing.summary.startHandover)
  await typeInto(buyer, 'Keys received', '2')
  await buyer.getByRole('checkbox', { name: 'Certificate part I', exact: true }).click()
  await buyer.getByRole('checkbox', { name: 'Certificate part II', exact: true }).click()
}

const reviewAndSign = async (page: Page, role: 'seller' | 'buyer', texts: typeof en) => {
  await pressButton(page, texts.contract.footer.review)
  await signOnPad(page, role, texts)
}

/** Returns a premium seller with a garage vehicle, a service entry and an earlier contract. */
const openReturningSeller = async (openPhone) => {
  const seller: Phone = await openPhone({ tier: 'premium', locale: 'de' })
  await fillContract(seller, (await createContract(seller, { mode: 'solo' })).id)
  const vehicleId = await postVehicle(seller, { vin: VIN, firstRegistration: '2019-03-14' })
  await postAppointment(seller, vehicleId, { dueDate: getDateInDays(200) })
  await postServiceEntry(seller, vehicleId, { costCents: 32_900 })
  await seller.page.reload()
  return seller
}

test("a sale with a deposit leads from the seller's garage to the buyer's", async ({
  openPhone,
}) => {
  test.slow()
  const seller = await openReturningSeller(openPhone)
  const buyer = await openPhone({ tier: 'free' })

  await test.step('Saturday: both sign, with a deposit', async () => {
    await pressButton(seller.page, /VW Golf/)
    await pressButton(seller.page, de.signing.sellVehicle)
    await startAndJoin(seller.page, de, buyer.page, en)
    await fillBuyerFields(buyer.page)
    await fillSellerFields(seller.page)
    await reviewAndSign(seller.page, 'seller', de)
    await reviewAndSign(buyer.page, 'buyer', en)

    await expect(buyer.page.getByText('€11,500.00')).toBeVisible()
  })

  await test.step('Wednesday: an amount below the price warns both', async () => {
    await fillHandoverFields(seller.page, buyer.page)
    await getField(seller.page, de.contractFields.labels.handover.receivedAmount).blur()

    await expect(seller.page.getByText(/500,00\s€ unter dem Kaufpreis/)).toBeVisible()
    await expect(buyer.page.getByText('€500.00 below the price')).toBeVisible()
  })

  await test.step('both sign the handover, and its protocol is saved', async () => {
    await typeInto(seller.page, de.contractFields.labels.handover.receivedAmount, '12.000')
    await reviewAndSign(seller.page, 'seller', de)
    await reviewAndSign(buyer.page, 'buyer', en)
    await pressButton(buyer.page, en.signing.summary.savePdf.handover)
    await waitForPdf(buyer.page)
    await pressButton(buyer.page, 'Back')

    const { text } = await readPdf((await fetchDocument(buyer.api, 'contract')).bytes)
    expect(text).toMatch(/Übergabeprotokoll.*Şeyma Yıldız.*84\.350/)
  })

  await test.step('the seller shares both notices, without the price', async () => {
    for (const step of ['notifyRegistrationOffice', 'notifyInsurer']) {
      await pressRow(seller.page, de.signing.nextSteps[step].title)
      const { bytes } = await captureSharedFile(seller.page, () =>
        pressButton(seller.page, de.common.share),
      )
      await pressButton(seller.page, de.common.back)

      const { text } = await readPdf(bytes)
      expect(text).toMatch(new RegExp(`Veräußerungsanzeige.*Şeyma Yıldız.*${VIN}`))
      expect(text).not.toContain('12.000')
    }
  })

  await test.step('the seller sends the history and turns off the reminders', async () => {
    await pressRow(seller.page, de.signing.nextSteps.disableReminders.title)
    await pressRow(seller.page, de.signing.nextSteps.transferServiceHistory.title)
    await seller.page.getByRole('radio').last().click()
    await pressButton(seller.page, de.transfers.send.sendToBuyer)
    await seller.page.getByText(de.transfers.send.waitingTitle).waitFor()
    await pressButton(seller.page, de.common.back)

    await expect(seller.page.getByText('4 von 4 erledigt')).toBeVisible()
    await expect
      .poll(() => listItems(seller.api, '/appointments'))
      .toMatchObject([{ isReminderEnabled: false }])
  })

  await test.step('the buyer has one vehicle with mileage, history and reminders', async () => {
    await pressRow(buyer.page, 'Add the car to your garage')
    await buyer.page.getByText('Inspektion mit Ölwechsel').waitFor()
    await pressButton(buyer.page, 'Back')
    await pressRow(buyer.page, 'Remind me to re-register')
    await buyer.page.getByText('2 of 3 done').waitFor()
    await pressRow(buyer.page, 'Remind me of the next inspection')

    await expect(buyer.page.getByText('3 of 3 done')).toBeVisible()
    expect(await listItems(buyer.api, '/vehicles')).toMatchObject([{ vin: VIN, mileageKm: 84_350 }])
    expect(await listItems(buyer.api, '/service-entries')).toMatchObject([{ costCents: null }])
    await expect
      .poll(() => listItems(buyer.api, '/appointments'))
      .toMatchObject([{ type: 'other' }, { type: 'inspection' }])
  })
})

test("a buyer's check becomes the seller's statement only once accepted", async ({ openPhone }) => {
  test.slow()
  const buyer = await openPhone({ tier: 'premium' })
  const seller = await openPhone({ tier: 'free', locale: 'de' })
  const note = 'Hinten links, Lack wirft Blasen'
  const items = buildItems()
  Object.assign(items[20], { status: 'defect', note })
  await createCheck(buyer.api, { status: 'finished', vin: VIN, askingPriceCents: 990_000, items })
  await openCheck(buyer.page, 'VW Golf')
  await pressButton(buyer.page, 'Buy this car')
  await startAndJoin(buyer.page, en, seller.page, de)
  const [{ id: contractId }] = await listItems(buyer.api, '/contracts')
  const fetchContentText = async () =>
    (await buyer.api.get(`/contracts/${contractId}/content`)).text()
  expect(await fetchContentText()).not.toContain(note)

  await pressButton(seller.page, /Vorschläge/)
  await pressButton(seller.page, de.contract.suggestions.acceptAll)
  await expect.poll(fetchContentText).toContain(note)
  await fillContract(buyer, contractId)
  await reviewAndSign(seller.page, 'seller', de)
  await reviewAndSign(buyer.page, 'buyer', en)
  await pressButton(seller.page, de.signing.summary.savePdf.purchase)

  const { text } = await readPdf((await fetchDocument(seller.api, 'contract')).bytes)
  expect(text).toMatch(new RegExp(`${VIN}.*9\\.900.*${note}`))
})

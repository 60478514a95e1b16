import type { Page } from '@playwright/test'

import { pressButton, setApiReachable } from '../support/actions'
import {
  createContract,
  createJoinedContract,
  fillContract,
  LONG_FIELDS,
  openContract,
  openField,
  signContract,
} from '../support/contracts'
import { API_URL } from '../support/environment'
import { postVehicle } from '../support/garage'
import { captureSharedFile, fetchDocument, savePdfPages, waitForPdf } from '../support/pdf'
import { postServiceEntry } from '../support/serviceBook'
import { createCompletedContract, drawSignature, signAsBoth, signOnPad } from '../support/signing'
import { defineTour, scrollToTop } from '../support/tour'

const VIN = 'WVWZZZ1KZAW123456'

const scrollToText = (page: Page, text: string) =>
  scrollToTop(page.getByText(text).filter({ visible: true }).last())

defineTour('signing', async ({ openPhone, capture, texts, outputDirectory }) => {
  const { review, pad, summary, nextSteps, record } = texts.signing
  const seller = await openPhone({ tier: 'premium' })
  const buyer = await openPhone({ tier: 'free' })
  const contractId = await createJoinedContract(seller, buyer, {
    initialFields: {
      'condition.hasKnownDefects': 'yes',
      'vehicle.accessories': 'Winterräder auf Stahlfelgen, Dachträger',
      'agreements.additionalTerms': 'Der Verkäufer sendet das zweite Bordbuch per Post nach.',
    },
  })
  await fillContract(seller, contractId)

  await openContract(buyer.page)
  await pressButton(buyer.page, texts.contract.footer.review)
  await buyer.page.getByText(review.introduction).waitFor()
  await capture(buyer.page, 'review')

  await openContract(seller.page)
  const { sections, labels } = texts.contractFields
  await (await openField(seller.page, sections.payment, labels.payment.price)).fill('12.900,-')
  await buyer.page.getByText(`${review.changed} · `).first().scrollIntoViewIfNeeded()
  await capture(buyer.page, 'review-changed')

  await pressButton(buyer.page, review.changeCount_other.replace('{{count}}', '2'))
  await capture(buyer.page, 'review-changes')
  await buyer.page.getByRole('dialog').getByRole('button', { name: texts.common.close }).click()

  await pressButton(buyer.page, review.signAs.buyer)
  await capture(buyer.page, 'pad-empty')
  await drawSignature(buyer.page, texts)
  await capture(buyer.page, 'pad')
  await buyer.page.context().setOffline(true)
  await buyer.page.getByText(pad.blockers.offline).waitFor()
  await capture(buyer.page, 'pad-offline')
  await buyer.page.context().setOffline(false)
  await pressButton(buyer.page, pad.confirm)
  await buyer.page.getByText(review.waiting).waitFor()
  await buyer.page.getByText(review.unsigned).scrollIntoViewIfNeeded()
  await capture(buyer.page, 'review-waiting')

  await pressButton(seller.page, texts.contract.footer.review)
  await seller.page.getByText(review.signedBy.buyer).waitFor()
  await capture(seller.page, 'review-second-signer')
  await signOnPad(seller.page, 'seller', texts)
  await buyer.page.getByText(summary.completed).waitFor()
  await capture(buyer.page, 'summary-buyer')
  await scrollToText(buyer.page, nextSteps.title)
  await capture(buyer.page, 'summary-buyer-steps')

  await pressButton(buyer.page, summary.savePdf.purchase)
  const { bytes } = await fetchDocument(buyer.api, 'contract')
  await savePdfPages(buyer.page, bytes, `${outputDirectory}/pdf-contract`)

  for (const step of ['notifyRegistrationOffice', 'notifyInsurer'] as const) {
    await pressButton(seller.page, new RegExp(`^${nextSteps[step].title}`))
    await waitForPdf(seller.page)
    await capture(seller.page, step)
    const notice = await captureSharedFile(seller.page, () =>
      pressButton(seller.page, texts.common.share),
    )
    await savePdfPages(seller.page, notice.bytes, `${outputDirectory}/pdf-${step}`)
    await pressButton(seller.page, texts.common.back)
  }

  await pressButton(seller.page, new RegExp(`^${record.title}`))
  await seller.page.getByText(record.versions).waitFor()
  await capture(seller.page, 'record')
})

defineTour('signingStates', async ({ openPhone, capture, texts, outputDirectory }) => {
  const { common, contract, contractFields } = texts
  const seller = await openPhone({ tier: 'premium' })
  const buyer = await openPhone({ tier: 'free' })
  const { page } = buyer
  const contractId = await createJoinedContract(seller, buyer, { initialFields: LONG_FIELDS })
  await fillContract(seller, contractId)
  const { sections, labels } = contractFields
  await openContract(seller.page)
  const vinField = await openField(seller.page, sections.vehicle, labels.vehicle.vin)
  await vinField.fill('')
  await openContract(page)
  await openField(page, sections.seller, labels.seller.street)
  await capture(page, 'long-fields')

  await page.route(`${API_URL}/contracts/*/content?*`, (route) => route.fulfill({ status: 500 }))
  await pressButton(page, contract.footer.review)
  await page.getByRole('button', { name: common.retry }).waitFor()
  await capture(page, 'review-error')

  await page.unrouteAll()
  await pressButton(page, common.retry)
  await page.getByText(texts.signing.review.introduction).waitFor()
  await capture(page, 'review-fields-missing')

  await pressButton(page, texts.signing.review.signAs.buyer)
  await page.getByText(texts.signing.pad.blockers.fieldsMissing).waitFor()
  await capture(page, 'pad-fields-missing')

  await vinField.fill(VIN)
  await page.getByText(texts.signing.pad.contentChanged).waitFor()
  await scrollToText(page, '§ 5')
  await capture(page, 'review-clauses')

  await signContract(seller, contractId, 'seller')
  await signContract(buyer, contractId, 'buyer')
  await page.getByText(texts.signing.summary.completed).waitFor()
  await page.reload()
  await openContract(page)
  await page.getByText(texts.signing.summary.completed).waitFor()
  await capture(page, 'summary-long')
  await pressButton(page, texts.signing.summary.savePdf.purchase)
  const { bytes } = await fetchDocument(buyer.api, 'contract')
  await savePdfPages(page, bytes, `${outputDirectory}/pdf-contract-long`)

  const host = await openPhone({ tier: 'premium' })
  await createContract(host, { mode: 'solo' })
  await openContract(host.page)
  await host.page.getByText(contract.presence.soloTitle).waitFor()
  await setApiReachable(host.page, false)
  await pressButton(host.page, contract.footer.preview)
  await host.page.getByRole('button', { name: common.retry }).waitFor()
  await capture(host.page, 'preview-offline')

  await setApiReachable(host.page, true)
  await pressButton(host.page, common.back)
  await pressButton(host.page, contract.footer.preview)
  const draft = await captureSharedFile(host.page, () => pressButton(host.page, common.share))
  await savePdfPages(host.page, draft.bytes, `${outputDirectory}/pdf-contract-blank`)
})

defineTour('handover', async ({ openPhone, capture, texts, outputDirectory }) => {
  const { summary, nextSteps } = texts.signing
  const seller = await openPhone({ tier: 'premium' })
  const buyer = await openPhone({ tier: 'free' })
  const vehicleId = await postVehicle(seller, { vin: VIN })
  await postServiceEntry(seller, vehicleId)
  const contractId = await createCompletedContract(seller, buyer, {
    'vehicle.vin': VIN,
    'agreements.handoverTiming': 'later',
    'payment.deposit': '500',
  })
  const { page } = seller

  await openContract(page)
  await page.getByText(summary.handoverTitle).waitFor()
  await capture(page, 'pending')

  await buyer.api.post(`/contracts/${contractId}/amendment`)
  await page.getByText(summary.amending).waitFor()
  await capture(page, 'amending')
  await buyer.api.delete(`/contracts/${contractId}/amendment`)

  await pressButton(page, summary.printHandover)
  await waitForPdf(page)
  await capture(page, 'preview')
  const draft = await captureSharedFile(page, () => pressButton(page, texts.common.share))
  await savePdfPages(page, draft.bytes, `${outputDirectory}/pdf-handover-draft`)
  await pressButton(page, texts.common.back)

  await pressButton(page, summary.startHandover)
  await page.getByText(texts.contract.offers.currentTime).waitFor()
  await capture(page, 'fields')
  await pressButton(page, texts.common.back)

  await signAsBoth(seller, buyer, contractId, 'handover')
  await pressButton(page, new RegExp(`^${nextSteps.disableReminders.title}`))
  await page.getByText(nextSteps.remindersDisabled).waitFor()
  await scrollToText(page, nextSteps.title)
  await capture(page, 'seller-steps')

  const transfer = { vehicleId, contractId, includeCostsAndReceipts: false }
  await seller.api.post('/transfers', { data: transfer })
  await openContract(buyer.page)
  await buyer.page.getByText(nextSteps.historyWaiting).scrollIntoViewIfNeeded()
  await capture(buyer.page, 'history-waiting')

  await pressButton(buyer.page, summary.savePdf.handover)
  const { bytes } = await fetchDocument(buyer.api, 'contract')
  await savePdfPages(buyer.page, bytes, `${outputDirectory}/pdf-handover`)
})

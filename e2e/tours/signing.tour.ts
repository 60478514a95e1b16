import { pressButton } from '../support/actions'
import { createJoinedContract, fillContract, openContract, openField } from '../support/contracts'
import { captureSharedFile, fetchDocument, savePdfPages, waitForPdf } from '../support/pdf'
import { createCompletedContract, drawSignature, signOnPad } from '../support/signing'
import { defineTour } from '../support/tour'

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

  await pressButton(buyer.page, review.signAs.buyer)
  await capture(buyer.page, 'pad-empty')
  await drawSignature(buyer.page, texts)
  await capture(buyer.page, 'pad')
  await pressButton(buyer.page, pad.confirm)
  await buyer.page.getByText(review.waiting).waitFor()
  await buyer.page.getByText(review.unsigned).scrollIntoViewIfNeeded()
  await capture(buyer.page, 'review-waiting')

  await pressButton(seller.page, texts.contract.footer.review)
  await signOnPad(seller.page, 'seller', texts)
  await buyer.page.getByText(summary.completed).waitFor()
  await capture(buyer.page, 'summary-buyer')
  await capture(seller.page, 'summary-seller')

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

defineTour('handover', async ({ openPhone, capture, texts, outputDirectory }) => {
  const seller = await openPhone({ tier: 'premium' })
  const buyer = await openPhone({ tier: 'free' })
  await createCompletedContract(seller, buyer, {
    'agreements.handoverTiming': 'later',
    'payment.deposit': '500',
  })
  const { page } = seller

  await openContract(page)
  await page.getByText(texts.signing.summary.handoverTitle).waitFor()
  await capture(page, 'pending')

  await pressButton(page, texts.signing.summary.printHandover)
  await waitForPdf(page)
  await capture(page, 'preview')
  const { bytes } = await captureSharedFile(page, () => pressButton(page, texts.common.share))
  await savePdfPages(page, bytes, `${outputDirectory}/pdf-handover-draft`)
})

import { getField, pressButton, selectChoice, setApiReachable } from '../support/actions'
import { postVehicle } from '../support/garage'
import { fetchDocument, savePdfPages, waitForPdf } from '../support/pdf'
import { createPdfFile, createPhoto } from '../support/sampleFiles'
import { captureTransferCode, openServiceBook, postServiceEntry } from '../support/serviceBook'
import { defineTour } from '../support/tour'

const GOLF = {
  nickname: 'Familiengolf',
  vin: 'WVWZZZ1KZAW123456',
  hsn: '0603',
  tsn: 'BJM',
  firstRegistration: '2019-03-14',
}

const postHistory = async (phone, vehicleId) => {
  const { page } = phone
  const entries = [
    { date: '2021-03-15', mileageKm: 21_340, description: 'Erste Inspektion', costCents: null },
    {
      date: '2023-04-03',
      mileageKm: 45_980,
      description: `Zahnriemen, Wasserpumpe, Spannrolle und Keilrippenriemen nach Herstellervorgabe erneuert\n${'Kühlmittel abgelassen und neu befüllt. '.repeat(8)}`,
      workshop: 'Kraftfahrzeugmeisterbetrieb Müller & Söhne <GmbH> in Garmisch-Partenkirchen',
      costCents: 123_450,
      receipts: [await createPdfFile(['Geheim'], { password: 'secret' })],
    },
    { date: '2026-03-18', mileageKm: 74_105, workshop: 'Autohaus am Park' },
    {
      date: '2026-11-03',
      mileageKm: 82_640,
      description: 'Bremsen vorn erneuert\nScheiben und Beläge, Bremsflüssigkeit gewechselt',
      costCents: 41_280,
      receipts: [
        await createPhoto(page, { width: 1200, height: 1700 }),
        await createPdfFile(['Rechnung 4711']),
      ],
      photos: [await createPhoto(page, { seed: 2 }), await createPhoto(page, { seed: 3 })],
    },
  ]
  for (const entry of entries) {
    await postServiceEntry(phone, vehicleId, entry)
  }
}

defineTour('serviceBook', async ({ openPhone, capture, texts, outputDirectory }) => {
  const { serviceBook, common } = texts
  const phone = await openPhone({ tier: 'premium' })
  const { page, api } = phone
  await postHistory(phone, await postVehicle(phone, GOLF))
  await openServiceBook(page, serviceBook.openBook)
  await capture(page, 'book')

  await pressButton(page, /Bremsen vorn/)
  await capture(page, 'entry')
  await pressButton(page, common.edit)
  await page.getByRole('button', { name: texts.files.add.photo }).scrollIntoViewIfNeeded()
  await capture(page, 'edit')
  await pressButton(page, common.back)
  await pressButton(page, common.back)

  await pressButton(page, serviceBook.export.title)
  await capture(page, 'export')
  await pressButton(page, serviceBook.export.create)
  await page.screenshot({ path: `${outputDirectory}/serviceBook-export-progress.png` })
  await page.getByText(serviceBook.export.unreadableTitle).waitFor()
  await capture(page, 'export-incomplete')
  await pressButton(page, serviceBook.export.openPdf)
  await waitForPdf(page)
  const { bytes } = await fetchDocument(api, 'serviceHistory')
  await savePdfPages(page, bytes, `${outputDirectory}/serviceBook-pdf`)
  await pressButton(page, common.back)

  await setApiReachable(page, false)
  await pressButton(page, serviceBook.addEntry)
  await capture(page, 'form')
  await pressButton(page, common.save)
  await capture(page, 'form-errors')
  await getField(page, serviceBook.entry.mileage).fill('70000')
  await getField(page, serviceBook.entry.description).fill('Winterreifen montiert')
  await pressButton(page, common.save)
  await capture(page, 'mileage-warning')
  await pressButton(page, serviceBook.mileageWarning.confirm)
  await capture(page, 'offline')
  await pressButton(page, texts.transfers.shortAction)
  await capture(page, 'transfer-blocked')
})

defineTour('serviceBookEmpty', async ({ openPhone, capture, texts }) => {
  const { serviceBook, common } = texts
  const phone = await openPhone({ tier: 'premium' })
  const { page } = phone
  await postServiceEntry(phone, await postVehicle(phone))
  await openServiceBook(page, serviceBook.openBook)
  await pressButton(page, /Inspektion/)
  await pressButton(page, serviceBook.entry.delete)
  await capture(page, 'delete')
  await pressButton(page, common.delete)
  await capture(page, 'book')
  await pressButton(page, common.back)
  await page.getByText(serviceBook.addFirstEntry).scrollIntoViewIfNeeded()
  await capture(page, 'vehicle')
})

defineTour('transfer', async ({ openPhone, capture, texts }) => {
  const { serviceBook, transfers, common } = texts
  const seller = await openPhone({ tier: 'premium' })
  await postHistory(seller, await postVehicle(seller, GOLF))
  await openServiceBook(seller.page, serviceBook.openBook)
  await pressButton(seller.page, transfers.shortAction)
  await capture(seller.page, 'send')
  await pressButton(seller.page, transfers.send.createCode)
  await capture(seller.page, 'choice-required')
  await selectChoice(seller.page, serviceBook.contents.include)
  const transferCode = await captureTransferCode(seller.page, () =>
    pressButton(seller.page, transfers.send.createCode),
  )
  await capture(seller.page, 'code')
  await pressButton(seller.page, common.done)
  await pressButton(seller.page, transfers.shortAction)
  await capture(seller.page, 'open-transfers')

  const buyer = await openPhone({ tier: 'free' })
  const { page } = buyer
  await postVehicle(buyer, { vin: GOLF.vin, nickname: 'Mein Neuer' })
  await pressButton(page, new RegExp(transfers.receive.title))
  await getField(page, transfers.code).fill('AAAAAAAA')
  await page.getByRole('alert').waitFor()
  await capture(page, 'unknown-code')
  await getField(page, transfers.code).fill(transferCode)
  await page.getByText(transfers.receive.contents).waitFor()
  await capture(page, 'merge')
  await pressButton(page, transfers.receive.accept)
  await page.getByText(serviceBook.readOnly).waitFor()
  await capture(page, 'received-book')
  await pressButton(page, common.back)
  await pressButton(page, /VW Golf/)
  await page.getByText(transfers.action).scrollIntoViewIfNeeded()
  await capture(page, 'received-vehicle')
  await pressButton(page, common.back)

  await pressButton(page, new RegExp(transfers.receive.title))
  const buyerCode = await captureTransferCode(page, () =>
    pressButton(page, new RegExp(transfers.receive.showOwnCode)),
  )
  await capture(page, 'request')
  await pressButton(page, common.back)
  await selectChoice(seller.page, serviceBook.contents.exclude)
  await selectChoice(seller.page, transfers.send.buyerCode)
  await getField(seller.page, transfers.send.buyerCode).fill(buyerCode)
  await capture(seller.page, 'buyer-code')
  await pressButton(seller.page, transfers.send.sendToBuyer)
  await seller.page.getByText(transfers.send.waitingTitle).waitFor()
  await capture(seller.page, 'waiting')
  await page.reload()
  await page.getByText(transfers.receive.waitingTitle).waitFor()
  await capture(page, 'garage')
  await pressButton(page, new RegExp(transfers.receive.waitingTitle))
  await pressButton(page, transfers.receive.accept)
  await seller.page.getByText(transfers.send.receivedTitle).waitFor()
  await capture(seller.page, 'received')
})

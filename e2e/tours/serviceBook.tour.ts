import { getField, pressButton, setApiReachable } from '../support/actions'
import { postVehicle } from '../support/garage'
import { fetchDocument, savePdfPages, waitForPdf } from '../support/pdf'
import { GOLF, postHistory } from '../support/sampleGarage'
import { openServiceBook, postServiceEntry } from '../support/serviceBook'
import { defineTour } from '../support/tour'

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

  await pressButton(page, /Zahnriemen/)
  await capture(page, 'entry-long')
  await pressButton(page, common.back)
  await page.getByRole('button', { name: /Erste Inspektion/ }).scrollIntoViewIfNeeded()
  await capture(page, 'book-end')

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
  await page.getByRole('button', { name: /Winterreifen/ }).scrollIntoViewIfNeeded()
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

  await pressButton(page, new RegExp(serviceBook.addFirstEntry))
  await getField(page, serviceBook.entry.mileage).fill('85000')
  await getField(page, serviceBook.entry.description).fill('Batterie getauscht')
  await phone.api.put('/dev/premium', { data: { isPremium: false } })
  await pressButton(page, common.save)
  await page.getByText(common.sync.notSaved).waitFor()
  await openServiceBook(page, serviceBook.openBook)
  await page.getByText(serviceBook.readOnly).waitFor()
  await capture(page, 'lapsed-refused')
})

import { openTab, pressButton, setApiReachable } from '../support/actions'
import { createContract, fillContract, signContract } from '../support/contracts'
import { API_URL } from '../support/environment'
import { postVehicle } from '../support/garage'
import { waitForPdf } from '../support/pdf'
import { createPdfFile, createPhoto, pickFiles, uploadDocument } from '../support/sampleFiles'
import { defineTour } from '../support/tour'

const LONG_TITLE = 'Serviceheft Mercedes-Benz C 220 d T-Modell Avantgarde Sonderausstattung'

const uploadSampleDocuments = async (phone) => {
  const file = await createPdfFile(['Erste Seite', 'Zweite Seite'])
  const { id } = await createContract(phone, { mode: 'solo' })
  await fillContract(phone, id)
  await signContract(phone, id, 'seller')
  const [version] = (await signContract(phone, id, 'buyer')).signedVersions
  await uploadDocument(phone.api, file, LONG_TITLE, 'serviceHistory')
  await uploadDocument(phone.api, file, 'Prüfbericht Škoda Octavia')
  await uploadDocument(phone.api, file, 'Kaufvertrag VW Golf', 'contract', version.id)
}

defineTour('documents', async ({ openPhone, capture, texts: { common, documents } }) => {
  const free = await openPhone({ tier: 'free' })
  await openTab(free.page, common.tabs.Documents)
  await free.page.getByText(documents.premium.title).waitFor()
  await capture(free.page, 'free')

  const phone = await openPhone({ tier: 'premium' })
  const { page } = phone
  await openTab(page, common.tabs.Documents)
  await page.getByText(documents.empty.title).waitFor()
  await capture(page, 'empty')

  await uploadSampleDocuments(phone)
  await page.reload()
  await openTab(page, common.tabs.Documents)
  await page.getByText(LONG_TITLE).waitFor()
  await capture(page, 'list')

  await page.getByLabel(documents.search, { exact: true }).fill('Porsche')
  await capture(page, 'no-match')
  await pressButton(page, documents.noMatch.action)

  await pressButton(page, documents.actions.replace('{{title}}', 'Kaufvertrag VW Golf'))
  await capture(page, 'actions')
  await pressButton(page, common.delete)
  await capture(page, 'delete')
  await pressButton(page, common.cancel)

  await setApiReachable(page, false)
  await page.getByText(LONG_TITLE).click()
  await page.getByText(common.errors.network).waitFor()
  await capture(page, 'viewer-offline')
  await setApiReachable(page, true)
  await pressButton(page, common.retry)
  await waitForPdf(page)
  await capture(page, 'viewer')
})

defineTour('attachments', async ({ openPhone, capture, texts: { common, files, serviceBook } }) => {
  const phone = await openPhone({ tier: 'premium', deniedPermissions: ['camera'] })
  const { page } = phone
  const addPhotoButton = page.getByRole('button', { name: files.add.photo })
  await postVehicle(phone)
  await page.reload()
  await pressButton(page, /VW Golf/)
  await pressButton(page, new RegExp(serviceBook.addFirstEntry))

  await pressButton(page, files.add.receipt)
  await capture(page, 'sources')
  await pressButton(page, files.sources.camera)
  await page.getByText(files.denied.camera).scrollIntoViewIfNeeded()
  await capture(page, 'denied')

  await pickFiles(page, [await createPdfFile(['Rechnung'])], files.add.receipt, files.sources.file)
  await pressButton(page, 'Rechnung.pdf')
  await waitForPdf(page)
  await capture(page, 'receipt')
  await pressButton(page, common.close)

  await page.route(`${API_URL}/attachments`, (route) => route.abort())
  const photos = await Promise.all([1, 2, 3, 4].map((seed) => createPhoto(page, { seed })))
  await pickFiles(page, photos, files.add.photo, files.sources.gallery)
  await page.getByText(common.sync.paused).last().waitFor()
  await page.getByText(files.preparing).waitFor({ state: 'hidden' })
  await addPhotoButton.scrollIntoViewIfNeeded()
  await capture(page, 'waiting')

  await pressButton(page, new RegExp(`^${files.kinds.photo} 2 ·`))
  await capture(page, 'photo')
  await pressButton(page, common.close)

  await pressButton(page, files.remove.replace('{{name}}', `${files.kinds.photo} 1`))
  await capture(page, 'remove')
})

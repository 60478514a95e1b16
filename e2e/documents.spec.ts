import { openTab, pressButton, setApiReachable } from './support/actions'
import { listItems } from './support/api'
import { expect, test } from './support/fixtures'
import { captureSharedFile, readPdf, waitForPdf } from './support/pdf'
import { createPdfFile, uploadDocument } from './support/sampleFiles'

const TITLE = 'Prüfbericht Škoda 1.4/TSI'

const openDocument = async (page) => {
  await openTab(page, 'Documents')
  await page.getByText(TITLE).click()
  await waitForPdf(page)
}

const openPhoneWithDocument = async (openPhone) => {
  const phone = await openPhone({ tier: 'premium' })
  await uploadDocument(phone.api, await createPdfFile(['Erste Seite', 'Zweite Seite']), TITLE)
  return phone
}

test('a document is shared under its title and date', async ({ openPhone }) => {
  const { page } = await openPhoneWithDocument(openPhone)
  await openDocument(page)

  const { fileName, bytes } = await captureSharedFile(page, () => pressButton(page, 'Share'))

  expect(fileName).toMatch(/^Prüfbericht Škoda 1\.4 TSI \d\d\.\d\d\.\d{4}\.pdf$/)
  expect((await readPdf(bytes)).pageTexts).toEqual(['Erste Seite', 'Zweite Seite'])
})

test('a document once opened opens offline after a restart', async ({ openPhone }) => {
  const { page } = await openPhoneWithDocument(openPhone)
  await openDocument(page)

  await setApiReachable(page, false)
  await page.reload()
  await openDocument(page)

  await expect(page.getByText('Page 1 of 2')).toBeVisible()
})

test('a deleted document leaves the list and the server', async ({ openPhone }) => {
  const { page, api } = await openPhoneWithDocument(openPhone)
  await openDocument(page)

  await pressButton(page, 'Delete')
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click()

  await expect(page.getByText('No documents yet')).toBeVisible()
  await expect.poll(() => listItems(api, '/documents')).toEqual([])
})

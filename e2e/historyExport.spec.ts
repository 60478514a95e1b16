import { pressButton, selectChoice } from './support/actions'
import { expect, test } from './support/fixtures'
import { postVehicle } from './support/garage'
import { fetchDocument, readPdf, waitForPdf } from './support/pdf'
import { createPdfFile, createPhoto } from './support/sampleFiles'
import { openServiceBook, postServiceEntry } from './support/serviceBook'

test('the export holds every entry uncut, its photos and its receipts', async ({ openPhone }) => {
  const phone = await openPhone({ tier: 'premium' })
  const { page, api } = phone
  const vehicleId = await postVehicle(phone)
  const description = `${'Zahnriemen und Wasserpumpe erneuert.\n'.repeat(55)}ENDE`
  await postServiceEntry(phone, vehicleId, { date: '2025-03-01', mileageKm: 60_000, description })
  await postServiceEntry(phone, vehicleId, {
    workshop: 'Müller & Söhne <GmbH>',
    receipts: [await createPdfFile(['Rechnung 4711']), await createPhoto(page)],
    photos: [await createPhoto(page, { seed: 2 })],
  })
  await openServiceBook(page)

  await pressButton(page, 'Export history')
  await pressButton(page, 'Create PDF')
  await waitForPdf(page)

  const pdf = await readPdf((await fetchDocument(api, 'serviceHistory')).bytes)
  expect(pdf.text.match(/Zahnriemen und Wasserpumpe erneuert/g)).toHaveLength(55)
  for (const text of ['ENDE', 'Müller & Söhne <GmbH>', 'Kilometerverlauf', 'selbst erfasst']) {
    expect(pdf.text).toContain(text)
  }
  expect(pdf.imageCount).toBe(2)
  expect(pdf.pageTexts.at(-2)).toMatch(/Beleg 1.*Rechnung 4711.*keine Rechtsberatung/)
})

test('an encrypted receipt is named and does not fail the export', async ({ openPhone }) => {
  const phone = await openPhone({ tier: 'premium' })
  const { page, api } = phone
  const receipts = [await createPdfFile(['Geheim'], { password: 'secret' })]
  await postServiceEntry(phone, await postVehicle(phone), { receipts })
  await openServiceBook(page)

  await pressButton(page, 'Export history')
  await pressButton(page, 'Create PDF')

  await expect(page.getByText('Not everything is in the PDF')).toBeVisible()
  const pdf = await readPdf((await fetchDocument(api, 'serviceHistory')).bytes)
  expect(pdf.text).toContain('Beleg 1 fehlt: verschlüsselt')
})

test('an export without costs and receipts holds neither', async ({ openPhone }) => {
  const phone = await openPhone({ tier: 'premium' })
  const { page, api } = phone
  const receipts = [await createPdfFile(['Rechnung 4711'])]
  await postServiceEntry(phone, await postVehicle(phone), { receipts, costCents: 32_900 })
  await openServiceBook(page)

  await pressButton(page, 'Export history')
  await selectChoice(page, 'Leave out')
  await pressButton(page, 'Create PDF')

  const pdf = await readPdf((await fetchDocument(api, 'serviceHistory')).bytes)
  expect(pdf.text).not.toMatch(/329,00|4711/)
})

import { pressButton } from './support/actions'
import { createContract, openContract } from './support/contracts'
import { expect } from './support/fixtures'
import { captureSharedFile, readPdf } from './support/pdf'
import { createCompletedContract, saveContractPdf, test } from './support/signing'

test('acceptance check 7: an English app prints German labels and unchanged values', async ({
  seller,
  buyer,
}) => {
  await createCompletedContract(seller, buyer, {
    'vehicle.accessories': 'Winter tyres and a roof box',
    'payment.price': '12,500',
  })
  await openContract(seller.page)

  const { text } = await saveContractPdf(seller)

  for (const expectedText of [
    'Kaufvertrag',
    'Kaufpreis',
    'Haftung für Sachmängel',
    'Winter tyres and a roof box',
    '12,500',
    'zwölftausendfünfhundert',
  ]) {
    expect(text).toContain(expectedText)
  }
  expect(text).not.toMatch(/Seller|Buyer|Price|Entwurf/)
})

test('names in other scripts and markup characters are printed exactly', async ({
  seller,
  buyer,
}) => {
  const fields = {
    'seller.firstName': 'Şeyma',
    'seller.lastName': 'Yıldız',
    'payment.accountHolder': 'Łucja Żak',
    'vehicle.accessories': 'Олена Приклад',
    'agreements.additionalTerms': 'Müller & Söhne <GmbH>',
  }
  await createCompletedContract(seller, buyer, fields)
  await openContract(buyer.page)

  const { text } = await saveContractPdf(buyer)

  expect(Object.values(fields).filter((value) => !text.includes(value))).toEqual([])
})

test('2,000 characters of notes are printed whole', async ({ seller, buyer }) => {
  const lines = Array.from(
    { length: 60 },
    (_, index) => `Zeile ${index + 100} einer langen Vereinbarung.`,
  )
  await createCompletedContract(seller, buyer, {
    'agreements.additionalTerms': `${lines.join('\n')}\nENDE`,
  })
  await openContract(seller.page)

  const { text } = await saveContractPdf(seller)

  expect([...lines, 'ENDE'].filter((line) => !text.includes(line))).toEqual([])
})

test('every page has the disclaimer and its number', async ({ seller, buyer }) => {
  await createCompletedContract(seller, buyer)
  await openContract(seller.page)

  const { pageTexts, pageCount } = await saveContractPdf(seller)

  pageTexts.forEach((pageText, index) => {
    expect(pageText).toContain('keine Rechtsberatung')
    expect(pageText).toContain(`Seite ${index + 1} von ${pageCount}`)
  })
})

test('an unsigned preview is marked as a draft', async ({ seller }) => {
  await createContract(seller, { mode: 'solo' })
  await openContract(seller.page)
  await pressButton(seller.page, 'Preview')

  const { bytes } = await captureSharedFile(seller.page, () => pressButton(seller.page, 'Share'))

  expect((await readPdf(bytes)).text).toMatch(/Entwurf.*Ort, Datum, Unterschrift/)
})

test('the printed handover protocol has its lines for ink on the page of the signatures', async ({
  seller,
  buyer,
}) => {
  await createCompletedContract(seller, buyer, { 'agreements.handoverTiming': 'later' })
  await openContract(seller.page)
  await pressButton(seller.page, 'Print the protocol')

  const { bytes } = await captureSharedFile(seller.page, () => pressButton(seller.page, 'Share'))

  expect((await readPdf(bytes)).pageTexts.at(-1)).toMatch(
    /Zeitpunkt der Übergabe.*Ort, Datum, Unterschrift/,
  )
})

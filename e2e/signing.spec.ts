import { getField, pressButton } from './support/actions'
import {
  createContract,
  createJoinedContract,
  fetchContract,
  fillContract,
  openContract,
  openField,
  signContract,
} from './support/contracts'
import { expect, test as baseTest } from './support/fixtures'
import type { Phone } from './support/fixtures'
import { captureSharedFile, fetchDocument, readPdf, waitForPdf } from './support/pdf'
import { createCompletedContract, drawSignature, signOnPad } from './support/signing'

const test = baseTest.extend<{ seller: Phone; buyer: Phone }>({
  seller: async ({ openPhone }, use) => use(await openPhone({ tier: 'premium' })),
  buyer: async ({ openPhone }, use) => use(await openPhone({ tier: 'free' })),
})

const openReview = async ({ page }: Phone) => {
  await openContract(page)
  await pressButton(page, 'Review and sign')
}

const saveContractPdf = async ({ page, api }: Phone) => {
  await pressButton(page, 'Save contract as PDF')
  await waitForPdf(page)
  return readPdf((await fetchDocument(api, 'contract')).bytes)
}

const createFilledContract = async (seller: Phone, buyer: Phone) => {
  const contractId = await createJoinedContract(seller, buyer)
  await fillContract(seller, contractId)
  return contractId
}

test('both parties sign on their own phone and each saves the same contract', async ({
  seller,
  buyer,
}) => {
  const contractId = await createFilledContract(seller, buyer)
  await Promise.all([openReview(seller), openReview(buyer)])

  await signOnPad(seller.page, 'seller')
  await signOnPad(buyer.page, 'buyer')

  const pdfs = [await saveContractPdf(seller), await saveContractPdf(buyer)]
  const [{ contentHash }] = (await fetchContract(seller, contractId)).signedVersions
  expect(pdfs[0].text).toContain(contentHash)
  expect(pdfs[1].text).toBe(pdfs[0].text)
})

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

test('acceptance check 8: changing the price after both signatures clears them', async ({
  seller,
  buyer,
}) => {
  const contractId = await createCompletedContract(seller, buyer)
  await openContract(seller.page)
  await pressButton(seller.page, /^Details/)
  await pressButton(seller.page, 'More actions')
  await pressButton(seller.page, /^Amend contract/)
  await seller.page.getByRole('alertdialog').getByRole('button', { name: 'Amend contract' }).click()

  await (await openField(seller.page, 'Price and payment', 'Price')).fill('11.900')

  await expect
    .poll(() => fetchContract(buyer, contractId))
    .toMatchObject({ priceCents: 1_190_000, status: 'signing', signatures: [] })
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

test('a solo contract is signed twice on one phone, and the PDF says so', async ({ seller }) => {
  await fillContract(seller, (await createContract(seller, { mode: 'solo' })).id)
  await openReview(seller)

  await signOnPad(seller.page, 'seller')
  await signOnPad(seller.page, 'buyer')

  expect((await saveContractPdf(seller)).text).toContain('auf demselben Gerät')
})

test('a change while the pad is open returns to the review and marks it', async ({
  seller,
  buyer,
}) => {
  await createFilledContract(seller, buyer)
  await openReview(buyer)
  await pressButton(buyer.page, 'Sign as buyer')
  await drawSignature(buyer.page)
  await openContract(seller.page)

  await (await openField(seller.page, 'Price and payment', 'Price')).fill('13.500')

  await expect(buyer.page.getByText(/Changed · Before: 12\.500/)).toBeVisible()
})

test("an edit clears the other party's lone signature", async ({ seller, buyer }) => {
  const contractId = await createFilledContract(seller, buyer)
  await signContract(buyer, contractId, 'buyer')
  await openContract(buyer.page)
  await pressButton(buyer.page, 'View signatures')
  await openContract(seller.page)
  await openField(seller.page, 'Price and payment', 'Price')

  await getField(seller.page, 'Price').fill('13.500')

  await expect(buyer.page.getByRole('button', { name: 'Sign as buyer' })).toBeVisible()
})

test('signing offline is refused with a message', async ({ seller, buyer }) => {
  await createFilledContract(seller, buyer)
  await openReview(buyer)
  await pressButton(buyer.page, 'Sign as buyer')
  await drawSignature(buyer.page)

  await buyer.page.context().setOffline(true)

  await expect(buyer.page.getByText('Signing needs a connection.')).toBeVisible()
  await expect(buyer.page.getByRole('button', { name: 'Confirm' })).toBeDisabled()
})

import { pressButton } from './support/actions'
import {
  createContract,
  createJoinedContract,
  fetchContract,
  fillContract,
  openContract,
  openField,
  signContract,
} from './support/contracts'
import { expect } from './support/fixtures'
import type { Phone } from './support/fixtures'
import {
  createCompletedContract,
  drawSignature,
  saveContractPdf,
  signOnPad,
  test,
} from './support/signing'

const openReview = async ({ page }: Phone) => {
  await openContract(page)
  await pressButton(page, 'Review and sign')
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

  await (await openField(seller.page, 'Price and payment', 'Price')).fill('13.500')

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

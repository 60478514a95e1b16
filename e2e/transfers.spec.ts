import { getField, pressButton, selectChoice } from './support/actions'
import { listItems } from './support/api'
import { expect, test } from './support/fixtures'
import { postVehicle } from './support/garage'
import { captureTransferCode, openServiceBook, postServiceEntry } from './support/serviceBook'

const VIN = 'WVWZZZ1KZAW123456'

/** Opens the transfer screen of a seller whose Golf has three entries. */
const openSeller = async (openPhone) => {
  const seller = await openPhone({ tier: 'premium' })
  const vehicleId = await postVehicle(seller, { vin: VIN })
  for (const year of [2024, 2025, 2026]) {
    await postServiceEntry(seller, vehicleId, { date: `${year}-03-01` })
  }
  await openServiceBook(seller.page)
  await pressButton(seller.page, 'Transfer')
  await selectChoice(seller.page, 'Include')
  return seller
}

const getReceivedEntries = (page) => page.getByRole('button', { name: /From previous owner/ })

const showBuyerCode = async (page) => {
  await pressButton(page, /Receive service history/)
  return captureTransferCode(page, () => pressButton(page, /Show my own code/))
}

const sendToBuyerCode = async (page, transferCode) => {
  await selectChoice(page, 'Buyer’s code')
  await getField(page, 'Buyer’s code').fill(transferCode)
  await pressButton(page, 'Send to buyer')
}

test('acceptance check 10: the buyer redeems a code and has the vehicle with 3 entries', async ({
  openPhone,
}) => {
  const seller = await openSeller(openPhone)
  const { page } = await openPhone({ tier: 'free' })
  const code = await captureTransferCode(seller.page, () => pressButton(seller.page, 'Create code'))
  await expect(seller.page.getByText(`${code.slice(0, 4)} ${code.slice(4)}`)).toBeVisible()

  await pressButton(page, /Receive service history/)
  await getField(page, 'Transfer code').fill(code.toLowerCase())
  await pressButton(page, 'Add to garage')

  await expect(seller.page.getByText('The buyer has received it')).toBeVisible()
  await openServiceBook(page)
  await expect(getReceivedEntries(page)).toHaveCount(3)
})

test("the seller enters the buyer's code and the history opens on the buyer's phone", async ({
  openPhone,
}) => {
  const seller = await openSeller(openPhone)
  const { page } = await openPhone({ tier: 'free' })

  await sendToBuyerCode(seller.page, await showBuyerCode(page))

  await expect(getReceivedEntries(page)).toHaveCount(3)
})

test('a buyer who has the VIN merges the history into that vehicle', async ({ openPhone }) => {
  const seller = await openSeller(openPhone)
  const buyer = await openPhone({ tier: 'free' })
  await postVehicle(buyer, { vin: VIN, nickname: 'Mein Neuer' })
  await sendToBuyerCode(seller.page, await showBuyerCode(buyer.page))

  await expect(buyer.page.getByText(/already in your garage as “Mein Neuer”/)).toBeVisible()
  await pressButton(buyer.page, 'Add to garage')

  await expect(getReceivedEntries(buyer.page)).toHaveCount(3)
  expect(await listItems(buyer.api, '/vehicles')).toHaveLength(1)
})

test('a revoked code is refused', async ({ openPhone }) => {
  const seller = await openSeller(openPhone)
  const { page } = await openPhone({ tier: 'free' })
  const code = await captureTransferCode(seller.page, () => pressButton(seller.page, 'Create code'))
  await pressButton(seller.page, 'Revoke transfer')
  await pressButton(seller.page, 'Revoke')
  await seller.page.getByText('Transfer revoked').waitFor()

  await pressButton(page, /Receive service history/)
  await getField(page, 'Transfer code').fill(code)

  await expect(page.getByText(/This code does not exist/)).toBeVisible()
})

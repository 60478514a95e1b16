import { getField, pressButton, selectChoice, setApiReachable } from '../support/actions'
import { listItems } from '../support/api'
import { APP_URL } from '../support/environment'
import { postVehicle } from '../support/garage'
import { GOLF, postHistory } from '../support/sampleGarage'
import { captureTransferCode, openServiceBook } from '../support/serviceBook'
import { defineTour } from '../support/tour'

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
  await capture(seller.page, 'buyer-code')
  await getField(seller.page, transfers.send.buyerCode).fill(buyerCode)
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

defineTour('transferStates', async ({ openPhone, capture, texts: { common, transfers } }) => {
  const phone = await openPhone({ tier: 'free' })
  const { page, api } = phone
  const buyerLink = `${APP_URL}/?link=handschlag://request/ABCD2345`
  await page.goto(buyerLink)
  await page.getByText(transfers.send.noVehicleTitle).waitFor()
  await capture(page, 'no-vehicle')
  await postVehicle(phone, GOLF)
  await postVehicle(phone, { make: 'Opel', model: 'Corsa', plate: 'TÖL-K 512' })
  await page.goto(buyerLink)
  await page.getByText(transfers.send.chooseVehicle).waitFor()
  await capture(page, 'choose-vehicle')
  await pressButton(page, /^Familiengolf/)
  await pressButton(page, transfers.send.sendToBuyer)
  await capture(page, 'choice-required')

  await page.goto(APP_URL)
  await pressButton(page, new RegExp(transfers.receive.title))
  await setApiReachable(page, false)
  await pressButton(page, new RegExp(transfers.receive.showOwnCode))
  await page.getByText(common.errors.network).waitFor()
  await capture(page, 'offline')
  await setApiReachable(page, true)
  await pressButton(page, common.retry)
  await pressButton(page, transfers.revokeAction)
  await capture(page, 'revoke')
  await pressButton(page, common.cancel)
  const [request] = await listItems(api, '/transfers')
  await api.delete(`/transfers/${request.id}`)
  await page.getByText(transfers.request.endedTitle).waitFor()
  await capture(page, 'request-ended')
})

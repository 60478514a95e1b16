import { STORE_PURCHASE } from '@/__tests__/support/fakes/billing'
import { createErrorReply, mockApi } from '@/__tests__/support/mockApi'
import { createBillingService } from '@/device/billing'
import { getDevice } from '@/device/registry'

const FREE_STATUS = { isPremium: false }
const PREMIUM_STATUS = { isPremium: true }
const RECEIPT_IN_USE = createErrorReply(409, 'Another account.', 'receiptInUse')

test('a purchase sends its receipt to the backend', async () => {
  const requests = mockApi({ 'POST /billing/receipts': PREMIUM_STATUS })

  await getDevice().billing.purchase('user-1')

  expect(requests[0].body).toEqual({ store: 'appStore', receipt: STORE_PURCHASE.receipt })
})

test('a granted purchase is finished', async () => {
  mockApi({ 'POST /billing/receipts': PREMIUM_STATUS })
  const { billing } = getDevice()

  await billing.purchase('user-1')

  expect(billing.store.finishPurchase).toHaveBeenCalledWith(STORE_PURCHASE.id)
})

test('a purchase is unconfirmed while the backend is unreachable', async () => {
  mockApi({})

  expect(await getDevice().billing.purchase('user-1')).toEqual({ outcome: 'unconfirmed' })
})

test('a purchase stays unfinished while the backend is unreachable', async () => {
  mockApi({})
  const { billing } = getDevice()

  await billing.purchase('user-1')

  expect(billing.store.finishPurchase).not.toHaveBeenCalled()
})

test('buying a subscription that the store account owns restores it', async () => {
  const requests = mockApi({
    'POST /billing/receipts': PREMIUM_STATUS,
    'GET /billing/status': PREMIUM_STATUS,
  })
  const { billing } = getDevice()
  billing.store.purchase.mockResolvedValue({ state: 'alreadyOwned' })
  billing.store.listOwnedPurchases.mockResolvedValue([STORE_PURCHASE])

  const result = await billing.purchase('user-1')

  expect(result.outcome).toBe('purchased')
  expect(requests[0].route).toBe('POST /billing/receipts')
})

test('an expired unfinished purchase is finished', async () => {
  mockApi({
    'POST /billing/receipts': createErrorReply(422, 'Expired.', 'receiptExpired'),
    'GET /billing/status': FREE_STATUS,
  })
  const { billing } = getDevice()
  billing.store.listUnfinishedPurchases.mockResolvedValue([STORE_PURCHASE])

  await billing.getStatus()

  expect(billing.store.finishPurchase).toHaveBeenCalledWith(STORE_PURCHASE.id)
})

test("another account's purchase stays unfinished for its owner", async () => {
  mockApi({ 'POST /billing/receipts': RECEIPT_IN_USE, 'GET /billing/status': FREE_STATUS })
  const { billing } = getDevice()
  billing.store.listUnfinishedPurchases.mockResolvedValue([STORE_PURCHASE])

  await billing.getStatus()

  expect(billing.store.finishPurchase).not.toHaveBeenCalled()
})

test("restoring another account's purchase rejects with the server's message", async () => {
  mockApi({ 'POST /billing/receipts': RECEIPT_IN_USE, 'GET /billing/status': FREE_STATUS })
  const { billing } = getDevice()
  billing.store.listOwnedPurchases.mockResolvedValue([STORE_PURCHASE])

  await expect(billing.restore()).rejects.toThrow('Another account.')
})

test('the status loads while the store is unreachable', async () => {
  mockApi({ 'GET /billing/status': PREMIUM_STATUS })
  const { billing } = getDevice()
  billing.store.listUnfinishedPurchases.mockRejectedValue(new Error('Service disconnected'))

  expect(await billing.getStatus()).toEqual(PREMIUM_STATUS)
})

describe('without the native module', () => {
  const billing = createBillingService('appStore', null)

  test('no product is offered', async () => {
    expect(await billing.getProduct()).toBeNull()
  })

  test('the status still loads', async () => {
    mockApi({ 'GET /billing/status': PREMIUM_STATUS })

    expect(await billing.getStatus()).toEqual(PREMIUM_STATUS)
  })
})

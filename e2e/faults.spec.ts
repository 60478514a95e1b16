import type { Page } from '@playwright/test'

import en from '../mobile/lang/en'
import { pressButton } from './support/actions'
import {
  createJoinedContract,
  fetchContract,
  fillContract,
  openContract,
  openField,
  signContract,
} from './support/contracts'
import { expect, test as baseTest } from './support/fixtures'
import type { Phone } from './support/fixtures'
import { signOnPad } from './support/signing'

const test = baseTest.extend<{ seller: Phone; buyer: Phone; contractId: string }>({
  seller: async ({ openPhone }, use) => use(await openPhone({ tier: 'premium' })),
  buyer: async ({ openPhone }, use) => use(await openPhone({ tier: 'free' })),
  contractId: async ({ seller, buyer }, use) => use(await createJoinedContract(seller, buyer)),
})

type FrameAction = 'deliver' | 'drop' | 'disconnect'

/** Restarts the app, and passes each frame from the server to `selectAction`. */
const interceptFrames = async (page: Page, selectAction: (frame: string) => FrameAction) => {
  await page.routeWebSocket(/socket\.io/, (socket) => {
    const server = socket.connectToServer()
    server.onMessage((frame) => {
      const action = selectAction(String(frame))
      if (action === 'deliver') {
        socket.send(frame)
      } else if (action === 'disconnect') {
        void Promise.all([socket.close(), server.close()])
      }
    })
  })
  await page.reload()
}

const openPrice = async ({ page }: Phone) => {
  await openContract(page)
  return openField(page, 'Price and payment', 'Price')
}

test('typing converges when the connection breaks between a commit and its acknowledgement', async ({
  seller,
  buyer,
  contractId,
}) => {
  let acknowledgementCount = 0
  await interceptFrames(seller.page, (frame) =>
    frame.includes('"displayValue"') && ++acknowledgementCount === 1 ? 'disconnect' : 'deliver',
  )
  const [priceOnSeller, priceOnBuyer] = [await openPrice(seller), await openPrice(buyer)]

  await priceOnSeller.pressSequentially('12.500', { delay: 100 })

  await expect(priceOnBuyer).toHaveValue('12.500')
  await expect(priceOnSeller).toHaveValue('12.500')
  await expect(seller.page.getByText('€12,500.00').first()).toBeVisible()
  expect((await fetchContract(buyer, contractId)).fields['payment.price']?.value).toBe('12.500')
  expect(acknowledgementCount).toBeGreaterThan(1)
})

test('a phone that misses a broadcast catches up without reconnecting', async ({
  seller,
  buyer,
  contractId,
}) => {
  await interceptFrames(buyer.page, (frame) =>
    frame.includes('field:updated') ? 'drop' : 'deliver',
  )
  const [priceOnSeller, priceOnBuyer] = [await openPrice(seller), await openPrice(buyer)]
  await buyer.page.getByText('is online').waitFor()

  await priceOnSeller.fill('9000')
  await expect
    .poll(async () => (await fetchContract(seller, contractId)).fields)
    .toHaveProperty(['payment.price'])
  // Sends a presence event, which would otherwise take up to 15 s.
  await priceOnSeller.blur()

  await expect(priceOnBuyer).toHaveValue('9000')
})

test('a signature whose response is lost counts once when it is confirmed again', async ({
  seller,
  buyer,
  contractId,
}) => {
  await fillContract(seller, contractId)
  await signContract(seller, contractId, 'seller')
  await buyer.page.route(
    '**/signatures',
    async (route) => {
      await route.fetch()
      await route.abort('connectionreset')
    },
    { times: 1 },
  )
  await openContract(seller.page)
  await openContract(buyer.page)
  await pressButton(buyer.page, 'Review and sign')
  await signOnPad(buyer.page, 'buyer')
  await buyer.page.getByText(en.common.errors.network).waitFor()

  await pressButton(buyer.page, en.signing.pad.confirm)

  await expect(buyer.page.getByRole('button', { name: 'Save contract as PDF' })).toBeVisible()
  await expect(seller.page.getByText(/You have both signed/)).toBeVisible()
  expect((await fetchContract(seller, contractId)).signedVersions).toHaveLength(1)
})

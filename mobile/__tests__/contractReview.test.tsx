import { screen, within } from '@testing-library/react-native'

import { pressButton } from '@/__tests__/support/actions'
import { broadcastEvent } from '@/__tests__/support/contractEditor'
import { CONTRACT_ID, CONTRACT_ROUTE, createContract } from '@/__tests__/support/contracts'
import { createErrorReply } from '@/__tests__/support/mockApi'
import { CONTENT, CONTENT_ROUTE, openSigningScreen } from '@/__tests__/support/signing'

const SELLER_SIGNATURE = { stage: 'purchase', role: 'seller' }

test('the review adds an English summary to a German clause', async () => {
  await openSigningScreen('ContractReview')

  expect(await screen.findByText('The seller sells.')).toBeOnTheScreen()
})

test('the review offers no pad while an own field is missing', async () => {
  await openSigningScreen('ContractReview', { missingFieldKeys: ['payment.price'] })

  await screen.findByRole('button', { name: 'Complete your details' })

  expect(screen.queryByRole('button', { name: 'Sign as seller' })).toBeNull()
})

test("the review counts the other party's missing fields", async () => {
  await openSigningScreen('ContractReview', { missingFieldKeys: ['buyer.lastName'] })

  expect(await screen.findByText('1 entry left for the buyer')).toBeOnTheScreen()
})

test('the change notice opens a list with the previous text', async () => {
  const { routes } = await openSigningScreen('ContractReview')
  await screen.findByText('Erika <Brandt>')
  routes[CONTRACT_ROUTE] = createContract({ revision: 2, missingFieldKeys: [] })
  routes[CONTENT_ROUTE] = { ...CONTENT, parties: [{ ...CONTENT.parties[0], name: 'Eva Brandt' }] }
  await broadcastEvent('status:changed', { contractId: CONTRACT_ID, revision: 2 })

  await pressButton(/1 item has changed/)

  const sheet = within(await screen.findByLabelText('What has changed'))
  expect(sheet.getByText(/Before: Erika <Brandt>/)).toBeOnTheScreen()
})

test('a party who has signed waits for the other', async () => {
  await openSigningScreen('ContractReview', { signatures: [SELLER_SIGNATURE] })

  expect(await screen.findByText(/You have signed/)).toBeOnTheScreen()
})

test('on one phone, the first signature passes the turn to the other role', async () => {
  await openSigningScreen('ContractReview', {
    mode: 'solo',
    editableRoles: ['seller', 'buyer'],
    signatures: [SELLER_SIGNATURE],
  })

  expect(await screen.findByText(/It is the buyer’s turn/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Sign as buyer' })).toBeOnTheScreen()
})

test('content that failed to load can be retried', async () => {
  const { routes } = await openSigningScreen(
    'ContractReview',
    {},
    { [CONTENT_ROUTE]: createErrorReply(403, 'Too many.') },
  )
  await screen.findByText('Too many.')
  routes[CONTENT_ROUTE] = CONTENT

  await pressButton('Try again')

  expect(await screen.findByText('Der Verkäufer verkauft.')).toBeOnTheScreen()
})

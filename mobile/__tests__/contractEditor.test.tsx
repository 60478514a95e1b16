import { fireEvent, screen, userEvent } from '@testing-library/react-native'

import { pressButton } from '@/__tests__/support/actions'
import { broadcastEvent, openEditor } from '@/__tests__/support/contractEditor'
import {
  CONTRACT_ID,
  CONTRACT_ROUTE,
  createContract,
  createStoredField,
} from '@/__tests__/support/contracts'
import { createErrorReply } from '@/__tests__/support/mockApi'
import { navigationRef } from '@/navigation/stack'

const SIGNED = {
  status: 'completed',
  activeStage: null,
  allowedActions: ['amend'],
  editableFieldKeys: [],
  missingFieldKeys: [],
  lockedStages: ['purchase'],
  lockedFieldKeys: ['payment.price'],
  fields: { 'payment.price': createStoredField('12.500') },
}
const LATER_HANDOVER = {
  ...SIGNED,
  activeStage: 'handover',
  editableFieldKeys: ['handover.receivedAmount'],
  priceCents: 1_250_000,
  depositCents: 50_000,
  balanceCents: 1_200_000,
}

describe('footer', () => {
  test("Next entry opens the section of the user's next missing field", async () => {
    await openEditor({ missingFieldKeys: ['seller.firstName', 'buyer.lastName', 'payment.price'] })
    await fireEvent(screen.getByLabelText('First name'), 'focus')

    await pressButton('Next entry')

    expect(await screen.findByLabelText('Price')).toBeOnTheScreen()
    expect(screen.queryByLabelText('Last name')).not.toBeOnTheScreen()
  })

  test('complete fields lead to the invite while nobody has joined', async () => {
    await openEditor({
      hasGuest: false,
      allowedActions: ['invite'],
      missingFieldKeys: ['buyer.lastName'],
    })

    await pressButton('Invite the buyer')

    expect(await screen.findByText(/The buyer scans the code/)).toBeOnTheScreen()
  })

  test.each([
    [
      'Review and sign',
      { missingFieldKeys: ['buyer.lastName'] },
      undefined,
      'ContractReview',
      'purchase',
    ],
    ['Review and sign', LATER_HANDOVER, 'handover.receivedAmount', 'ContractReview', 'handover'],
    ['Go to summary', LATER_HANDOVER, undefined, 'ContractSummary', undefined],
    ['Go to summary', SIGNED, undefined, 'ContractSummary', undefined],
    ['Preview', {}, undefined, 'ContractPreview', 'purchase'],
  ])('%s opens its screen (case %#)', async (label, overrides, fieldKey, name, stage) => {
    await openEditor(overrides, fieldKey)

    await pressButton(label)

    const { name: routeName, params } = navigationRef.getCurrentRoute()
    expect([routeName, params]).toEqual([name, { contractId: CONTRACT_ID, stage }])
  })
})

describe('states', () => {
  test('presence names the field that the other party is in', async () => {
    await openEditor()
    const parties = [{ role: 'buyer', fieldKey: 'buyer.lastName' }]

    await broadcastEvent('presence', { contractId: CONTRACT_ID, parties, revision: 1 })

    expect(screen.getByText('at: Last name')).toBeOnTheScreen()
  })

  test('cleared signatures are announced', async () => {
    const { routes } = await openEditor({ signatures: [{ stage: 'purchase', role: 'seller' }] })
    routes[CONTRACT_ROUTE] = createContract({ revision: 2 })

    await broadcastEvent('signatures:cleared', {
      contractId: CONTRACT_ID,
      revision: 2,
      stage: 'purchase',
    })

    expect(screen.getByText(/the signature was cleared/)).toBeOnTheScreen()
  })

  test('a locked field offers an amendment, which opens it', async () => {
    const { routes } = await openEditor(SIGNED, 'payment.price')
    routes[`POST /contracts/${CONTRACT_ID}/amendment`] = createContract({
      revision: 2,
      isAmending: true,
      fields: SIGNED.fields,
    })

    await pressButton('Price: 12.500')
    await userEvent.press((await screen.findAllByRole('button', { name: 'Amend contract' })).at(-1))

    expect(await screen.findByLabelText('Price')).toHaveDisplayValue('12.500')
    expect(screen.getByText(/You are amending a signed contract/)).toBeOnTheScreen()
  })

  test('a later handover shows the balance', async () => {
    await openEditor(LATER_HANDOVER, 'handover.receivedAmount')

    expect(screen.getByText('€12,000.00')).toBeOnTheScreen()
  })

  test('a removed guest is told so', async () => {
    const { routes } = await openEditor()
    routes[CONTRACT_ROUTE] = createErrorReply(404, 'Not found.')

    await broadcastEvent('status:changed', { contractId: CONTRACT_ID, revision: 2 })

    expect(await screen.findByText('No longer available')).toBeOnTheScreen()
  })

  test('a draft offers deletion instead of cancellation', async () => {
    await openEditor({ mode: 'solo', status: 'draft', allowedActions: ['cancel', 'delete'] })

    await pressButton('More actions')

    expect(screen.getByRole('button', { name: /Delete contract/ })).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /Cancel contract/ })).toBeNull()
  })

  test('cancelling without a connection says so', async () => {
    await openEditor()
    await pressButton('More actions')
    await pressButton(/The sale is not going ahead/)

    await pressButton('Cancel contract')

    expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen()
  })
})

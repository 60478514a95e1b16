import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native'

import { pressButton, selectChoice } from '@/__tests__/support/actions'
import { broadcastEvent, openEditor, openSection } from '@/__tests__/support/contractEditor'
import {
  CONTRACT_ID,
  CONTRACT_ROUTE,
  createContract,
  createStoredField,
  listSentEdits,
} from '@/__tests__/support/contracts'
import { socketServer } from '@/__tests__/support/fakeSocket'
import { createErrorReply } from '@/__tests__/support/mockApi'
import { waitForEmptyQueue } from '@/__tests__/support/writeQueue'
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

const listSentValues = () => listSentEdits().map(({ fieldKey, value }) => [fieldKey, value])

describe('typing', () => {
  test("the other role's field is read-only", async () => {
    await openEditor()

    await openSection('Buyer')

    expect(screen.getByLabelText('Last name')).toBeDisabled()
  })

  test('a late acknowledgement does not replace newer text', async () => {
    await openEditor()
    const acknowledge = socketServer.handlers['field:update']
    const releases = []
    socketServer.handlers['field:update'] = (body) =>
      new Promise((resolve) => releases.push(() => resolve(acknowledge(body))))
    await fireEvent.changeText(screen.getByLabelText('First name'), 'E')
    await fireEvent.changeText(screen.getByLabelText('First name'), 'Erika')

    await act(async () => releases[0]())
    await waitFor(() => expect(releases).toHaveLength(2))

    expect(screen.getByLabelText('First name')).toHaveDisplayValue('Erika')
    await act(async () => releases[1]())
  })

  test('an error appears only after the user leaves the field', async () => {
    await openEditor({ fieldErrors: { 'seller.firstName': 'Too short.' } })
    await userEvent.type(screen.getByLabelText('First name'), 'E', { skipBlur: true })
    await waitForEmptyQueue()
    expect(screen.queryByText('Too short.')).not.toBeOnTheScreen()

    await fireEvent(screen.getByLabelText('First name'), 'blur')

    expect(screen.getByRole('alert')).toHaveTextContent('Too short.')
  })

  test("an amount shows the server's reading", async () => {
    const price = createStoredField('12,500', { displayValue: '€12,500.00' })

    await openEditor({ fields: { 'payment.price': price } }, 'payment.price')

    expect(screen.getByText('€12,500.00')).toBeOnTheScreen()
  })

  test('a date of birth typed as six digits is stored as an ISO date', async () => {
    await openEditor()

    await userEvent.type(screen.getByLabelText('Date of birth'), '120385')
    await waitForEmptyQueue()

    expect(listSentValues().at(-1)).toEqual(['seller.dateOfBirth', '1985-03-12'])
  })

  test('a refused edit stays at its field until it is corrected', async () => {
    await openEditor()
    socketServer.handlers['field:update'] = jest
      .fn(socketServer.handlers['field:update'])
      .mockReturnValueOnce({ ok: false, errorCode: 'valueInvalid', message: 'Not allowed.' })
    await fireEvent.changeText(screen.getByLabelText('First name'), 'Eri\u0000')
    expect(await screen.findByRole('alert')).toHaveTextContent('Not saved: Not allowed.')

    await fireEvent.changeText(screen.getByLabelText('First name'), 'Erika')
    await waitForEmptyQueue()

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen()
  })

  test('discarding a refused edit restores the stored value', async () => {
    await openEditor({ fields: { 'seller.firstName': createStoredField('Erika') } })
    socketServer.handlers['field:update'] = () => ({ ok: false, errorCode: 'x', message: 'No.' })
    await fireEvent.changeText(screen.getByLabelText('First name'), 'Eva')

    await pressButton('Discard')

    expect(screen.getByLabelText('First name')).toHaveDisplayValue('Erika')
  })
})

describe('offline', () => {
  test('an answer reveals its follow-up field and keeps it missing', async () => {
    await openEditor({ missingFieldKeys: ['condition.hasKnownDefects'] })
    await act(async () => socketServer.setReachable(false))

    await selectChoice('Yes')

    expect(screen.getByLabelText('Known defects')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Next entry' })).toBeOnTheScreen()
  })

  test('a queued value counts towards the progress', async () => {
    await openEditor({ missingFieldKeys: ['seller.firstName'] })
    await act(async () => socketServer.setReachable(false))

    await fireEvent.changeText(screen.getByLabelText('First name'), 'Erika')

    expect(screen.getByRole('button', { name: 'Review and sign' })).toBeOnTheScreen()
  })
})

describe('footer', () => {
  test("Next entry opens the section of the user's next missing field", async () => {
    await openEditor({ missingFieldKeys: ['seller.firstName', 'buyer.lastName', 'payment.price'] })
    await fireEvent(screen.getByLabelText('First name'), 'focus')

    await pressButton('Next entry')

    expect(await screen.findByLabelText('Price')).toBeOnTheScreen()
    expect(screen.queryByLabelText('Last name')).not.toBeOnTheScreen()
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

describe('suggestions', () => {
  const suggestions = {
    'vehicle.make': { value: 'Škoda' },
    'condition.hasKnownDefects': { value: 'yes' },
    'condition.knownDefectsDescription': { value: 'Rust' },
  }

  test('a suggestion is no value until the seller accepts it', async () => {
    await openEditor({ suggestions }, 'vehicle.make')
    expect(screen.getByLabelText('Make')).toHaveDisplayValue('')

    await pressButton(/Škoda/)
    await waitForEmptyQueue()

    expect(listSentValues()).toEqual([['vehicle.make', 'Škoda']])
  })

  test("Accept all skips what the seller's own answers rule out", async () => {
    const fields = { 'condition.hasKnownDefects': createStoredField('no') }
    await openEditor({ suggestions, fields })

    await pressButton(/1 suggestion from/)
    await pressButton('Accept all')
    await waitForEmptyQueue()

    expect(listSentValues()).toEqual([['vehicle.make', 'Škoda']])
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

  test('cancelling without a connection says so', async () => {
    await openEditor()
    await pressButton('More actions')
    await pressButton(/The sale is not going ahead/)

    await pressButton('Cancel contract')

    expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen()
  })
})

import { act, screen, waitFor } from '@testing-library/react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { pressButton } from '@/__tests__/support/actions'
import {
  CONTRACT_ID,
  CONTRACT_ROUTE,
  createContract,
  mockContractApi,
} from '@/__tests__/support/contracts'
import { createErrorReply, createPage } from '@/__tests__/support/mockApi'
import { openScreen, renderApp } from '@/__tests__/support/renderApp'
import { signIn } from '@/__tests__/support/session'
import { getDevice } from '@/device/registry'
import { storeContract } from '@/stores/contracts'

const SIGNATURE_ROUTE = `POST /contracts/${CONTRACT_ID}/signatures`
const CONTENT = {
  title: 'Kaufvertrag',
  subtitle: 'über ein gebrauchtes Kraftfahrzeug',
  reference: 'Vertrag 1',
  documentTitle: 'Kaufvertrag VW Golf',
  soloNote: null,
  parties: [{ role: 'seller', heading: 'Verkäufer', name: 'Erika <Brandt>', blocks: [] }],
  sections: [
    {
      key: 'sale',
      number: 1,
      heading: 'Fahrzeug',
      blocks: [
        { key: 'clause.sale', kind: 'clause', label: null, text: 'Der Verkäufer verkauft.' },
      ],
    },
  ],
  signatures: [],
  summaries: { 'clause.sale': 'The seller sells.' },
  warnings: [],
  contentHash: 'reviewed-hash',
  isDraft: true,
  sourceId: null,
}
const SIGNED_VERSION = {
  id: 'version-1',
  stage: 'purchase',
  version: 1,
  contentHash: 'a'.repeat(64),
  signedAt: '2027-01-09T10:00:00Z',
}
const COMPLETED = {
  status: 'completed',
  activeStage: null,
  lockedStages: ['purchase'],
  signedVersions: [SIGNED_VERSION],
  soldVehicle: { vin: 'WVWZZZ1KZAW123456', inspectionDueDate: '2028-03-31' },
  nextSteps: [
    { key: 'notifyInsurer', isDone: false },
    { key: 'disableReminders', isDone: false },
  ],
}

const openSigningScreen = async (name, contractOverrides = {}, routes = {}) => {
  const contract = createContract({ missingFieldKeys: [], ...contractOverrides })
  const api = mockContractApi(contract, {
    [`${CONTRACT_ROUTE}/content`]: CONTENT,
    'GET /vehicles': createPage([]),
    ...routes,
  })
  await storeContract(contract)
  await renderApp()
  await openScreen(name, { contractId: CONTRACT_ID, stage: 'purchase' })
  return api
}

const drawLine = (length) =>
  act(() =>
    fireGestureHandler(getByGestureTestId('signature'), [
      { state: State.BEGAN, x: 10, y: 10 },
      { state: State.ACTIVE, x: 10, y: 10 },
      { state: State.ACTIVE, x: 10 + length, y: 10 },
      { state: State.END },
    ]),
  )

beforeEach(() => signIn())

describe('the review', () => {
  test('adds an English summary to a German clause', async () => {
    await openSigningScreen('ContractReview')

    expect(await screen.findByText('The seller sells.')).toBeOnTheScreen()
  })

  test('offers no pad while an own field is missing', async () => {
    await openSigningScreen('ContractReview', { missingFieldKeys: ['payment.price'] })

    await screen.findByRole('button', { name: 'Complete your details' })

    expect(screen.queryByRole('button', { name: 'Sign as seller' })).toBeNull()
  })
})

describe('the signature pad', () => {
  test('does not accept a dot', async () => {
    await openSigningScreen('ContractReview')
    await pressButton('Sign as seller')

    await drawLine(1)

    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled()
  })

  test("waits for the other party's fields", async () => {
    await openSigningScreen('ContractReview', { missingFieldKeys: ['buyer.lastName'] })
    await pressButton('Sign as seller')

    await drawLine(100)

    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled()
  })

  test('sends the hash that the review showed', async () => {
    const sign = jest.fn(() => createContract({ revision: 2, missingFieldKeys: [] }))
    await openSigningScreen('ContractReview', {}, { [SIGNATURE_ROUTE]: sign })
    await pressButton('Sign as seller')
    await drawLine(100)

    await pressButton('Confirm')

    await waitFor(() =>
      expect(sign).toHaveBeenCalledWith(
        expect.objectContaining({ contentHash: 'reviewed-hash', role: 'seller' }),
      ),
    )
  })

  test('returns to the review after a stale hash', async () => {
    await openSigningScreen(
      'ContractReview',
      {},
      { [SIGNATURE_ROUTE]: createErrorReply(409, 'Changed.', 'contentChanged') },
    )
    await pressButton('Sign as seller')
    await drawLine(100)

    await pressButton('Confirm')

    expect(await screen.findByRole('button', { name: 'Sign as seller' })).toBeOnTheScreen()
  })

  test('keeps the strokes when the request gets no response', async () => {
    await openSigningScreen('ContractReview')
    await pressButton('Sign as seller')
    await drawLine(100)

    await pressButton('Confirm')

    await screen.findByText(/This needs a connection/)
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled()
  })
})

test('the preview prints names as text', async () => {
  await openSigningScreen('ContractPreview')

  await screen.findByRole('button', { name: 'Share' })

  expect(getDevice().pdfPrinter.printHtml.mock.lastCall[0]).toContain('Erika &#60;Brandt&#62;')
})

test('the summary omits garage steps for a car that is in no garage', async () => {
  await openSigningScreen('ContractSummary', COMPLETED)

  await screen.findByText('Notify your insurer')

  expect(screen.queryByText('Turn off reminders')).toBeNull()
})

test('the signing record lists each version with its hash', async () => {
  await openSigningScreen('SigningRecord', COMPLETED, {
    [`${CONTRACT_ROUTE}/record`]: { entries: [], signedVersions: [SIGNED_VERSION] },
  })

  expect(
    await screen.findByRole('button', { name: /version 1.*aaaaaaaa aaaaaaaa/ }),
  ).toBeOnTheScreen()
})

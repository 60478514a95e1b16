import { waitFor } from '@testing-library/react-native'

import {
  CONTRACT_ID,
  CONTRACT_ROUTE,
  createContract,
  createFieldEvent,
  createStoredField,
  listSentEdits,
  mockContractApi,
} from '@/__tests__/support/contracts'
import { socketServer } from '@/__tests__/support/fakeSocket'
import { signIn } from '@/__tests__/support/session'
import { waitForEmptyQueue } from '@/__tests__/support/writeQueue'
import { configureApi } from '@/services/apiClient'
import { subscribeToContract, useConnectionStatus } from '@/stores/contractConnection'
import { editField } from '@/stores/contractEdits'
import { getContract, refreshContract, storeContract } from '@/stores/contracts'
import { useSession } from '@/stores/session'

const HOUR_MS = 3_600_000

let unsubscribers = []

const listEvents = () => socketServer.requests.map(({ event }) => event)
const waitForStatus = (status) => waitFor(() => expect(useConnectionStatus.getState()).toBe(status))

const openContract = async (overrides) => {
  const contract = createContract(overrides)
  const api = mockContractApi(contract)
  unsubscribers.push(subscribeToContract(CONTRACT_ID))
  await waitFor(() => expect(getContract(CONTRACT_ID)).toBeDefined())
  return { contract, ...api }
}

beforeEach(async () => {
  configureApi({ apiUrl: 'http://api.test', getToken: () => 'token', onUnauthorized: () => {} })
  await signIn()
})

afterEach(() => {
  unsubscribers.forEach((unsubscribe) => unsubscribe())
  unsubscribers = []
})

test('a later edit replaces the queued edit of its field', async () => {
  await openContract()
  socketServer.setReachable(false)
  for (const value of ['1', '12', '125']) {
    await editField(CONTRACT_ID, 'payment.price', value)
  }

  socketServer.setReachable(true)
  await waitForEmptyQueue()

  expect(listSentEdits().map(({ value }) => value)).toEqual(['125'])
})

test('a reconnect joins the room and then sends the queue', async () => {
  await openContract()
  socketServer.setReachable(false)
  await editField(CONTRACT_ID, 'payment.price', '500')
  socketServer.requests = []

  socketServer.setReachable(true)
  await waitForEmptyQueue()

  expect(listEvents()).toEqual(['contract:join', 'field:update'])
})

test('a reconnect pulls the changes that were missed', async () => {
  const { routes } = await openContract()
  socketServer.setReachable(false)
  routes[CONTRACT_ROUTE] = createContract({ revision: 2, status: 'cancelled' })

  socketServer.setReachable(true)

  await waitFor(() => expect(getContract(CONTRACT_ID).status).toBe('cancelled'))
})

test.each([HOUR_MS, -HOUR_MS])(
  "an edit carries the server's time at offset %d",
  async (offsetMs) => {
    jest.useFakeTimers({ now: Date.parse('2027-01-10T12:00:00Z') + offsetMs })
    mockContractApi(createContract())
    await storeContract(createContract({ serverTime: '2027-01-10T12:00:00Z' }))

    await editField(CONTRACT_ID, 'payment.price', '500')
    await waitForEmptyQueue()

    expect(listSentEdits()[0].updatedAt).toBe('2027-01-10T12:00:00.000Z')
  },
)

test("an edit is later than the field's last known time", async () => {
  const updatedAt = '2099-01-01T00:00:00.000500Z'
  await openContract({ fields: { 'payment.price': createStoredField('1', { updatedAt }) } })

  await editField(CONTRACT_ID, 'payment.price', '2')
  await waitForEmptyQueue()

  expect(listSentEdits()[0].updatedAt).toBe('2099-01-01T00:00:00.001Z')
})

test('an edit is retried after a transient acknowledgement', async () => {
  await openContract()
  const acknowledge = socketServer.handlers['field:update']
  socketServer.handlers['field:update'] = jest
    .fn(acknowledge)
    .mockReturnValueOnce({ ok: false, errorCode: 'serviceUnavailable', message: 'Try again.' })

  await editField(CONTRACT_ID, 'payment.price', '500')
  await waitForEmptyQueue()

  expect(getContract(CONTRACT_ID).fields['payment.price'].value).toBe('500')
})

test('an event with an older time leaves the field unchanged', async () => {
  const field = createStoredField('new', { updatedAt: '2027-01-02T00:00:00Z' })
  const { contract } = await openContract({ fields: { 'buyer.lastName': field } })

  socketServer.broadcast('field:updated', createFieldEvent(contract, 'buyer.lastName', 'old'))

  expect(getContract(CONTRACT_ID).fields['buyer.lastName'].value).toBe('new')
})

test('an event with an older revision stores its field but not its derived values', async () => {
  const { contract } = await openContract({ revision: 5, priceCents: 100 })
  const event = createFieldEvent(contract, 'buyer.lastName', 'Weber', {
    revision: 4,
    priceCents: 1,
  })

  socketServer.broadcast('field:updated', event)

  expect(getContract(CONTRACT_ID)).toMatchObject({
    priceCents: 100,
    fields: { 'buyer.lastName': { value: 'Weber' } },
  })
})

test.each(['status:changed', 'signatures:cleared'])('%s moves the revision', async (event) => {
  const { routes } = await openContract()
  delete routes[CONTRACT_ROUTE]

  socketServer.broadcast(event, { contractId: CONTRACT_ID, revision: 2, stage: 'purchase' })

  expect(getContract(CONTRACT_ID).revision).toBe(2)
})

test('a pull that an event overtook is repeated', async () => {
  const { contract, routes } = await openContract()
  routes[CONTRACT_ROUTE] = jest
    .fn(() => createContract({ revision: 3, status: 'signing' }))
    .mockImplementationOnce(() => {
      const event = createFieldEvent(contract, 'buyer.lastName', 'Weber', { revision: 3 })
      socketServer.broadcast('field:updated', event)
      return createContract({ revision: 2, status: 'signing' })
    })

  await refreshContract(CONTRACT_ID)

  expect(getContract(CONTRACT_ID)).toMatchObject({ revision: 3, status: 'signing' })
})

describe('a presence event', () => {
  const broadcastEdit = (contract, revision) =>
    socketServer.broadcast(
      'field:updated',
      createFieldEvent(contract, 'buyer.lastName', 'Weber', { revision }),
    )
  const broadcastPresence = (revision) =>
    socketServer.broadcast('presence', { contractId: CONTRACT_ID, revision, parties: [] })

  test('pulls a change whose event was lost, also after a later event', async () => {
    const { contract, routes } = await openContract()
    routes[CONTRACT_ROUTE] = createContract({ revision: 3, status: 'signing' })
    broadcastEdit(contract, 3)

    broadcastPresence(3)

    await waitFor(() => expect(getContract(CONTRACT_ID).status).toBe('signing'))
  })

  test('pulls nothing after consecutive events', async () => {
    const { contract, routes } = await openContract()
    routes[CONTRACT_ROUTE] = jest.fn(() => createContract({ revision: 3 }))
    broadcastEdit(contract, 2)
    broadcastEdit(contract, 3)

    broadcastPresence(3)
    await refreshContract(CONTRACT_ID)

    expect(routes[CONTRACT_ROUTE]).toHaveBeenCalledTimes(1)
  })
})

test('the room stays joined while a second screen uses it', async () => {
  await openContract()

  subscribeToContract(CONTRACT_ID)()

  expect(socketServer.socket.connected).toBe(true)
  expect(listEvents()).toEqual(['contract:join'])
})

test('the socket closes after the last edit when no contract is open', async () => {
  mockContractApi(createContract())

  await editField(CONTRACT_ID, 'payment.price', '500')
  await waitForEmptyQueue()

  expect(socketServer.socket.connected).toBe(false)
})

test('a socket that is refused for its token ends the session', async () => {
  await openContract()
  socketServer.handshakeError = 'signInRequired'

  socketServer.socket.disconnect('io server disconnect')

  await waitFor(() => expect(useSession.getState().hasExpired).toBe(true))
})

test('an unreachable socket keeps the session', async () => {
  socketServer.setReachable(false)

  unsubscribers.push(subscribeToContract(CONTRACT_ID))
  await waitForStatus('interrupted')

  expect(useSession.getState().status).toBe('signedIn')
})

import AsyncStorage from '@react-native-async-storage/async-storage'
import { waitFor } from '@testing-library/react-native'

import { createErrorReply, mockApi } from '@/__tests__/support/mockApi'
import { signIn } from '@/__tests__/support/session'
import { configureApi } from '@/services/apiClient'
import { ApiError, createNetworkError } from '@/services/ApiError'
import { endSession, restoreSession, signOut, useSession } from '@/stores/session'
import { defineWriteType, flushQueue, useQueuedWrites } from '@/stores/writeQueue'

const send = jest.fn()
const writeType = defineWriteType({ type: 'test', send, describe: String })
const refusal = new ApiError(422, { errorCode: 'invalid', message: 'Not valid.' })

const enqueueWrite = (payload, overrides = {}, superseded = []) =>
  writeType.enqueue(
    { partitionKey: 'partition', recordId: payload, payload, ...overrides },
    superseded,
  )
const listSentPayloads = () => send.mock.calls.map(([payload]) => payload)
const listQueuedPayloads = () => useQueuedWrites.getState().map(({ payload }) => payload)
const waitForQueue = (payloads) => waitFor(() => expect(listQueuedPayloads()).toEqual(payloads))

const blockNextSend = () => {
  const { promise, resolve } = Promise.withResolvers()
  send.mockReturnValueOnce(promise)
  return resolve
}

beforeEach(async () => {
  send.mockReset()
  await signIn()
})

test('a partition keeps its order across a failure', async () => {
  send.mockRejectedValueOnce(createNetworkError())
  await enqueueWrite('first')
  await enqueueWrite('second')

  flushQueue()

  await waitForQueue([])
  expect(listSentPayloads()).toEqual(['first', 'first', 'second'])
})

test('a slow write does not delay another partition', async () => {
  const finishUpload = blockNextSend()
  await enqueueWrite('upload')

  await enqueueWrite('keystroke', { partitionKey: 'other' })

  await waitForQueue(['upload'])
  finishUpload()
})

test('a later write supersedes a queued one, but not the one in flight', async () => {
  const finishFirst = blockNextSend()
  await enqueueWrite('J')
  await enqueueWrite('Jo', {}, useQueuedWrites.getState())

  await enqueueWrite('Jon', {}, useQueuedWrites.getState())

  expect(listQueuedPayloads()).toEqual(['J', 'Jon'])
  finishFirst()
})

test.each([429, 500, 503])('status %i is retried after a backoff', async (status) => {
  send.mockRejectedValueOnce(new ApiError(status, { errorCode: 'busy', message: 'Busy.' }))

  await enqueueWrite('write')

  await waitForQueue([])
  expect(send).toHaveBeenCalledTimes(2)
})

test("a refused write stays queued with the server's message", async () => {
  send.mockRejectedValueOnce(refusal)

  await enqueueWrite('write')

  await waitFor(() => expect(useQueuedWrites.getState()[0].refusal?.message).toBe('Not valid.'))
})

test('a refused create holds back only its dependants', async () => {
  send.mockRejectedValueOnce(refusal)
  await enqueueWrite('vehicle', { createsRecord: true })

  await enqueueWrite('appointment', { dependencyIds: ['vehicle'] })
  await enqueueWrite('unrelated')

  await waitForQueue(['vehicle', 'appointment'])
  expect(listSentPayloads()).toEqual(['vehicle', 'unrelated'])
})

test('a write survives a restart of the app in the running process', async () => {
  send.mockRejectedValue(createNetworkError())
  // The keys as they were read just before the write reached the disk.
  const staleKeys = await AsyncStorage.getAllKeys()
  await enqueueWrite('write')
  AsyncStorage.getAllKeys.mockResolvedValueOnce(staleKeys)

  await restoreSession()

  expect(listQueuedPayloads()).toEqual(['write'])
})

describe('with a pending write', () => {
  beforeEach(async () => {
    send.mockRejectedValue(createNetworkError())
    await enqueueWrite('write')
  })

  test('an expiry keeps it for the same user', async () => {
    await endSession('expiry')

    await signIn()

    expect(listQueuedPayloads()).toEqual(['write'])
  })

  test('an expiry hides it from another user', async () => {
    await endSession('expiry')

    await signIn({ id: 'user-2' })

    expect(listQueuedPayloads()).toEqual([])
  })

  test('sign-out deletes it also if the server answers the revocation with a 401', async () => {
    mockApi({ 'DELETE /auth/session': createErrorReply(401, 'Please sign in again.') })
    configureApi({
      apiUrl: 'http://api.test',
      getToken: () => useSession.getState().token,
      onUnauthorized: () => void endSession('expiry'),
    })
    await signOut()

    await signIn()

    expect(listQueuedPayloads()).toEqual([])
  })

  test('sign-out deletes it', async () => {
    await endSession('signOut')

    await signIn()

    expect(listQueuedPayloads()).toEqual([])
  })
})

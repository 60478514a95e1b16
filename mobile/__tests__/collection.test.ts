import { waitFor } from '@testing-library/react-native'

import { signIn } from '@/__tests__/support/session'
import { waitForEmptyQueue } from '@/__tests__/support/writeQueue'
import { ApiError, createNetworkError } from '@/services/ApiError'
import { createCollection } from '@/stores/collection'
import { useQueuedWrites } from '@/stores/writeQueue'

const api = {
  fetchAll: jest.fn(),
  sendCreate: jest.fn(),
  sendUpdate: jest.fn(),
  sendDelete: jest.fn(),
}
const notes = createCollection({
  name: 'notes',
  ...api,
  getPartitionKey: ({ id }) => id,
  describe: ({ text }) => text,
})
const note = { id: 'note-1', text: 'original' }

beforeEach(async () => {
  Object.values(api).forEach((mock) => mock.mockReset())
  await signIn()
})

test('a created record shows before the server acknowledges it', async () => {
  api.sendCreate.mockRejectedValue(createNetworkError())

  await notes.createRecord(note)

  expect(notes.getRecords()).toEqual([note])
})

test('a refresh does not overwrite a pending update', async () => {
  await notes.cache.putRecord(note)
  api.sendUpdate.mockRejectedValue(createNetworkError())
  api.fetchAll.mockResolvedValue([note])
  await notes.updateRecord(note.id, { text: 'edited' })

  await notes.refresh()

  expect(notes.getRecord(note.id).text).toBe('edited')
})

test('a refresh that started before an acknowledgement does not undo it', async () => {
  const staleResponse = Promise.withResolvers()
  api.fetchAll.mockReturnValue(staleResponse.promise)
  api.sendCreate.mockResolvedValue(note)
  const refresh = notes.refresh()
  await notes.createRecord(note)
  await waitForEmptyQueue()

  staleResponse.resolve([])
  await refresh

  expect(notes.getRecords()).toEqual([note])
})

test('a refresh removes a record that was deleted elsewhere', async () => {
  await notes.cache.putRecord(note)
  api.fetchAll.mockResolvedValue([])

  await notes.refresh()

  expect(notes.getRecords()).toEqual([])
})

test('editing a refused record sends a corrected create', async () => {
  api.sendCreate.mockRejectedValueOnce(new ApiError(422, { errorCode: 'invalid', message: 'No.' }))
  api.sendCreate.mockImplementation(async (record) => record)
  await notes.createRecord(note)
  await waitFor(() => expect(useQueuedWrites.getState()[0].refusal).toBeDefined())

  await notes.updateRecord(note.id, { text: 'corrected' })

  await waitForEmptyQueue()
  expect(api.sendCreate).toHaveBeenLastCalledWith({ id: note.id, text: 'corrected' })
})

test('deleting a record that is already gone succeeds', async () => {
  await notes.cache.putRecord(note)
  api.sendDelete.mockRejectedValue(new ApiError(404, { errorCode: 'notFound', message: 'Gone.' }))

  await notes.deleteRecord(note.id)

  await waitForEmptyQueue()
  expect(notes.getRecords()).toEqual([])
})

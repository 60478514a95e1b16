import { waitFor } from '@testing-library/react-native'

import { createErrorReply, createPage, mockApi } from '@/__tests__/support/mockApi'
import { createEntry } from '@/__tests__/support/serviceBook'
import { signIn } from '@/__tests__/support/session'
import { waitForEmptyQueue } from '@/__tests__/support/writeQueue'
import { serviceEntries } from '@/stores/serviceEntries'
import { correctServiceEntry } from '@/stores/serviceEntryEdits'
import { useQueuedWrites } from '@/stores/writeQueue'

const PATCH_ROUTE = 'PATCH /service-entries/entry-1'

const createReceipts = (...ids) => ids.map((id) => ({ id, kind: 'receipt', mime: 'image/jpeg' }))

const ENTRY = createEntry({ attachments: createReceipts('a', 'b') })

const loadEntry = async (patchReply) => {
  const routes = { 'GET /service-entries': createPage([ENTRY]), [PATCH_ROUTE]: patchReply }
  const requests = mockApi(routes)
  await signIn({ isPremium: true })
  await serviceEntries.refresh()
  return { routes, requests }
}

const saveReceipts = (...ids) =>
  correctServiceEntry(serviceEntries.getRecord(ENTRY.id), { attachments: createReceipts(...ids) })

const waitForRefusal = () =>
  waitFor(() => expect(useQueuedWrites.getState()[0]?.refusal).toBeDefined())

test('an edit sends only the attachments that its user added and removed', async () => {
  const { requests } = await loadEntry(ENTRY)

  await saveReceipts('b', 'c')

  await waitForEmptyQueue()
  expect(requests.at(-1).body).toEqual({
    addedAttachmentIds: ['c'],
    removedAttachmentIds: ['a'],
    isEditedAfterTransfer: false,
  })
})

test('an attachment that arrives while the form is open is not removed', async () => {
  const { routes, requests } = await loadEntry(ENTRY)
  routes['GET /service-entries'] = createPage([
    { ...ENTRY, attachments: createReceipts('a', 'b', 'other-phone') },
  ])
  await serviceEntries.refresh()

  await correctServiceEntry(ENTRY, { attachments: createReceipts('a', 'b', 'c') })

  await waitForEmptyQueue()
  expect(requests.at(-1).body.removedAttachmentIds).toEqual([])
})

test('the correction of a refused edit keeps its other attachment changes', async () => {
  const { routes, requests } = await loadEntry(createErrorReply(422, 'Too many attachments.'))
  await saveReceipts('b', 'c', 'd')
  await waitForRefusal()
  routes[PATCH_ROUTE] = ENTRY

  await saveReceipts('b', 'c')

  await waitForEmptyQueue()
  expect(requests.at(-1).body).toMatchObject({
    addedAttachmentIds: ['c'],
    removedAttachmentIds: ['a', 'd'],
  })
})

describe('an edit that was queued with only the complete list', () => {
  const changes = { attachments: createReceipts('a', 'b', 'c') }

  test('is sent as that list', async () => {
    const { requests } = await loadEntry(ENTRY)

    await serviceEntries.updateRecord(ENTRY.id, changes)

    await waitForEmptyQueue()
    expect(requests.at(-1).body).toEqual({ attachmentIds: ['a', 'b', 'c'] })
  })

  test('keeps its new attachment when it is refused and corrected', async () => {
    const { routes, requests } = await loadEntry(createErrorReply(422, 'Unavailable.'))
    await serviceEntries.updateRecord(ENTRY.id, changes)
    await waitForRefusal()
    routes[PATCH_ROUTE] = ENTRY

    await saveReceipts('b', 'c')

    await waitForEmptyQueue()
    expect(requests.at(-1).body.addedAttachmentIds).toEqual(['c'])
  })
})

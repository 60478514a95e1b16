import { fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native'

import { pressButton } from '@/__tests__/support/actions'
import { createPage, mockApi } from '@/__tests__/support/mockApi'
import { openScreen, renderApp } from '@/__tests__/support/renderApp'
import { signIn } from '@/__tests__/support/session'
import { getDevice } from '@/device/registry'
import { navigationRef } from '@/navigation/stack'

const createDocument = (id, kind, title) => ({
  id,
  kind,
  title,
  sourceId: `source-${id}`,
  sizeBytes: 1_450_000,
  createdAt: '2027-01-10T10:00:00Z',
})
const DOCUMENTS = [
  createDocument('1', 'contract', 'Kaufvertrag VW Golf'),
  createDocument('2', 'checkReport', 'Prüfbericht Škoda Octavia'),
]

const openDocuments = async ({ documents = DOCUMENTS, isPremium = true } = {}) => {
  const routes = {
    'GET /documents': createPage(documents),
    'GET /documents/1/file': new Uint8Array(1),
    'DELETE /documents/1': null,
  }
  const requests = mockApi(routes)
  await signIn({ isPremium })
  await renderApp()
  await openScreen('Tabs', { screen: 'Documents' })
  return { routes, requests }
}

test('a free user without documents is offered premium', async () => {
  await openDocuments({ documents: [], isPremium: false })

  await pressButton('See Premium')

  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('Paywall'))
})

test('a free user sees the documents that they have', async () => {
  await openDocuments({ isPremium: false })

  expect(await screen.findByText('Contract · 10 Jan · 1.5 MB')).toBeOnTheScreen()
})

test('a filter hides the other kinds', async () => {
  await openDocuments()

  await userEvent.press(await screen.findByRole('radio', { name: 'Checks' }))

  expect(screen.getByText('Prüfbericht Škoda Octavia')).toBeOnTheScreen()
  expect(screen.queryByText('Kaufvertrag VW Golf')).toBeNull()
})

test('the search ignores case and accents', async () => {
  await openDocuments()

  await userEvent.paste(await screen.findByLabelText('Search documents'), 'skoda')

  expect(screen.getByText('Prüfbericht Škoda Octavia')).toBeOnTheScreen()
  expect(screen.queryByText('Kaufvertrag VW Golf')).toBeNull()
})

test('the list shares a document under its title and date', async () => {
  await openDocuments()

  await pressButton('Actions for Kaufvertrag VW Golf')
  await pressButton(/Share/)

  await waitFor(() =>
    expect(getDevice().sharing.sharePdf).toHaveBeenCalledWith(
      expect.stringContaining('1.pdf'),
      'Kaufvertrag VW Golf 10.01.2027.pdf',
    ),
  )
})

test('cancelling the confirmation keeps the document', async () => {
  const { requests } = await openDocuments()
  await pressButton(/Kaufvertrag VW Golf.*MB/)

  await pressButton('Delete')
  const dialog = within(await screen.findByLabelText('Delete document?'))
  await userEvent.press(dialog.getByRole('button', { name: 'Cancel' }))

  expect(screen.getByRole('img', { name: 'PDF' })).toBeOnTheScreen()
  expect(requests.map(({ route }) => route)).not.toContain('DELETE /documents/1')
})

test('a confirmed deletion is sent to the server', async () => {
  const { requests } = await openDocuments()
  await pressButton('Actions for Kaufvertrag VW Golf')
  await pressButton(/Delete/)

  await pressButton('Delete')

  await waitFor(() => expect(requests.map(({ route }) => route)).toContain('DELETE /documents/1'))
})

test('a failed download can be retried', async () => {
  const { routes } = await openDocuments()
  await pressButton(/Prüfbericht.*MB/)
  await screen.findByText(/needs a connection/)

  routes['GET /documents/2/file'] = new Uint8Array(1)
  await pressButton('Try again')

  expect(await screen.findByRole('img', { name: 'PDF' })).toBeOnTheScreen()
})

test('a PDF that cannot be shown says so', async () => {
  await openDocuments()
  await pressButton(/Kaufvertrag VW Golf.*MB/)

  await fireEvent(await screen.findByRole('img', { name: 'PDF' }), 'error')

  expect(screen.getByText(/damaged or protected/)).toBeOnTheScreen()
})

test('the viewer explains an unknown document', async () => {
  await openDocuments()

  await openScreen('DocumentViewer', { documentId: 'deleted' })

  expect(await screen.findByText('Document not found')).toBeOnTheScreen()
})

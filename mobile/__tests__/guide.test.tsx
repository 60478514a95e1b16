import AsyncStorage from '@react-native-async-storage/async-storage'
import { cleanup, screen, userEvent, waitFor } from '@testing-library/react-native'

import { createPage, mockApi } from '@/__tests__/support/mockApi'
import { openScreen, renderApp } from '@/__tests__/support/renderApp'
import { signIn } from '@/__tests__/support/session'
import { continueAsGuest } from '@/stores/session'

const createArticle = (id, topic, title, bodyMarkdown) => ({
  id,
  topic,
  title,
  bodyMarkdown,
  summary: 'In short.',
  locale: 'en',
  reviewedOn: '2027-01-10',
})

const ARTICLES = [
  createArticle('keeper', 'registration', 'Change of keeper', '## Steps\n\n1. Get an **eVB**.'),
  createArticle('inspection', 'registration', 'Inspection', 'Book the Prüfung.'),
  createArticle('evb', 'insurance', 'The eVB number', 'It has seven characters.'),
]

const openGuide = async (routes = { 'GET /articles': createPage(ARTICLES) }) => {
  mockApi(routes)
  await continueAsGuest()
  await renderApp()
}

const typeSearchQuery = async (query) =>
  userEvent.paste(await screen.findByRole('searchbox'), query)

const getArticleButtons = () => screen.getAllByRole('button', { name: /In short/ })

test('a guest sees the articles under their topics', async () => {
  await openGuide()

  expect(await screen.findByRole('heading', { name: 'Registration' })).toBeOnTheScreen()
})

test('a topic without articles is omitted', async () => {
  await openGuide()

  await screen.findByText('Inspection')

  expect(screen.queryByRole('heading', { name: 'Selling' })).not.toBeOnTheScreen()
})

test('the reader shows the Markdown', async () => {
  await openGuide()

  await userEvent.press(await screen.findByText('Change of keeper'))

  expect(await screen.findByRole('heading', { name: 'Steps' })).toBeOnTheScreen()
})

test('the reader shows the review date', async () => {
  await openGuide()

  await userEvent.press(await screen.findByText('Change of keeper'))

  expect(await screen.findByText(/As of 10 Jan 2027/)).toBeOnTheScreen()
})

test('the reader leads to the other articles of the topic', async () => {
  await openGuide()
  await userEvent.press(await screen.findByText('Change of keeper'))

  await userEvent.press(await screen.findByRole('button', { name: /Inspection/ }))

  expect(await screen.findByText('Book the Prüfung.')).toBeOnTheScreen()
})

test('a removed article says that it is gone', async () => {
  await openGuide()

  await openScreen('Article', { articleId: 'removed' })

  expect(await screen.findByText('Article not found')).toBeOnTheScreen()
})

test('search lists a match in the title before one in the body', async () => {
  await openGuide()

  await typeSearchQuery('evb')

  expect(getArticleButtons()).toHaveLength(2)
  expect(getArticleButtons()[0]).toHaveTextContent(/The eVB number/)
})

test('search finds an umlaut typed as two letters', async () => {
  await openGuide()

  await typeSearchQuery('pruefung')

  expect(getArticleButtons()[0]).toHaveTextContent(/Inspection/)
})

test('a search without a match leads back to all articles', async () => {
  await openGuide()
  await typeSearchQuery('bicycle')

  await userEvent.press(screen.getByRole('button', { name: 'Show all articles' }))

  expect(getArticleButtons()).toHaveLength(3)
})

test('the guide opens offline although its tab was never visited', async () => {
  mockApi({ 'GET /articles': createPage(ARTICLES) })
  await signIn()
  await renderApp()
  await waitFor(async () => expect(await AsyncStorage.getItem('articles/en')).not.toBeNull())
  await cleanup()
  mockApi({})
  await renderApp()

  await openScreen('Tabs', { screen: 'Guide' })

  expect(await screen.findByText('Inspection')).toBeOnTheScreen()
})

test('a failed first download can be retried', async () => {
  const routes = {}
  await openGuide(routes)
  const retryButton = await screen.findByRole('button', { name: 'Try again' })
  routes['GET /articles'] = createPage(ARTICLES)

  await userEvent.press(retryButton)

  expect(await screen.findByText('Inspection')).toBeOnTheScreen()
})

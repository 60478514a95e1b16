import { pressButton, setApiReachable } from '../support/actions'
import { defineTour, scrollToTop } from '../support/tour'

defineTour('guide', async ({ openPhone, capture, texts, locale }) => {
  const { page, api } = await openPhone()
  const { items: articles } = await (await api.get('/articles', { params: { locale } })).json()
  const openArticle = (articleId: string) => {
    const { title } = articles.find(({ id }: { id: string }) => id === articleId)
    return page.getByRole('button', { name: title }).click()
  }
  await pressButton(page, texts.auth.continueAsGuest)
  await page.getByText(articles[0].title).waitFor()
  await capture(page, 'topics')
  await page.mouse.move(100, 400)
  await page.mouse.wheel(0, 10_000)
  await capture(page, 'topics-end')

  await page.mouse.wheel(0, -10_000)
  await openArticle('change-of-keeper')
  await capture(page, 'article')
  await scrollToTop(page.getByText('1', { exact: true }))
  await capture(page, 'article-steps')
  await scrollToTop(page.getByText(texts.guide.related))
  await capture(page, 'article-end')
  await openArticle('registration-certificate')
  await capture(page, 'article-table')

  await pressButton(page, texts.common.back)
  await page.getByRole('searchbox').fill('eVB')
  await capture(page, 'search')
  await page.getByRole('searchbox').fill('Zeppelin')
  await capture(page, 'search-empty')

  await setApiReachable(page, false)
  await page.evaluate((key) => localStorage.removeItem(key), `articles/${locale}`)
  await page.reload()
  await page.getByRole('button', { name: texts.common.retry }).waitFor()
  await capture(page, 'offline-without-cache')

  await page.route('**/articles?*', () => {})
  await page.reload()
  await page.getByRole('progressbar').waitFor()
  await capture(page, 'loading')

  // An unparsable review date makes the reader throw.
  await page.route('**/articles?*', (route) =>
    route.fulfill({ json: { items: [{ ...articles[0], reviewedOn: 'invalid' }] } }),
  )
  await page.reload()
  await openArticle('change-of-keeper')
  await page.getByText(texts.settings.crash.title).waitFor()
  await capture(page, 'recovery')
  await pressButton(page, texts.settings.crash.restart)
  await page.getByRole('searchbox').waitFor()
})

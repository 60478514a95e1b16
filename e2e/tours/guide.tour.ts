import { pressButton, setApiReachable } from '../support/actions'
import { defineTour } from '../support/tour'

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

  await openArticle('change-of-keeper')
  await capture(page, 'article')
  await page.getByText(texts.guide.related).scrollIntoViewIfNeeded()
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

  // An unparsable review date makes the reader throw.
  await page.route('**/articles?*', (route) =>
    route.fulfill({ json: { items: [{ ...articles[0], reviewedOn: 'invalid' }] } }),
  )
  await pressButton(page, texts.common.retry)
  await openArticle('change-of-keeper')
  await page.getByText(texts.settings.crash.title).waitFor()
  await capture(page, 'recovery')
  await pressButton(page, texts.settings.crash.restart)
  await page.getByRole('searchbox').waitFor()
})

import type { Article } from '@/services/articleService'
import { matchesQuery } from '@/utils/search'

/** Returns the matches in the title first, then those in the summary, then those in the body. */
export const searchArticles = (articles: Article[], query: string): Article[] => {
  const selectMatches = (getText: (article: Article) => string): Article[] =>
    articles.filter((article) => matchesQuery(getText(article), query))

  return [
    ...new Set([
      ...selectMatches(({ title }) => title),
      ...selectMatches(({ title, summary }) => `${title} ${summary}`),
      ...selectMatches(({ title, summary, bodyMarkdown }) => `${title} ${summary} ${bodyMarkdown}`),
    ]),
  ]
}

import { apiClient } from '@/services/apiClient'
import type { Locale, Schemas } from '@/services/apiTypes'

export type Article = Schemas['ArticleResponse']
export type ArticleTopic = Article['topic']

export const fetchArticles = async (locale: Locale): Promise<Article[]> =>
  (await apiClient.get('/articles', { params: { locale } })).data.items

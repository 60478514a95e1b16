import AsyncStorage from '@react-native-async-storage/async-storage'
import { create } from 'zustand'

import { LOCALES } from '@/lang/i18n'
import type { Locale } from '@/services/apiTypes'
import { fetchArticles } from '@/services/articleService'
import type { Article } from '@/services/articleService'

// The guide is public, so its cache belongs to no user and survives a sign-out.
const buildStorageKey = (locale: Locale): string => `articles/${locale}`

export const useArticlesByLocale = create<Partial<Record<Locale, Article[]>>>(() => ({}))

export const refreshArticles = async (locale: Locale): Promise<void> => {
  const articles = await fetchArticles(locale)
  useArticlesByLocale.setState({ [locale]: articles })
  await AsyncStorage.setItem(buildStorageKey(locale), JSON.stringify(articles))
}

/**
 * Reads the cache and downloads each missing language in the background, so that the guide opens
 * offline although its tab was never visited.
 */
export const restoreArticles = async (): Promise<void> => {
  for (const locale of LOCALES) {
    const json = await AsyncStorage.getItem(buildStorageKey(locale))
    useArticlesByLocale.setState({ [locale]: json ? (JSON.parse(json) as Article[]) : undefined })
    if (!json) {
      // The guide tab repeats the request and shows its error.
      refreshArticles(locale).catch(() => {})
    }
  }
}

import { useNavigation } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import ListRow from '@/components/ListRow'
import RecordList from '@/components/RecordList'
import Screen from '@/components/Screen'
import SearchField from '@/components/SearchField'
import { layout } from '@/config/theme'
import { useIsNarrow } from '@/hooks/useIsNarrow'
import { useLocale } from '@/hooks/useLocale'
import { useRefresh } from '@/hooks/useRefresh'
import { searchArticles } from '@/screens/guide/searchArticles'
import TopicCard from '@/screens/guide/TopicCard'
import { APPEARANCE_BY_TOPIC, TOPICS } from '@/screens/guide/topics'
import type { Article } from '@/services/articleService'
import { refreshArticles, useArticlesByLocale } from '@/stores/articles'

const GuideScreen = () => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isNarrow = useIsNarrow()
  const locale = useLocale()
  const articles = useArticlesByLocale((articlesByLocale) => articlesByLocale[locale])
  const refreshState = useRefresh(useCallback(() => refreshArticles(locale), [locale]))
  const [query, setQuery] = useState('')
  const openArticle = ({ id }: Article): void => navigation.navigate('Article', { articleId: id })

  const sections = TOPICS.map((topic) => ({
    id: topic,
    articles: articles?.filter((article) => article.topic === topic) ?? [],
  })).filter((section) => section.articles.length > 0)
  const matches = articles && query.trim() !== '' ? searchArticles(articles, query) : null

  return (
    <Screen isTab isScrollable={false} title={t('common.tabs.Guide')}>
      {articles && (
        <View style={styles.search}>
          <SearchField label={t('guide.search')} value={query} onChangeText={setQuery} />
        </View>
      )}
      {matches ? (
        <RecordList
          key="matches"
          hasLoaded
          isDivided
          items={matches}
          refreshState={refreshState}
          getHeading={() => t('guide.matchCount', { count: matches.length })}
          emptyState={{
            icon: 'text-search',
            title: t('guide.noMatchTitle'),
            message: t('guide.noMatchMessage'),
            action: { label: t('guide.showAll'), onPress: () => setQuery('') },
          }}
          renderItem={(article) => (
            <ListRow
              title={article.title}
              subtitle={article.summary}
              onPress={() => openArticle(article)}
              {...(!isNarrow && APPEARANCE_BY_TOPIC[article.topic])}
            />
          )}
        />
      ) : (
        <RecordList
          key="topics"
          hasLoaded={articles !== undefined}
          items={sections}
          refreshState={refreshState}
          renderItem={(section) => (
            <TopicCard
              topic={section.id}
              title={t(`guide.topics.${section.id}`)}
              articles={section.articles}
              onOpen={openArticle}
            />
          )}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: layout.screenPadding, paddingTop: 12, paddingBottom: 4 },
})

export default GuideScreen

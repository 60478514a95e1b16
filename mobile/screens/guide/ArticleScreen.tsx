import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/AppText'
import MissingRecordScreen from '@/components/MissingRecordScreen'
import Pill from '@/components/Pill'
import Screen from '@/components/Screen'
import { useLocale } from '@/hooks/useLocale'
import type { ScreenProps } from '@/navigation/types'
import ArticleBody from '@/screens/guide/ArticleBody'
import TopicCard from '@/screens/guide/TopicCard'
import { APPEARANCE_BY_TOPIC } from '@/screens/guide/topics'
import { useArticlesByLocale } from '@/stores/articles'
import { formatDate, joinDetails } from '@/utils/format'

const WORDS_PER_MINUTE = 150

const estimateReadingMinutes = (markdown: string): number =>
  Math.ceil(markdown.split(/\s+/).length / WORDS_PER_MINUTE)

const ArticleScreen = ({ navigation, route }: ScreenProps<'Article'>) => {
  const { t } = useTranslation()
  const locale = useLocale()
  const articles = useArticlesByLocale((articlesByLocale) => articlesByLocale[locale]) ?? []
  const article = articles.find(({ id }) => id === route.params.articleId)

  // A refresh can remove the open article.
  if (!article) {
    return <MissingRecordScreen title={t('common.tabs.Guide')} record="article" />
  }

  const { topic } = article
  const appearance = APPEARANCE_BY_TOPIC[topic]
  const relatedArticles = articles.filter((other) => other.topic === topic && other !== article)

  return (
    <Screen title={t('common.tabs.Guide')} banner={null}>
      <View style={styles.introduction}>
        <Pill label={t(`guide.topics.${topic}`)} {...appearance} />
        <AppText role="heading" variant="headline">
          {article.title}
        </AppText>
        <AppText variant="caption" isSecondary>
          {joinDetails(
            t('guide.readingTime', { minutes: estimateReadingMinutes(article.bodyMarkdown) }),
            t('guide.reviewedOn', { date: formatDate(article.reviewedOn) }),
          )}
        </AppText>
      </View>
      <ArticleBody markdown={article.bodyMarkdown} tone={appearance.tone} />
      <AppText variant="caption" isSecondary style={styles.disclaimer}>
        {t('common.disclaimer.text')}
      </AppText>
      {relatedArticles.length > 0 && (
        <TopicCard
          topic={topic}
          title={t('guide.related')}
          articles={relatedArticles}
          onOpen={({ id }) => navigation.replace('Article', { articleId: id })}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'flex-start', gap: 8, paddingVertical: 4 },
  disclaimer: { marginBottom: 12 },
})

export default ArticleScreen

import { StyleSheet, View } from 'react-native'

import AppText from '@/components/AppText'
import Card from '@/components/Card'
import Icon from '@/components/Icon'
import ListRow from '@/components/ListRow'
import { useColors } from '@/hooks/useTheme'
import { APPEARANCE_BY_TOPIC } from '@/screens/guide/topics'
import type { Article, ArticleTopic } from '@/services/articleService'

interface TopicCardProps {
  topic: ArticleTopic
  title: string
  articles: Article[]
  onOpen: (article: Article) => void
}

const TopicCard = ({ topic, title, articles, onOpen }: TopicCardProps) => {
  const colors = useColors()
  const { icon, tone } = APPEARANCE_BY_TOPIC[topic]

  return (
    <Card isDivided>
      <View style={[styles.heading, { backgroundColor: colors.tones[tone].fill }]}>
        <Icon name={icon} tone={tone} size={28} />
        <AppText role="heading" variant="subtitle" tone={tone} style={styles.title}>
          {title}
        </AppText>
      </View>
      {articles.map((article) => (
        <ListRow
          key={article.id}
          title={article.title}
          subtitle={article.summary}
          onPress={() => onOpen(article)}
        />
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  title: { flex: 1 },
})

export default TopicCard

import type { IconName } from '@/components/Icon'
import type { Tone } from '@/config/theme'
import type { ArticleTopic } from '@/services/articleService'

export const APPEARANCE_BY_TOPIC: Record<ArticleTopic, { icon: IconName; tone: Tone }> = {
  registration: { icon: 'card-account-details-outline', tone: 'accent' },
  insurance: { icon: 'umbrella-outline', tone: 'ok' },
  buying: { icon: 'car-search-outline', tone: 'buyer' },
  selling: { icon: 'car-key', tone: 'seller' },
}

export const TOPICS = Object.keys(APPEARANCE_BY_TOPIC) as ArticleTopic[]

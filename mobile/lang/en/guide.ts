import type de from '@/lang/de/guide'

export default {
  topics: {
    registration: 'Registration',
    insurance: 'Insurance',
    buying: 'Buying',
    selling: 'Selling',
  },
  search: 'Search the guide',
  matchCount_one: '{{count}} result',
  matchCount_other: '{{count}} results',
  noMatchTitle: 'Nothing found',
  noMatchMessage: 'Try another word, such as “register” or “eVB”.',
  showAll: 'Show all articles',
  readingTime: '{{minutes}} min read',
  reviewedOn: 'As of {{date}}',
  related: 'More on this topic',
} satisfies typeof de

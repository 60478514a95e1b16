export default {
  topics: {
    registration: 'Zulassung',
    insurance: 'Versicherung',
    buying: 'Kaufen',
    selling: 'Verkaufen',
  },
  search: 'Ratgeber durchsuchen',
  matchCount_one: '{{count}} Treffer',
  matchCount_other: '{{count}} Treffer',
  noMatchTitle: 'Nichts gefunden',
  noMatchMessage: 'Versuch es mit einem anderen Wort, zum Beispiel „ummelden“ oder „eVB“.',
  showAll: 'Alle Artikel zeigen',
  readingTime: '{{minutes}} Min. Lesezeit',
  reviewedOn: 'Stand: {{date}}',
  related: 'Mehr zum Thema',
}

export default {
  inProgress: 'In Arbeit',
  finished: 'Abgeschlossen',
  emptyTitle: 'Bereit für den Handschlag',
  emptyMessage: 'Deine Verträge und Checks erscheinen hier.',
}

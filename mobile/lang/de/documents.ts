export default {
  search: 'Dokument suchen',
  filterLabel: 'Art des Dokuments',
  filters: {
    all: 'Alle',
    contract: 'Verträge',
    checkReport: 'Checks',
    serviceHistory: 'Servicehefte',
  },
  kinds: { contract: 'Vertrag', checkReport: 'Prüfbericht', serviceHistory: 'Serviceheft' },
  document: 'Dokument',
  actions: 'Aktionen für {{title}}',
  empty: {
    title: 'Noch keine Dokumente',
    message: 'Unterschriebene Verträge, Prüfberichte und Servicehefte findest du hier.',
    action: 'Check starten',
  },
  noMatch: {
    title: 'Nichts gefunden',
    message: 'Zu deiner Suche und deinem Filter passt kein Dokument.',
    action: 'Alle anzeigen',
  },
  premium: {
    title: 'Alle Unterlagen an einem Ort',
    message:
      'Mit Premium erstellst du Verträge, Prüfberichte und Servicehefte. Verträge auf Einladung sind kostenlos.',
    action: 'Premium ansehen',
  },
  deleteTitle: 'Dokument löschen?',
  deleteMessage: '„{{title}}“ wird aus deinem Konto und von deinen Handys gelöscht.',
  deleteContractNote: 'Die andere Seite behält ihr Exemplar.',
  deleted: 'Dokument gelöscht',
}

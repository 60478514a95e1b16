export default {
  appName: 'Handschlag',
  back: 'Zurück',
  cancel: 'Abbrechen',
  clear: '{{label}} leeren',
  close: 'Schließen',
  continue: 'Weiter',
  copy: 'Kopieren',
  copied: 'Kopiert',
  delete: 'Löschen',
  done: 'Fertig',
  edit: 'Bearbeiten',
  loading: 'Wird geladen',
  openSettings: 'Einstellungen öffnen',
  optional: '{{label}} (optional)',
  retry: 'Erneut versuchen',
  save: 'Speichern',
  select: 'Auswählen',
  settings: 'Einstellungen',
  share: 'Teilen',
  tabs: {
    Garage: 'Garage',
    Calendar: 'Kalender',
    Tools: 'Werkzeuge',
    Documents: 'Dokumente',
    Guide: 'Ratgeber',
  },
  errors: {
    loadTitle: 'Das hat nicht geklappt',
    network: 'Dafür brauchst du eine Verbindung. Prüfe dein Netz und versuch es noch einmal.',
    storage: 'Das Handy konnte nicht speichern. Gib Speicherplatz frei, bevor du die App schließt.',
    unexpected: 'Da ist etwas schiefgegangen. Versuch es noch einmal.',
  },
  missing: {
    appointment: {
      title: 'Termin nicht gefunden',
      message: 'Er wurde gelöscht, vielleicht auf einem anderen Handy.',
    },
    article: {
      title: 'Artikel nicht gefunden',
      message: 'Er gehört nicht mehr zum Ratgeber.',
    },
    check: {
      title: 'Check nicht gefunden',
      message: 'Er wurde gelöscht, vielleicht auf einem anderen Handy.',
    },
    contract: {
      title: 'Kein Zugriff mehr',
      message:
        'Du wurdest aus diesem Vertrag entfernt, oder er wurde gelöscht. Mit einem neuen Code kannst du wieder beitreten.',
    },
    document: {
      title: 'Dokument nicht gefunden',
      message: 'Es wurde gelöscht, vielleicht auf einem anderen Handy.',
    },
    serviceEntry: {
      title: 'Eintrag nicht gefunden',
      message: 'Er wurde gelöscht, vielleicht auf einem anderen Handy.',
    },
    vehicle: {
      title: 'Fahrzeug nicht gefunden',
      message: 'Es wurde gelöscht, vielleicht auf einem anderen Handy.',
    },
  },
  validation: {
    required: 'Diese Angabe fehlt.',
    tooLong: 'Erlaubt sind höchstens {{maxLength}} Zeichen.',
    amount: 'Gib einen Betrag ein, zum Beispiel 1.234,56.',
    mileage: 'Gib 0 bis 2.000.000 km ein, zum Beispiel 80.000.',
  },
  discard: {
    title: 'Änderungen verwerfen?',
    message: 'Was du hier eingegeben hast, geht verloren.',
    confirm: 'Verwerfen',
    cancel: 'Weiter bearbeiten',
  },
  disclaimer: {
    title: 'Gut zu wissen',
    text: 'Handschlag bietet keine Rechtsberatung und ersetzt keine amtliche Untersuchung und kein Gutachten.',
    contract:
      'Der Vertrag ist eine allgemeine Vorlage für Verkäufe von privat. Lies ihn vollständig, bevor du unterschreibst.',
    check:
      'Die Checkliste gibt allgemeine Hinweise. Lass das Auto im Zweifel von einer Werkstatt oder Prüfstelle ansehen.',
    accept: 'Verstanden',
  },
  sync: {
    paused: 'Synchronisierung pausiert',
    waiting_one: '{{count}}\u00a0Änderung\u00a0wartet',
    waiting_other: '{{count}}\u00a0Änderungen\u00a0warten',
    refused_one: '{{count}} Änderung wurde abgelehnt',
    refused_other: '{{count}} Änderungen wurden abgelehnt',
    title: 'Offene Änderungen',
    explanation:
      'Diese Änderungen liegen nur auf diesem Handy. Wartende werden gesendet, sobald du online bist.',
    pending: 'Wartet',
    notSaved: 'Nicht gespeichert',
    discardTitle: 'Änderung verwerfen?',
    discardMessage: '„{{description}}“ wird nicht gespeichert und geht verloren.',
    emptyTitle: 'Alles gespeichert',
    emptyMessage: 'Keine Änderung wartet.',
  },
}

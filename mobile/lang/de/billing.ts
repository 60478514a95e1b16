export default {
  title: 'Handschlag Premium',
  premium: 'Premium',
  unlock: 'Premium freischalten',
  headline: 'Sicher kaufen und verkaufen',
  pitch: 'Von der Besichtigung bis zur Übergabe hast du alles schwarz auf weiß.',
  lapsedHeadline: 'Mach mit Premium weiter',
  lapsedPitch: 'Dein Abo ist am {{date}} abgelaufen. Alles, was du erstellt hast, bleibt lesbar.',
  features: {
    contract: { title: 'Kaufvertrag zu zweit', text: 'Live ausfüllen und unterschreiben' },
    check: { title: 'Gebrauchtwagen-Check', text: 'Mit Fotos, Bericht und Vergleich' },
    serviceBook: { title: 'Digitales Serviceheft', text: 'Mit Belegen, beim Verkauf übertragbar' },
    documents: { title: 'Meine Dokumente', text: 'Alle PDFs an einem Ort' },
  },
  freeFeatures:
    'Garage, Kalender und Ratgeber bleiben kostenlos. Wen du zu einem Vertrag einlädst, zahlt nichts.',
  loadingPrice: 'Preis wird geladen …',
  periods: {
    day_one: 'pro Tag',
    day_other: 'alle {{count}} Tage',
    week_one: 'pro Woche',
    week_other: 'alle {{count}} Wochen',
    month_one: 'pro Monat',
    month_other: 'alle {{count}} Monate',
    year_one: 'pro Jahr',
    year_other: 'alle {{count}} Jahre',
  },
  renewalSummary: 'Verlängert sich automatisch, bis du kündigst.',
  renewalTerms: {
    appStore:
      'Premium kostet {{price}} und wird über deinen Apple Account abgerechnet. Das Abo verlängert sich automatisch, wenn du es nicht spätestens 24 Stunden vor Ende der Laufzeit im App Store kündigst.',
    playStore:
      'Premium kostet {{price}} und wird über dein Google-Play-Konto abgerechnet. Das Abo verlängert sich automatisch, wenn du es nicht vor Ende der Laufzeit bei Google Play kündigst.',
  },
  terms: 'Nutzungsbedingungen',
  privacyPolicy: 'Datenschutz',
  subscribe: 'Premium abonnieren',
  checkStatus: 'Status prüfen',
  activated: 'Premium ist aktiv.',
  outcomes: {
    cancelled: 'Kauf abgebrochen. Es wurde nichts berechnet.',
    refused:
      'Der Store hat den Kauf abgelehnt. Prüfe deine Zahlungsart und versuch es noch einmal.',
    pending:
      'Dein Kauf wartet auf die Zahlung oder eine Freigabe. Premium startet danach von selbst.',
    unconfirmed:
      'Dein Kauf ist beim Store eingegangen. Premium startet, sobald wir ihn bestätigen können. Du zahlst nicht doppelt.',
  },
  offline: 'Du bist offline. Für den Kauf brauchst du eine Verbindung.',
  storeUnavailable:
    'Premium lässt sich gerade nicht kaufen. Prüfe, ob du im Store angemeldet bist und Käufe erlaubt sind.',
  restore: 'Käufe wiederherstellen',
  nothingToRestore: 'In deinem Store-Konto gibt es kein aktives Abo.',
  restoreFailed: 'Wir konnten deine Käufe nicht abrufen. Prüfe, ob du im Store angemeldet bist.',
  status: {
    active: 'Aktiv',
    free: 'Kaufverträge, Checks und Serviceheft',
    lapsed: 'Abgelaufen am {{date}}',
    renews: 'Verlängert sich am {{date}}',
    ends: 'Läuft bis {{date}}',
  },
  manage: 'Abo verwalten',
  manageIn: {
    appStore: 'Im App Store ändern oder kündigen',
    playStore: 'Bei Google Play ändern oder kündigen',
  },
}

export default {
  tagline: 'Auto privat kaufen und verkaufen. Alles Wichtige an einem Ort.',
  features: {
    contract: { title: 'Kaufvertrag zu zweit', text: 'Live ausfüllen und unterschreiben' },
    check: { title: 'Gebrauchtwagen-Check', text: 'Schritt für Schritt vor Ort prüfen' },
    serviceBook: { title: 'Serviceheft und Termine', text: 'Keine HU mehr verpassen' },
  },
  email: 'E-Mail-Adresse',
  emailInvalid: 'Gib eine E-Mail-Adresse ein, zum Beispiel erika@example.org.',
  sendCode: 'Code senden',
  continueAsGuest: 'Als Gast fortfahren',
  sessionExpired: 'Deine Anmeldung ist abgelaufen. Melde dich erneut an, es geht nichts verloren.',
  signIn: 'Anmelden',
  signInPrompt: 'Kostenlos anmelden',
  guestMessages: {
    Garage: 'Mit einem Konto behältst du deine Fahrzeuge und ihre Daten im Blick.',
    Calendar: 'Mit einem Konto erinnern wir dich rechtzeitig an HU, Versicherung und Inspektion.',
    Tools:
      'Mit einem Konto trittst du einem Kaufvertrag bei. Mit Premium erstellst du Verträge und Checks.',
    Documents: 'Mit einem Konto findest du hier deine Verträge, Prüfberichte und Servicehefte.',
  },
  codeTitle: 'Schau in dein Postfach',
  codeMessage: 'Wir haben einen sechsstelligen Code an {{email}} geschickt. Er gilt 10 Minuten.',
  code: 'Anmeldecode',
  codeHint: 'Nichts angekommen? Sieh im Spam-Ordner nach.',
  codeIncomplete: 'Der Code hat sechs Ziffern.',
  resendCode: 'Neuen Code senden',
  codeResent: 'Ein neuer Code ist unterwegs.',
}

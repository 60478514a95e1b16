export default {
  title: 'Kaufvertrag',
  roles: {
    seller: 'Verkäufer',
    buyer: 'Käufer',
  },
  editDescription: 'Kaufvertrag: {{label}}',
  new: {
    title: 'Neuer Kaufvertrag',
    subtitle: 'Allein oder live auf zwei Handys',
    roleQuestion: 'Was hast du vor?',
    roleMissing: 'Wähle, ob du verkaufst oder kaufst.',
    seller: {
      title: 'Ich verkaufe',
      description: 'Du beschreibst Auto, Zustand und Preis.',
    },
    buyer: {
      title: 'Ich kaufe',
      description: 'Du trägst deine Daten ein und prüfst den Rest.',
    },
    modeQuestion: 'Wie füllt ihr den Vertrag aus?',
    live: {
      title: 'Auf zwei Handys',
      description: 'Beide tippen gleichzeitig. Für die andere Seite ist das kostenlos.',
    },
    solo: {
      title: 'Auf diesem Handy',
      description: 'Du füllst alles aus, und ihr unterschreibt beide hier.',
    },
    prefilled: 'Die Daten deines Autos werden übernommen.',
    suggested: 'Daten und Mängel aus deinem Check sieht der Verkäufer als Vorschläge.',
    start: 'Vertrag starten',
  },
  join: {
    title: 'Vertrag beitreten',
    subtitle: 'Mit dem Code der anderen Seite',
    heading: 'Code eingeben oder scannen',
    invitedHeading: 'Du bist eingeladen',
    message: 'Ausfüllen, unterschreiben und dein PDF speichern ist für dich kostenlos.',
    code: 'Einladungscode',
    incomplete: 'Der Code hat 6 Zeichen.',
    privacy:
      'Die andere Seite sieht deine E-Mail-Adresse und deine Angaben im Vertrag. Hattest du schon einen Vertrag, übernehmen wir daraus Name, Anschrift, Geburtsdatum und Telefon.',
    submit: 'Beitreten',
  },
  links: {
    signInTitle: 'Melde dich zuerst an',
    join: 'Du wurdest zu einem Kaufvertrag eingeladen. Mit einem kostenlosen Konto geht es gleich weiter.',
    transfer:
      'Jemand hat dir ein Serviceheft geschickt. Mit einem kostenlosen Konto übernimmst du es.',
    request:
      'Jemand bittet dich um das Serviceheft deines Autos. Nach der Anmeldung kannst du es senden.',
  },
  card: {
    withCounterparty: {
      seller: 'Verkauf an {{name}}',
      buyer: 'Kauf von {{name}}',
    },
    withoutCounterparty: {
      seller: 'Verkauf',
      buyer: 'Kauf',
    },
    details: 'Angaben',
    signature: 'Unterschrift',
    handover: 'Übergabe',
    phases: {
      draft: 'Entwurf',
      invited: 'Eingeladen',
      shared: 'Zu zweit',
      signing: 'Unterschrift',
      amending: 'Änderung',
      handover: 'Übergabe',
      completed: 'Unterschrieben',
      cancelled: 'Abgebrochen',
    },
  },
  invite: {
    title: 'Einladen',
    message: {
      seller: 'Der Verkäufer scannt den Code oder gibt ihn unter „Vertrag beitreten“ ein.',
      buyer: 'Der Käufer scannt den Code oder gibt ihn unter „Vertrag beitreten“ ein.',
    },
    shareMessage:
      'Lass uns den Kaufvertrag gemeinsam in der App Handschlag ausfüllen. Für dich ist das kostenlos: Werkzeuge öffnen, dann „Vertrag beitreten“.',
    create: 'Code erstellen',
    renew: 'Neuen Code erstellen',
    joined: '{{email}} ist beigetreten.',
    guestTitle: 'Wer ist dabei?',
    guestMessage:
      'Den Namen trägt die Person selbst ein. Vergleiche ihn vor der Unterschrift mit ihrem Ausweis.',
  },
  presence: {
    online: 'ist online',
    away: 'ist offline',
    deleted: 'Konto gelöscht',
    unknown: 'Status unbekannt',
    inField: 'bei: {{label}}',
    notJoined: 'Noch nicht dabei',
    invite: {
      seller: 'Verkäufer einladen',
      buyer: 'Käufer einladen',
    },
    soloTitle: 'Ein Handy',
    soloStatus: 'Du tippst für beide',
    ownRole: {
      seller: 'Du verkaufst',
      buyer: 'Du kaufst',
    },
  },
  section: {
    complete: 'Vollständig',
    incomplete: 'Unvollständig',
    deferred: 'Erst am Tag der Übergabe',
    missing_one: 'Noch {{count}} Angabe',
    missing_other: 'Noch {{count}} Angaben',
    missingFrom: {
      seller_one: 'Noch {{count}} Angabe vom Verkäufer',
      seller_other: 'Noch {{count}} Angaben vom Verkäufer',
      buyer_one: 'Noch {{count}} Angabe vom Käufer',
      buyer_other: 'Noch {{count}} Angaben vom Käufer',
    },
  },
  footer: {
    preview: 'Vorschau',
    nextField: 'Nächste Angabe',
    review: 'Zur Unterschrift',
    signatures: 'Unterschriften',
    summary: 'Zur Übersicht',
  },
  amounts: {
    price: 'Kaufpreis',
    deposit: 'Anzahlung',
    balance: 'Restbetrag',
  },
  typedDates: {
    date: {
      separator: '.',
      placeholder: 'TT.MM.JJJJ',
    },
    month: {
      separator: '/',
      placeholder: 'MM/JJJJ',
    },
  },
  suggestions: {
    title: 'Vorschläge des Käufers',
    banner_one: '{{count}} Vorschlag aus dem Check des Käufers',
    banner_other: '{{count}} Vorschläge aus dem Check des Käufers',
    show: 'Ansehen',
    explanation:
      'Was du übernimmst, steht als Angabe des Verkäufers im Vertrag. Übernimm nur, was stimmt.',
    accept: 'Übernehmen',
    acceptAll: 'Alle übernehmen',
    fromBuyer: 'Vorschlag des Käufers',
    notAccepted: 'Dein Vorschlag, noch nicht übernommen',
  },
  offers: {
    currentTime: 'Aktuelle Uhrzeit',
    now: 'Jetzt',
    price: 'Voller Kaufpreis',
    odometer: 'Wie oben im Vertrag',
  },
  notices: {
    signaturesCleared: 'Eine Änderung hat die Unterschrift zurückgesetzt.',
    dismiss: 'Verstanden',
    signedBy: {
      seller: 'Der Verkäufer hat unterschrieben. Jede Änderung setzt die Unterschrift zurück.',
      buyer: 'Der Käufer hat unterschrieben. Jede Änderung setzt die Unterschrift zurück.',
    },
    locked: 'Ihr habt beide unterschrieben. Die Angaben sind gesperrt.',
    handoverOpen: 'Der Kauf ist unterschrieben und gesperrt. Offen ist nur noch die Übergabe.',
    amending:
      'Ihr ändert einen unterschriebenen Vertrag. Bis beide neu unterschreiben, gilt die letzte Fassung.',
    cancelled: 'Dieser Vertrag wurde abgebrochen. Du kannst ihn nur noch lesen.',
    partyDeleted: 'Die andere Seite hat ihr Konto gelöscht. Du kannst den Vertrag nur noch lesen.',
  },
  actions: {
    title: 'Weitere Aktionen',
    decline: 'Nein, zurück',
    switchToLive: {
      label: 'Auf zwei Handys umstellen',
      summary: 'Die andere Seite einladen',
      question: 'Auf zwei Handys umstellen?',
      consequence:
        'Danach bearbeitest du nur noch deine eigenen Angaben. Eine vorhandene Unterschrift wird zurückgesetzt.',
    },
    amend: {
      label: 'Vertrag ändern',
      summary: 'Beide unterschreiben danach neu',
      question: 'Vertrag nachträglich ändern?',
      consequence:
        'Beide Unterschriften werden zurückgesetzt. Die unterschriebene Fassung bleibt erhalten und gilt, bis ihr beide neu unterschreibt.',
    },
    discardAmendment: {
      label: 'Änderung verwerfen',
      summary: 'Zurück zur unterschriebenen Fassung',
      question: 'Änderung verwerfen?',
      consequence:
        'Alles, was ihr seit den letzten Unterschriften am Kaufvertrag geändert habt, geht verloren.',
    },
    removeGuest: {
      label: 'Person entfernen',
      question: 'Diese Person entfernen?',
      consequence:
        'Sie verliert sofort den Zugriff. Ihre Angaben und alle Unterschriften werden gelöscht.',
    },
    cancel: {
      label: 'Vertrag abbrechen',
      summary: 'Der Kauf kommt nicht zustande',
      question: 'Vertrag abbrechen?',
      consequence:
        'Danach kann ihn niemand mehr bearbeiten oder unterschreiben. Das lässt sich nicht rückgängig machen.',
    },
    delete: {
      label: 'Vertrag löschen',
      summary: 'Aus deiner Liste entfernen',
      question: 'Vertrag löschen?',
      consequence:
        'Er verschwindet mit allen Angaben aus deiner Liste. Das lässt sich nicht rückgängig machen.',
    },
  },
  code: {
    qrCode: 'QR-Code zum Scannen',
    validUntil: 'Gültig bis {{time}}',
    shareText: '{{message}}\n\nCode: {{code}}\n{{link}}',
    lengthHint: '{{codeLength}} Buchstaben und Ziffern',
    paste: 'Einfügen',
    scan: 'QR-Code scannen',
    scanHint: 'Richte die Kamera auf den QR-Code auf dem anderen Handy.',
    wrongKind: 'Dieser Code passt hier nicht. Lass dir den richtigen zeigen oder schicken.',
    cameraDenied: 'Zum Scannen braucht Handschlag die Kamera. Du kannst den Code auch eintippen.',
    cameraFailed: 'Die Kamera lässt sich nicht starten. Tipp den Code bitte ein.',
  },
}

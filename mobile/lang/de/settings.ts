export default {
  memberSince: 'Dabei seit {{month}}',
  guest: {
    title: 'Du bist als Gast hier',
    message: 'Mit einem kostenlosen Konto nutzt du Garage und Kalender.',
  },
  language: {
    title: 'Sprache',
    hint: 'Deine Eingaben bleiben, wie du sie getippt hast. PDFs sind immer auf Deutsch.',
  },
  legal: {
    title: 'Rechtliches',
    privacyPolicy: 'Datenschutzerklärung',
    terms: 'Nutzungsbedingungen',
    imprint: 'Impressum',
  },
  version: 'Handschlag {{version}}',
  signOut: {
    action: 'Abmelden',
    title: 'Abmelden?',
    message:
      'Deine Daten bleiben in deinem Konto. Auf diesem Handy bekommst du keine Erinnerungen mehr.',
    pendingTitle: 'Noch nicht alles gespeichert',
    pendingMessage_one:
      '{{count}} Änderung liegt nur auf diesem Handy. Wenn du dich jetzt abmeldest, geht sie verloren.',
    pendingMessage_other:
      '{{count}} Änderungen liegen nur auf diesem Handy. Wenn du dich jetzt abmeldest, gehen sie verloren.',
    pendingConfirm: 'Trotzdem abmelden',
  },
  deletion: {
    action: 'Konto löschen',
    introduction: 'Du löschst das Konto {{email}}. Das lässt sich nicht rückgängig machen.',
    subscription:
      'Dein Premium-Abo endet dadurch nicht. Kündige es im App Store oder bei Google Play, sonst zahlst du weiter.',
    lostHeading: 'Das geht verloren',
    lost: {
      garage: { title: 'Garage und Kalender', text: 'Fahrzeuge, Termine und Erinnerungen' },
      serviceBook: { title: 'Servicehefte und Checks', text: 'Mit allen Belegen und Fotos' },
      documents: {
        title: 'Verträge und Dokumente',
        text: 'Sichere vorher die PDFs, die du noch brauchst',
      },
      signIn: { title: 'Anmeldung und Passkeys', text: 'Auf allen deinen Geräten' },
    },
    keptHeading: 'Das bleibt bei anderen',
    kept: {
      contracts: {
        title: 'Gemeinsame Verträge',
        text: 'Die andere Seite behält sie mit deinen Angaben und deiner Unterschrift. Was noch nicht abgeschlossen ist, wird abgebrochen.',
      },
      transfers: { title: 'Übertragene Servicehefte', text: 'Der Käufer behält seine Kopie.' },
    },
    openDocuments: 'Zu meinen Dokumenten',
    confirmTitle: 'Konto endgültig löschen?',
    confirmMessage:
      'Deine Fahrzeuge, Termine, Servicehefte, Checks, Verträge und Dokumente werden sofort gelöscht.',
    confirm: 'Endgültig löschen',
    done: 'Dein Konto wurde gelöscht.',
  },
  crash: {
    title: 'Da ging etwas schief',
    message: 'Die App konnte diese Ansicht nicht anzeigen. Was du gespeichert hast, ist noch da.',
    restart: 'Zur Startseite',
  },
}

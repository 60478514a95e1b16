export default {
  title: 'Passkeys',
  summary: 'Ohne Code anmelden',
  emptyTitle: 'Ohne Code anmelden',
  explanation:
    'Mit einem Passkey meldest du dich per Gesicht, Fingerabdruck oder Displaysperre an. Der Anmeldecode funktioniert weiterhin.',
  add: 'Passkey hinzufügen',
  added: 'Passkey hinzugefügt.',
  addFailed: 'Das hat nicht geklappt. Prüfe, ob dein Handy eine Displaysperre hat.',
  alreadyRegistered: 'Auf diesem Handy gibt es schon einen Passkey für dein Konto.',
  unsupported: 'Dieses Handy unterstützt keine Passkeys.',
  unnamed: 'Passkey',
  addedOn: 'Erstellt am {{date}}',
  lastUsedOn: 'Zuletzt benutzt am {{date}}',
  neverUsed: 'Noch nicht benutzt',
  remove: 'Entfernen',
  removeLabel: '{{name}} entfernen',
  removeTitle: 'Passkey entfernen?',
  removeMessage:
    'Mit dem Passkey „{{name}}“ kannst du dich dann nicht mehr anmelden. Lösche ihn danach auch in deinem Passwortmanager.',
  removed: 'Passkey entfernt.',
  signIn: 'Mit Passkey anmelden',
  noPasskey:
    'Auf diesem Handy gibt es noch keinen Passkey. Melde dich per Code an und füge in den Einstellungen einen hinzu.',
  signInFailed: 'Das hat nicht geklappt. Versuch es noch einmal oder melde dich per Code an.',
}

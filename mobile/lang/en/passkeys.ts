import type de from '@/lang/de/passkeys'

export default {
  title: 'Passkeys',
  summary: 'Sign in without a code',
  emptyTitle: 'Sign in without a code',
  explanation:
    'A passkey signs you in with your face, fingerprint or screen lock. The email code keeps working.',
  add: 'Add a passkey',
  added: 'Passkey added.',
  addFailed: 'That did not work. Check that your phone has a screen lock.',
  alreadyRegistered: 'This phone already has a passkey for your account.',
  unsupported: 'This phone does not support passkeys.',
  unnamed: 'Passkey',
  addedOn: 'Created on {{date}}',
  lastUsedOn: 'Last used on {{date}}',
  neverUsed: 'Not used yet',
  remove: 'Remove',
  removeLabel: 'Remove {{name}}',
  removeTitle: 'Remove this passkey?',
  removeMessage:
    'You will no longer be able to sign in with the passkey “{{name}}”. Delete it from your password manager afterwards.',
  removed: 'Passkey removed.',
  signIn: 'Sign in with a passkey',
  noPasskey: 'This phone has no passkey yet. Sign in with a code, then add one in Settings.',
  signInFailed: 'That did not work. Try again, or sign in with a code.',
} satisfies typeof de

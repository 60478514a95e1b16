import type de from '@/lang/de/settings'

export default {
  memberSince: 'Member since {{month}}',
  guest: {
    title: 'You are here as a guest',
    message: 'A free account gives you the garage and the calendar.',
  },
  language: {
    title: 'Language',
    hint: 'Your entries stay as you typed them. PDFs are always in German.',
  },
  legal: {
    title: 'Legal',
    privacyPolicy: 'Privacy policy',
    terms: 'Terms of use',
    imprint: 'Imprint',
  },
  version: 'Handschlag {{version}}',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your data stays in your account. You will get no more reminders on this phone.',
    pendingTitle: 'Not everything is saved yet',
    pendingMessage_one:
      '{{count}} change exists only on this phone. If you sign out now, it will be lost.',
    pendingMessage_other:
      '{{count}} changes exist only on this phone. If you sign out now, they will be lost.',
    pendingConfirm: 'Sign out anyway',
  },
  deletion: {
    action: 'Delete account',
    introduction: 'You are deleting the account {{email}}. This cannot be undone.',
    subscription:
      'This does not end your Premium subscription. Cancel it in the App Store or on Google Play, or you will keep paying.',
    lostHeading: 'What you lose',
    lost: {
      garage: { title: 'Garage and calendar', text: 'Vehicles, appointments and reminders' },
      serviceBook: { title: 'Service books and checks', text: 'With all receipts and photos' },
      documents: {
        title: 'Contracts and documents',
        text: 'Save the PDFs that you still need first',
      },
      signIn: { title: 'Sign-in and passkeys', text: 'On all of your devices' },
    },
    keptHeading: 'What others keep',
    kept: {
      contracts: {
        title: 'Shared contracts',
        text: 'The other party keeps them, with your details and your signature. Any that are not completed yet are cancelled.',
      },
      transfers: { title: 'Transferred service books', text: 'The buyer keeps their copy.' },
    },
    openDocuments: 'Go to my documents',
    confirmTitle: 'Delete your account for good?',
    confirmMessage:
      'Your vehicles, appointments, service books, checks, contracts and documents will be deleted at once.',
    confirm: 'Delete for good',
    done: 'Your account has been deleted.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'The app could not show this screen. Everything that you saved is still there.',
    restart: 'Back to the start',
  },
} satisfies typeof de

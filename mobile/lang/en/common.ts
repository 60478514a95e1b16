import type de from '@/lang/de/common'

export default {
  appName: 'Handschlag',
  back: 'Back',
  cancel: 'Cancel',
  clear: 'Clear {{label}}',
  close: 'Close',
  continue: 'Continue',
  copy: 'Copy',
  copied: 'Copied',
  delete: 'Delete',
  done: 'Done',
  edit: 'Edit',
  loading: 'Loading',
  openSettings: 'Open settings',
  optional: '{{label}} (optional)',
  retry: 'Try again',
  save: 'Save',
  select: 'Select',
  settings: 'Settings',
  share: 'Share',
  tabs: {
    Garage: 'Garage',
    Calendar: 'Calendar',
    Tools: 'Tools',
    Documents: 'Documents',
    Guide: 'Guide',
  },
  errors: {
    loadTitle: 'That did not work',
    network: 'This needs a connection. Check your signal and try again.',
    storage: 'Your phone could not save this. Free up storage before you close the app.',
    unexpected: 'Something went wrong. Try again.',
  },
  missing: {
    appointment: {
      title: 'Appointment not found',
      message: 'It was deleted, perhaps on another phone.',
    },
    article: {
      title: 'Article not found',
      message: 'It is no longer part of the guide.',
    },
    check: {
      title: 'Check not found',
      message: 'It was deleted, perhaps on another phone.',
    },
    contract: {
      title: 'No longer available',
      message:
        'You were removed from this contract, or it was deleted. You can join again with a new code.',
    },
    document: {
      title: 'Document not found',
      message: 'It was deleted, perhaps on another phone.',
    },
    serviceEntry: {
      title: 'Entry not found',
      message: 'It was deleted, perhaps on another phone.',
    },
    vehicle: {
      title: 'Vehicle not found',
      message: 'It was deleted, perhaps on another phone.',
    },
  },
  validation: {
    required: 'This is required.',
    tooLong: 'Use at most {{maxLength}} characters.',
    amount: 'Enter an amount, such as 1,234.56.',
    mileage: 'Enter 0 to 2,000,000 km, such as 80,000.',
  },
  discard: {
    title: 'Discard changes?',
    message: 'What you entered here will be lost.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  disclaimer: {
    title: 'Good to know',
    text: 'Handschlag gives no legal advice and does not replace an official inspection or an expert report.',
    contract:
      'The contract is a general template for private sales. Read all of it before you sign.',
    check:
      'The checklist is general advice. If in doubt, have a workshop or inspection centre look at the car.',
    accept: 'Got it',
  },
  sync: {
    paused: 'Sync paused',
    waiting_one: '{{count}}\u00a0change waiting',
    waiting_other: '{{count}}\u00a0changes waiting',
    refused_one: '{{count}} change was refused',
    refused_other: '{{count}} changes were refused',
    title: 'Pending changes',
    explanation:
      'These changes exist only on this phone. Waiting ones are sent once you are online.',
    pending: 'Waiting',
    notSaved: 'Not saved',
    discardTitle: 'Discard this change?',
    discardMessage: '“{{description}}” will not be saved and will be lost.',
    emptyTitle: 'Everything is saved',
    emptyMessage: 'No change is waiting.',
  },
} satisfies typeof de

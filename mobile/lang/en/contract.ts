import type de from '@/lang/de/contract'

export default {
  title: 'Purchase contract',
  roles: {
    seller: 'Seller',
    buyer: 'Buyer',
  },
  editDescription: 'Contract: {{label}}',
  new: {
    title: 'New contract',
    subtitle: 'Alone or live on two phones',
    roleQuestion: 'What are you doing?',
    roleMissing: 'Choose whether you are selling or buying.',
    seller: {
      title: 'I am selling',
      description: 'You describe the car, its condition and the price.',
    },
    buyer: {
      title: 'I am buying',
      description: 'You enter your details and check the rest.',
    },
    modeQuestion: 'How will you fill it in?',
    live: {
      title: 'On two phones',
      description: 'You both type at once. It is free for the other party.',
    },
    solo: {
      title: 'On this phone',
      description: 'You fill in everything, and you both sign here.',
    },
    prefilled: "Your car's details will be filled in.",
    suggested: 'The seller will see the details and defects from your check as suggestions.',
    start: 'Start contract',
  },
  join: {
    title: 'Join contract',
    subtitle: "With the other party's code",
    heading: 'Enter or scan the code',
    invitedHeading: 'You are invited',
    message: 'Filling in, signing and saving your PDF are free for you.',
    code: 'Invite code',
    incomplete: 'The code has 6 characters.',
    privacy:
      'The other party sees your email address and your entries. If you have had a contract before, your name, address, date of birth and phone are copied from it.',
    submit: 'Join',
  },
  links: {
    signInTitle: 'Sign in first',
    join: 'You were invited to a purchase contract. With a free account you can continue right away.',
    transfer: 'Someone sent you a service history. With a free account you can accept it.',
    request: "Someone is asking for your car's service history. You can send it after signing in.",
  },
  card: {
    withCounterparty: {
      seller: 'Sale to {{name}}',
      buyer: 'Purchase from {{name}}',
    },
    withoutCounterparty: {
      seller: 'Sale',
      buyer: 'Purchase',
    },
    details: 'Details',
    signature: 'Signature',
    handover: 'Handover',
    phases: {
      draft: 'Draft',
      invited: 'Invited',
      shared: 'Shared',
      signing: 'Signing',
      amending: 'Amending',
      handover: 'Handover',
      completed: 'Signed',
      cancelled: 'Cancelled',
    },
  },
  invite: {
    title: 'Invite',
    message: {
      seller: 'The seller scans the code or enters it under “Join contract”.',
      buyer: 'The buyer scans the code or enters it under “Join contract”.',
    },
    shareMessage:
      "Let's fill in the purchase contract together in the Handschlag app. It is free for you: open Tools, then “Join contract”.",
    create: 'Create code',
    renew: 'Create a new code',
    joined: '{{email}} has joined.',
    guestTitle: 'Who joined?',
    guestMessage: 'This person enters their own name. Compare it with their ID before you sign.',
  },
  presence: {
    online: 'is online',
    away: 'is offline',
    deleted: 'Account deleted',
    unknown: 'Status unknown',
    inField: 'at: {{label}}',
    notJoined: 'Not joined yet',
    invite: {
      seller: 'Invite the seller',
      buyer: 'Invite the buyer',
    },
    soloTitle: 'One phone',
    soloStatus: 'You type for both',
    ownRole: {
      seller: 'You sell',
      buyer: 'You buy',
    },
  },
  section: {
    complete: 'Complete',
    incomplete: 'Incomplete',
    deferred: 'On the day of the handover',
    missing_one: '{{count}} entry left',
    missing_other: '{{count}} entries left',
    missingFrom: {
      seller_one: '{{count}} entry left for the seller',
      seller_other: '{{count}} entries left for the seller',
      buyer_one: '{{count}} entry left for the buyer',
      buyer_other: '{{count}} entries left for the buyer',
    },
  },
  footer: {
    preview: 'Preview',
    nextField: 'Next entry',
    review: 'Review and sign',
    signatures: 'View signatures',
    summary: 'Go to summary',
  },
  amounts: {
    price: 'Price',
    deposit: 'Deposit',
    balance: 'Balance',
  },
  typedDates: {
    date: {
      separator: '/',
      placeholder: 'DD/MM/YYYY',
    },
    month: {
      separator: '/',
      placeholder: 'MM/YYYY',
    },
  },
  suggestions: {
    title: "The buyer's suggestions",
    banner_one: "{{count}} suggestion from the buyer's check",
    banner_other: "{{count}} suggestions from the buyer's check",
    show: 'View',
    explanation:
      "What you accept becomes the seller's own statement in the contract. Accept only what is true.",
    accept: 'Accept',
    acceptAll: 'Accept all',
    fromBuyer: "The buyer's suggestion",
    notAccepted: 'Your suggestion, not accepted yet',
  },
  offers: {
    currentTime: 'Current time',
    now: 'Now',
    price: 'The full price',
    odometer: 'As stated above',
  },
  notices: {
    signaturesCleared: 'The contract was changed, so the signature was cleared.',
    dismiss: 'Got it',
    signedBy: {
      seller: 'The seller has signed. Any change clears the signature.',
      buyer: 'The buyer has signed. Any change clears the signature.',
    },
    locked: 'You have both signed. The entries are locked.',
    handoverOpen: 'The purchase is signed and locked. Only the handover is still open.',
    amending:
      'You are amending a signed contract. The last version stands until you both sign again.',
    cancelled: 'This contract was cancelled. You can only read it now.',
    partyDeleted: 'The other party deleted their account. You can only read this contract now.',
  },
  actions: {
    title: 'More actions',
    decline: 'No, go back',
    switchToLive: {
      label: 'Switch to two phones',
      summary: 'Invite the other party',
      question: 'Switch to two phones?',
      consequence: 'You will then edit only your own entries. An existing signature is cleared.',
    },
    amend: {
      label: 'Amend contract',
      summary: 'You both sign again afterwards',
      question: 'Amend the signed contract?',
      consequence:
        'Both signatures are cleared. The signed version is kept, and stands until you both sign again.',
    },
    discardAmendment: {
      label: 'Discard amendment',
      summary: 'Back to the signed version',
      question: 'Discard the amendment?',
      consequence:
        'Everything that either of you changed in the purchase contract since the last signatures is lost.',
    },
    removeGuest: {
      label: 'Remove person',
      question: 'Remove this person?',
      consequence: 'They lose access at once. Their entries and all signatures are deleted.',
    },
    cancel: {
      label: 'Cancel contract',
      summary: 'The sale is not going ahead',
      question: 'Cancel this contract?',
      consequence: 'Nobody can edit or sign it afterwards. This cannot be undone.',
    },
    delete: {
      label: 'Delete contract',
      summary: 'Remove it from your list',
      question: 'Delete this contract?',
      consequence: 'It disappears from your list with all its entries. This cannot be undone.',
    },
  },
  code: {
    qrCode: 'QR code to scan',
    validUntil: 'Valid until {{time}}',
    shareText: '{{message}}\n\nCode: {{code}}\n{{link}}',
    lengthHint: '{{codeLength}} letters and digits',
    paste: 'Paste',
    scan: 'Scan QR code',
    scanHint: 'Point the camera at the QR code on the other phone.',
    wrongKind: 'This code does not belong here. Ask to be shown or sent the right one.',
    cameraDenied: 'Handschlag needs the camera to scan. You can also type the code.',
    cameraFailed: 'The camera could not start. Please type the code.',
  },
} satisfies typeof de

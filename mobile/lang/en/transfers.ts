import type de from '@/lang/de/transfers'

export default {
  action: 'Transfer service history',
  shortAction: 'Transfer',
  actionHint: 'The buyer gets a copy',
  code: 'Transfer code',
  validUntil: 'Works once, until {{date}}',
  revoke: 'Revoke',
  revokeTitle: 'Revoke the transfer?',
  revokeMessage: 'The code {{transferCode}} will no longer work.',
  revoked: 'Transfer revoked',
  send: {
    title: 'Transfer history',
    chooseVehicle: 'Which vehicle did you sell?',
    noVehicleTitle: 'Your garage is empty',
    noVehicleMessage: 'Add the vehicle and its entries before you transfer them.',
    noEntriesMessage: 'Add at least one entry before you transfer the history.',
    contents: 'What the buyer gets',
    contentsHint: 'You keep your service book. Appointments are not transferred.',
    choiceRequired: 'Decide whether costs and receipts go along.',
    method: 'How it reaches the buyer',
    ownCode: 'My own code',
    ownCodeHint: 'You get a code that the buyer redeems in their garage.',
    buyerCode: 'Buyer’s code',
    buyerCodeHint: 'The buyer shows it to you under “Receive service history”.',
    buyerCodeIncomplete: 'Enter all 8 characters of the code.',
    createCode: 'Create code',
    sendToBuyer: 'Send to buyer',
    unsyncedChanges:
      'Changes to this vehicle have not been sent yet. You can transfer once they are saved.',
    openTransfers: 'Open transfers',
    withCosts: 'with costs and receipts',
    withoutCosts: 'without costs and receipts',
    codeInstruction:
      'The buyer taps “Receive service history” in their garage and scans the code. They get the history as it is now, even if you delete the vehicle afterwards.',
    shareText:
      'Here is the service history of the {{vehicle}}. Redeem the code {{transferCode}} in the Handschlag app by {{date}}: {{link}}',
    waitingTitle: 'History sent',
    waitingMessage: 'The buyer can add it to their garage until {{date}}.',
    receivedTitle: 'The buyer has received it',
    receivedMessage: 'The buyer now has a copy of their own. You keep your service book.',
  },
  receive: {
    title: 'Receive service history',
    rowHint: 'Bought a car? Take over its service book',
    waitingTitle: 'A service history is waiting for you',
    instruction:
      'Enter or scan the seller’s code. The vehicle and its entries are added to your garage free of charge.',
    showOwnCode: 'Show my own code',
    showOwnCodeHint: 'The seller enters it on their phone',
    contents: 'What you get',
    accept: 'Add to garage',
    mergeQuestion: 'This vehicle is already in your garage as “{{vehicle}}”.',
    merge: 'Merge',
    mergeHint: 'The entries are added to your own.',
    keepSeparate: 'Keep separate',
    keepSeparateHint: 'The vehicle will be in your garage twice.',
    received: 'Service history received',
  },
  request: {
    title: 'Your receiving code',
    instruction:
      'The seller opens “Transfer service history” on their vehicle and chooses “Buyer’s code”.',
    waiting: 'Waiting for the seller',
    shareText:
      'Please send me the service history in the Handschlag app. My code is {{transferCode}}, valid until {{date}}: {{link}}',
  },
} satisfies typeof de

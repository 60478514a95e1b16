import type de from '@/lang/de/files'

export default {
  kinds: { photo: 'Photo', receipt: 'Receipt' },
  add: { photo: 'Add photo', receipt: 'Add receipt' },
  sources: { camera: 'Take a photo', gallery: 'Choose from gallery', file: 'PDF or image file' },
  count: '{{current}} of {{total}}',
  freeCount: 'Room for {{count}} more',
  freeCount_zero: 'Limit reached',
  page: 'Page {{pageNumber}} of {{pageCount}}',
  previous: 'Previous',
  next: 'Next',
  preparing: 'Preparing…',
  uploading: 'Uploading {{name}}',
  remove: 'Remove {{name}}',
  removeTitle: { photo: 'Remove photo?', receipt: 'Remove receipt?' },
  removeMessage: 'Pictures taken in the app are not in your gallery.',
  removeConfirm: 'Remove',
  denied: {
    camera: 'Handschlag may not use the camera. Allow access to take photos.',
    gallery: 'Handschlag may not see your photos. Allow access to choose one.',
  },
  errors: {
    missing: 'This file is no longer available.',
    notPdf: 'This file is not a PDF. Choose another one.',
    storage: 'The file could not be saved on this phone. Free up some storage.',
    tooLarge: 'The file is too large. The limit is {{maxMegabytes}} MB.',
    tooMany_one: 'There was only room for the first file.',
    tooMany_other: 'There was only room for the first {{count}} files.',
    unreadableImage: 'This file is not a readable image. Choose another one.',
    unreadablePdf: 'This PDF is damaged or protected by a password.',
  },
} satisfies typeof de

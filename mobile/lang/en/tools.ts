import type de from '@/lang/de/tools'

export default {
  inProgress: 'In progress',
  finished: 'Finished',
  emptyTitle: 'Ready for a handshake',
  emptyMessage: 'Your contracts and checks appear here.',
} satisfies typeof de

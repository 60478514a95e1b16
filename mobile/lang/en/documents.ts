import type de from '@/lang/de/documents'

export default {
  search: 'Search documents',
  filterLabel: 'Type of document',
  filters: {
    all: 'All',
    contract: 'Contracts',
    checkReport: 'Checks',
    serviceHistory: 'Service books',
  },
  kinds: { contract: 'Contract', checkReport: 'Check report', serviceHistory: 'Service book' },
  document: 'Document',
  actions: 'Actions for {{title}}',
  empty: {
    title: 'No documents yet',
    message: 'Signed contracts, check reports and service histories appear here.',
    action: 'Start a check',
  },
  noMatch: {
    title: 'Nothing found',
    message: 'No document matches your search and filter.',
    action: 'Show all',
  },
  premium: {
    title: 'All your papers in one place',
    message:
      'With Premium you create contracts, check reports and service histories as PDFs. Contracts that you are invited to are free to save.',
    action: 'See Premium',
  },
  deleteTitle: 'Delete document?',
  deleteMessage: '“{{title}}” will be deleted from your account and your phones.',
  deleteContractNote: 'The other party keeps their copy.',
  deleted: 'Document deleted',
} satisfies typeof de

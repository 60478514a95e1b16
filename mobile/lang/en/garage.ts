import type de from '@/lang/de/garage'

export default { plateLabel: 'Number plate {{plate}}' } satisfies typeof de

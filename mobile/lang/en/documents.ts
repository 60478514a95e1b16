import type de from '@/lang/de/documents'

export default {} satisfies typeof de

import type de from '@/lang/de/files'

export default {} satisfies typeof de

import type de from '@/lang/de/signing'

export default {} satisfies typeof de

import type de from '@/lang/de/contract'

export default {} satisfies typeof de

import type de from '@/lang/de/transfers'

export default {} satisfies typeof de

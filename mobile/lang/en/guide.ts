import type de from '@/lang/de/guide'

export default {} satisfies typeof de

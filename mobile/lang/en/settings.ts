import type de from '@/lang/de/settings'

export default {} satisfies typeof de

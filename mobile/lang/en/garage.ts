import type de from '@/lang/de/garage'

export default {} satisfies typeof de

import type de from '@/lang/de/checks'

export default {} satisfies typeof de

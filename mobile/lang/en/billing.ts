import type de from '@/lang/de/billing'

export default {} satisfies typeof de

import type de from '@/lang/de/serviceBook'

export default {} satisfies typeof de

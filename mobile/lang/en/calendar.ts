import type de from '@/lang/de/calendar'

export default {} satisfies typeof de

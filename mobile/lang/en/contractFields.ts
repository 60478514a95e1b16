import type de from '@/lang/de/contractFields'

export default {} satisfies typeof de

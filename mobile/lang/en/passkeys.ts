import type de from '@/lang/de/passkeys'

export default {} satisfies typeof de

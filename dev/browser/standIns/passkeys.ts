import type { Passkeys } from '@/device/passkeys'

export const passkeysStandIn: Passkeys = {}

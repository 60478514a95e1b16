import type { Sharing } from '@/device/sharing'

export const sharingStandIn: Sharing = {}

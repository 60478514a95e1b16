import type { Files } from '@/device/files'

export const filesStandIn: Files = {}

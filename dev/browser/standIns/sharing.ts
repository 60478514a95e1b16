import type { Sharing } from '@/device/sharing'

export const sharingStandIn: Sharing = {
  sharePdf: async (uri, fileName) => {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click()
  },
}

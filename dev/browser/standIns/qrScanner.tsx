import type { QrScanner, ViewfinderProps } from '@/device/qrScanner'

import { isPermissionDenied } from '../permissions'

/** Reports the text that is pasted into it as the content of a scanned QR code. */
const ViewfinderStandIn = ({ onScan }: ViewfinderProps) => (
  <input
    aria-label="QR content"
    placeholder="Paste the QR content"
    value=""
    onChange={(event) => onScan(event.target.value)}
    style={{ margin: 'auto', width: '50%', padding: 8 }}
  />
)

export const qrScannerStandIn: QrScanner = {
  requestPermission: async () => !isPermissionDenied('camera'),
  Viewfinder: ViewfinderStandIn,
}

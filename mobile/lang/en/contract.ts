import type de from '@/lang/de/contract'

export default {
  code: {
    qrCode: 'QR code to scan',
    validUntil: 'Valid until {{time}}',
    shareText: '{{message}}\n\nCode: {{code}}\n{{link}}',
    lengthHint: '{{codeLength}} letters and digits',
    paste: 'Paste',
    scan: 'Scan QR code',
    scanHint: 'Point the camera at the QR code on the other phone.',
    wrongKind: 'This code does not belong here. Ask to be shown or sent the right one.',
    cameraDenied: 'Handschlag needs the camera to scan. You can also type the code.',
    cameraFailed: 'The camera could not start. Please type the code.',
  },
} satisfies typeof de

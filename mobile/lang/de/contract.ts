export default {
  code: {
    qrCode: 'QR-Code zum Scannen',
    validUntil: 'Gültig bis {{time}}',
    shareText: '{{message}}\n\nCode: {{code}}\n{{link}}',
    lengthHint: '{{codeLength}} Buchstaben und Ziffern',
    paste: 'Einfügen',
    scan: 'QR-Code scannen',
    scanHint: 'Richte die Kamera auf den QR-Code auf dem anderen Handy.',
    wrongKind: 'Dieser Code passt hier nicht. Lass dir den richtigen zeigen oder schicken.',
    cameraDenied: 'Zum Scannen braucht Handschlag die Kamera. Du kannst den Code auch eintippen.',
    cameraFailed: 'Die Kamera lässt sich nicht starten. Tipp den Code bitte ein.',
  },
}

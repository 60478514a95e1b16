export const createFakeQrScanner = () => ({})

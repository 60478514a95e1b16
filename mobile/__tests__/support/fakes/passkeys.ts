export const CREDENTIAL = { id: 'credential-1' }

export const createFakePasskeys = () => ({
  isSupported: jest.fn(() => true),
  getDeviceName: () => 'Pixel 9',
  createCredential: jest.fn(async () => ({ credential: CREDENTIAL })),
  getCredential: jest.fn(async () => ({ credential: CREDENTIAL })),
})

export const createFakeSharing = () => ({ sharePdf: jest.fn(async () => {}) })

export const createFakeSharing = () => ({})

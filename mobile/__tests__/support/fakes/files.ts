export const createFakeFiles = () => ({})

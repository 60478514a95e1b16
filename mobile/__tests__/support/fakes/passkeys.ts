export const createFakePasskeys = () => ({})

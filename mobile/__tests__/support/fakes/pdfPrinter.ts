export const createFakePdfPrinter = () => ({})

export const createFakeDocumentPicker = () => ({})

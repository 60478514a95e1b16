export const createFakePdfViewer = () => ({})

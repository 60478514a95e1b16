export const createFakeImagePicker = () => ({})

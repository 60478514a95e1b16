export type ImagePicker = object

export const nativeImagePicker: ImagePicker = {}

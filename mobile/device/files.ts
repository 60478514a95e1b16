export type Files = object

export const nativeFiles: Files = {}

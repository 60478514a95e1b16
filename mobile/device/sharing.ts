export type Sharing = object

export const nativeSharing: Sharing = {}

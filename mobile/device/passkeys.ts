export type Passkeys = object

export const nativePasskeys: Passkeys = {}

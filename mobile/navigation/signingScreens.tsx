export type SigningParamList = Record<never, never>

export const signingScreens = <></>

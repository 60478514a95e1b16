export type CheckParamList = Record<never, never>

export const checkScreens = <></>

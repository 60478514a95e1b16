export type DocumentParamList = Record<never, never>

export const documentScreens = <></>

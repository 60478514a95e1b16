export type ContractParamList = Record<never, never>

export const contractScreens = <></>

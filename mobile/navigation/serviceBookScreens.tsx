export type ServiceBookParamList = Record<never, never>

export const serviceBookScreens = <></>

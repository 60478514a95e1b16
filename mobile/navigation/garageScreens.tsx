export type GarageParamList = Record<never, never>

export const garageScreens = <></>

export type ServiceBookParamList = {
  ServiceBook: { vehicleId: string }
  ServiceEntry: { entryId: string }
  ServiceEntryForm: { vehicleId: string; entryId?: string }
  ExportHistory: { vehicleId: string }
  /** `transferCode` is a buyer's code; `contractId` addresses that contract's buyer instead. */
  SendHistory: { vehicleId?: string; transferCode?: string; contractId?: string }
  /** `vehicleId` is the vehicle to offer for the merge, by default the one with the same VIN. */
  RedeemTransfer: { transferCode?: string; vehicleId?: string }
  RequestHistory: undefined
}

export const serviceBookScreens = <></>

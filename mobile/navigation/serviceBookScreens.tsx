import type { ServiceEntryFormInput } from '@/models/serviceEntryForm'
import { Stack } from '@/navigation/stack'
import ExportHistoryScreen from '@/screens/serviceBook/ExportHistoryScreen'
import ServiceBookScreen from '@/screens/serviceBook/ServiceBookScreen'
import ServiceEntryFormScreen from '@/screens/serviceBook/ServiceEntryFormScreen'
import ServiceEntryScreen from '@/screens/serviceBook/ServiceEntryScreen'
import RedeemTransferScreen from '@/screens/transfer/RedeemTransferScreen'
import RequestHistoryScreen from '@/screens/transfer/RequestHistoryScreen'
import SendHistoryScreen from '@/screens/transfer/SendHistoryScreen'
import SentTransferScreen from '@/screens/transfer/SentTransferScreen'
import type { ServiceEntry } from '@/services/serviceEntryService'

export type ServiceBookParamList = {
  ServiceBook: { vehicleId: string }
  ServiceEntry: { entryId: string }
  /** `original` and `draft` restore a form that was open when the app was killed. */
  ServiceEntryForm: {
    vehicleId: string
    entryId?: string
    original?: ServiceEntry
    draft?: ServiceEntryFormInput
  }
  ExportHistory: { vehicleId: string }
  /** `transferCode` is a buyer's code; `contractId` addresses that contract's buyer instead. */
  SendHistory: { vehicleId?: string; transferCode?: string; contractId?: string }
  SentTransfer: { transferId: string }
  /** `vehicleId` is the vehicle to offer for the merge, by default the one with the same VIN. */
  RedeemTransfer: { transferCode?: string; vehicleId?: string }
  RequestHistory: undefined
}

export const serviceBookScreens = (
  <>
    <Stack.Screen name="ServiceBook" component={ServiceBookScreen} />
    <Stack.Screen name="ServiceEntry" component={ServiceEntryScreen} />
    <Stack.Screen name="ServiceEntryForm" component={ServiceEntryFormScreen} />
    <Stack.Screen name="ExportHistory" component={ExportHistoryScreen} />
    <Stack.Screen name="SendHistory" component={SendHistoryScreen} />
    <Stack.Screen name="SentTransfer" component={SentTransferScreen} />
    <Stack.Screen name="RedeemTransfer" component={RedeemTransferScreen} />
    <Stack.Screen name="RequestHistory" component={RequestHistoryScreen} />
  </>
)

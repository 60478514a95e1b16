import { Stack } from '@/navigation/stack'
import AppointmentDetailScreen from '@/screens/calendar/AppointmentDetailScreen'
import AppointmentFormScreen from '@/screens/calendar/AppointmentFormScreen'
import VehicleDetailScreen from '@/screens/garage/VehicleDetailScreen'
import VehicleFormScreen from '@/screens/garage/VehicleFormScreen'
import type { AppointmentValues } from '@/stores/appointments'
import type { VehicleValues } from '@/stores/vehicles'

/** A form edits the record of its ID parameter; without one it creates a record from `prefill`. */
export type GarageParamList = {
  VehicleDetail: { vehicleId: string }
  VehicleForm: { vehicleId?: string; prefill?: Partial<VehicleValues> } | undefined
  AppointmentDetail: { appointmentId: string }
  AppointmentForm: { appointmentId?: string; prefill?: Partial<AppointmentValues> } | undefined
}

export const garageScreens = (
  <>
    <Stack.Screen name="VehicleDetail" component={VehicleDetailScreen} />
    <Stack.Screen name="VehicleForm" component={VehicleFormScreen} />
    <Stack.Screen name="AppointmentDetail" component={AppointmentDetailScreen} />
    <Stack.Screen name="AppointmentForm" component={AppointmentFormScreen} />
  </>
)

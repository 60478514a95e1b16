import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import AppText from '@/components/AppText'
import Card from '@/components/Card'
import CarIllustration from '@/components/CarIllustration'
import Icon from '@/components/Icon'
import LicensePlate from '@/components/LicensePlate'
import WriteStatus from '@/components/WriteStatus'
import { useHasLargeText } from '@/hooks/useHasLargeText'
import { getAppointmentIcon } from '@/screens/calendar/appointmentAppearance'
import DuePill from '@/screens/calendar/DuePill'
import type { Appointment } from '@/services/appointmentService'
import type { Vehicle } from '@/services/vehicleService'
import { useDisplayedMileage } from '@/stores/serviceEntries'
import { getAppointmentTitle } from '@/utils/appointments'
import { formatDistance, joinDetails } from '@/utils/format'
import { getMakeAndModel, getVehicleName } from '@/utils/vehicles'

const MAX_ILLUSTRATION_WIDTH = 150
const ILLUSTRATION_WIDTH_RATIO = 0.3

interface VehicleCardProps {
  vehicle: Vehicle
  nextAppointment?: Appointment
  onPress: () => void
}

const VehicleCard = ({ vehicle, nextAppointment, onPress }: VehicleCardProps) => {
  const { t } = useTranslation()
  const { width } = useWindowDimensions()
  const hasLargeText = useHasLargeText()
  const mileageKm = useDisplayedMileage(vehicle)

  return (
    <Card isDivided onPress={onPress}>
      <View style={styles.summary}>
        <View style={styles.identity}>
          <View style={styles.texts}>
            <AppText variant="subtitle" numberOfLines={2}>
              {getVehicleName(vehicle)}
            </AppText>
            <AppText variant="caption" isSecondary numberOfLines={2}>
              {joinDetails(vehicle.nickname && getMakeAndModel(vehicle), formatDistance(mileageKm))}
            </AppText>
            {vehicle.plate ? (
              <View style={styles.plate}>
                <LicensePlate plate={vehicle.plate} />
              </View>
            ) : null}
          </View>
          {!hasLargeText && (
            <CarIllustration
              color={vehicle.color}
              width={Math.min(width * ILLUSTRATION_WIDTH_RATIO, MAX_ILLUSTRATION_WIDTH)}
            />
          )}
        </View>
        <WriteStatus recordId={vehicle.id} />
      </View>
      <View style={styles.appointment}>
        <View style={styles.appointmentLabel}>
          <Icon
            size={20}
            name={nextAppointment ? getAppointmentIcon(nextAppointment) : 'calendar-blank-outline'}
          />
          <AppText numberOfLines={1} isSecondary={!nextAppointment} style={styles.appointmentTitle}>
            {nextAppointment ? getAppointmentTitle(nextAppointment) : t('garage.noAppointment')}
          </AppText>
        </View>
        {nextAppointment && <DuePill appointment={nextAppointment} isDetailed />}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  summary: { gap: 8, padding: 16, paddingBottom: 12 },
  identity: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  texts: { flex: 1, gap: 2 },
  plate: { marginTop: 6 },
  appointment: {
    minHeight: 50,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  appointmentLabel: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  appointmentTitle: { flexShrink: 1 },
})

export default VehicleCard

import { useNavigation } from '@react-navigation/native'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import RecordList from '@/components/RecordList'
import Screen from '@/components/Screen'
import { useRefresh } from '@/hooks/useRefresh'
import VehicleCard from '@/screens/garage/VehicleCard'
import ReceiveHistoryRow from '@/screens/serviceBook/ReceiveHistoryRow'
import { useVehicleAppointments } from '@/stores/appointments'
import { refreshGarage } from '@/stores/garage'
import { refreshServiceEntries } from '@/stores/serviceEntries'
import { vehicles } from '@/stores/vehicles'
import { sortVehicles } from '@/utils/vehicles'

// A card's mileage follows the vehicle's service entries.
const refreshCards = (): Promise<unknown> => Promise.all([refreshGarage(), refreshServiceEntries()])

const GarageScreen = () => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const refreshState = useRefresh(refreshCards)
  const hasLoaded = vehicles.cache.useHasLoaded()
  const records = vehicles.useRecords()
  const appointments = useVehicleAppointments()
  const sortedVehicles = useMemo(() => sortVehicles(records), [records])
  const isEmpty = hasLoaded && records.length === 0
  const openForm = (): void => navigation.navigate('VehicleForm')

  return (
    <Screen
      isTab
      isScrollable={false}
      title={t('common.tabs.Garage')}
      floatingAction={isEmpty ? undefined : { label: t('garage.addVehicle'), onPress: openForm }}
    >
      <RecordList
        items={sortedVehicles}
        hasLoaded={hasLoaded}
        refreshState={refreshState}
        renderItem={(vehicle) => (
          <VehicleCard
            vehicle={vehicle}
            nextAppointment={appointments.find((a) => a.vehicleId === vehicle.id && !a.done)}
            onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}
          />
        )}
        footer={<ReceiveHistoryRow />}
        emptyState={{
          icon: 'garage-open-variant',
          title: t('garage.empty.title'),
          message: t('garage.empty.message'),
          action: { label: t('garage.empty.action'), icon: 'plus', onPress: openForm },
        }}
      />
    </Screen>
  )
}

export default GarageScreen

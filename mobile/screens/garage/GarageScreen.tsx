import { useNavigation } from '@react-navigation/native'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import RecordList from '@/components/RecordList'
import Screen from '@/components/Screen'
import { useRefresh } from '@/hooks/useRefresh'
import VehicleCard from '@/screens/garage/VehicleCard'
import GarageTransferSection from '@/screens/transfer/GarageTransferSection'
import IncomingTransferBanner from '@/screens/transfer/IncomingTransferBanner'
import { useVehicleAppointments } from '@/stores/appointments'
import { refreshGarage } from '@/stores/garage'
import { serviceEntries } from '@/stores/serviceEntries'
import { refreshTransfers, useOpenTransfers } from '@/stores/transfers'
import { vehicles } from '@/stores/vehicles'
import { sortVehicles } from '@/utils/vehicles'

// A card's mileage follows the vehicle's service entries.
const refreshAll = (): Promise<unknown> =>
  Promise.all([refreshGarage(), serviceEntries.refresh(), refreshTransfers()])

const GarageScreen = () => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const refreshState = useRefresh(refreshAll)
  const hasLoaded = vehicles.cache.useHasLoaded()
  const records = vehicles.useRecords()
  const appointments = useVehicleAppointments()
  const incomingTransfers = useOpenTransfers('incoming')
  const sortedVehicles = useMemo(() => sortVehicles(records), [records])
  const openForm = (): void => navigation.navigate('VehicleForm')

  return (
    <Screen
      isTab
      isScrollable={false}
      title={t('common.tabs.Garage')}
      floatingAction={
        records.length > 0 ? { label: t('garage.addVehicle'), onPress: openForm } : undefined
      }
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
        header={
          incomingTransfers.length > 0 &&
          incomingTransfers.map((transfer) => (
            <IncomingTransferBanner key={transfer.id} transfer={transfer} />
          ))
        }
        footer={<GarageTransferSection />}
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

import { useTranslation } from 'react-i18next'

import RecordList from '@/components/RecordList'
import Screen from '@/components/Screen'
import { useRefresh } from '@/hooks/useRefresh'
import type { ScreenProps } from '@/navigation/types'
import VehicleRow from '@/screens/garage/VehicleRow'
import SendHistoryForm from '@/screens/transfer/SendHistoryForm'
import { refreshServiceBook } from '@/stores/serviceEntries'
import { refreshTransfers } from '@/stores/transfers'
import { vehicles } from '@/stores/vehicles'
import { sortVehicles } from '@/utils/vehicles'

const refreshAll = () => Promise.all([refreshServiceBook(), refreshTransfers()])

/** Asks for the vehicle if the route names none, as after a buyer's link. */
const SendHistoryScreen = ({ navigation, route }: ScreenProps<'SendHistory'>) => {
  const { vehicleId, transferCode, contractId } = route.params
  const { t } = useTranslation()
  const vehicle = vehicles.useRecord(vehicleId)
  const allVehicles = vehicles.useRecords()
  const hasLoaded = vehicles.cache.useHasLoaded()
  const refreshState = useRefresh(refreshAll)

  if (vehicle) {
    return (
      <SendHistoryForm
        key={transferCode}
        vehicle={vehicle}
        initialBuyerCode={transferCode}
        contractId={contractId}
        refreshState={refreshState}
        onSent={({ id }) => navigation.replace('SentTransfer', { transferId: id })}
      />
    )
  }
  return (
    <Screen title={t('transfers.send.title')} isScrollable={false}>
      <RecordList
        isDivided
        items={sortVehicles(allVehicles)}
        getHeading={() => t('transfers.send.chooseVehicle')}
        renderItem={(item) => (
          <VehicleRow vehicle={item} onPress={() => navigation.setParams({ vehicleId: item.id })} />
        )}
        hasLoaded={hasLoaded}
        refreshState={refreshState}
        emptyState={{
          icon: 'garage-open-variant',
          title: t('transfers.send.noVehicleTitle'),
          message: t('transfers.send.noVehicleMessage'),
          action: {
            label: t('garage.empty.action'),
            icon: 'plus',
            onPress: () => navigation.navigate('VehicleForm'),
          },
        }}
      />
    </Screen>
  )
}

export default SendHistoryScreen

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import Card from '@/components/Card'
import ListRow from '@/components/ListRow'
import { useRefresh } from '@/hooks/useRefresh'
import OpenTransferList from '@/screens/transfer/OpenTransferList'
import { refreshTransfers, useOpenTransfers } from '@/stores/transfers'
import { vehicles } from '@/stores/vehicles'
import { getMakeAndModel } from '@/utils/vehicles'

/** The garage's way to a transfer code, and to each history that was addressed to this user. */
const ReceiveHistoryRow = () => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const vehicleRecords = vehicles.useRecords()
  const waitingTransfers = useOpenTransfers('incoming')
  // The seller can still show and revoke a code after deleting the sold vehicle.
  const orphanedTransfers = useOpenTransfers('outgoing').filter(
    ({ vehicleId }) => !vehicleRecords.some(({ id }) => id === vehicleId),
  )
  useRefresh(refreshTransfers)

  return (
    <View style={styles.container}>
      <Card isDivided>
        {waitingTransfers.map(({ id, summary, transferCode }) => (
          <ListRow
            key={id}
            icon="book-check-outline"
            tone="ok"
            title={t('transfers.receive.waitingTitle')}
            subtitle={summary ? getMakeAndModel(summary.vehicle) : undefined}
            onPress={() => navigation.navigate('RedeemTransfer', { transferCode })}
          />
        ))}
        <ListRow
          icon="book-arrow-down-outline"
          tone="buyer"
          title={t('transfers.receive.title')}
          subtitle={t('transfers.receive.rowHint')}
          onPress={() => navigation.navigate('RedeemTransfer', {})}
        />
      </Card>
      <OpenTransferList transfers={orphanedTransfers} />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: 12 },
})

export default ReceiveHistoryRow

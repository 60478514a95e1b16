import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import Card from '@/components/Card'
import ListRow from '@/components/ListRow'
import OpenTransferList from '@/screens/transfer/OpenTransferList'
import { useOpenTransfers } from '@/stores/transfers'
import { vehicles } from '@/stores/vehicles'

/** Leads to the entry of a transfer code, and lists the open transfers of deleted vehicles. */
const GarageTransferSection = () => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const vehicleRecords = vehicles.useRecords()
  // The seller can still show and revoke a code after deleting the sold vehicle.
  const orphanedTransfers = useOpenTransfers('outgoing').filter(
    ({ vehicleId }) => !vehicleRecords.some(({ id }) => id === vehicleId),
  )

  return (
    <View style={styles.container}>
      <Card isDivided>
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

export default GarageTransferSection

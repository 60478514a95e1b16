import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import Card from '@/components/Card'
import ListRow from '@/components/ListRow'
import { useRefresh } from '@/hooks/useRefresh'
import { refreshTransfers, useOpenTransfers } from '@/stores/transfers'
import { getMakeAndModel } from '@/utils/vehicles'

/** The garage's way to a transfer code, and to each history that was addressed to this user. */
const ReceiveHistoryRow = () => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const waitingTransfers = useOpenTransfers('incoming')
  useRefresh(refreshTransfers)

  return (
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
  )
}

export default ReceiveHistoryRow

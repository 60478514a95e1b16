import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import Card from '@/components/Card'
import ListRow from '@/components/ListRow'
import SectionHeading from '@/components/SectionHeading'
import type { Transfer } from '@/services/transferService'
import { formatDate, joinDetails } from '@/utils/format'
import { formatCode } from '@/utils/links'
import { getMakeAndModel } from '@/utils/vehicles'

interface OpenTransferListProps {
  transfers: Transfer[]
}

/** The seller's unredeemed transfers, each leading to its code and its revoke button. */
const OpenTransferList = ({ transfers }: OpenTransferListProps) => {
  const { t } = useTranslation()
  const navigation = useNavigation()

  if (transfers.length === 0) {
    return null
  }
  return (
    <>
      <SectionHeading title={t('transfers.send.openTransfers')} />
      <Card isDivided>
        {transfers.map(({ id, transferCode, summary, expiresAt }) => (
          <ListRow
            key={id}
            icon="book-clock-outline"
            tone="notice"
            title={formatCode(transferCode)}
            subtitle={joinDetails(
              summary && getMakeAndModel(summary.vehicle),
              t('transfers.validUntil', { date: formatDate(expiresAt, 'dayMonth') }),
            )}
            onPress={() => navigation.navigate('SentTransfer', { transferId: id })}
          />
        ))}
      </Card>
    </>
  )
}

export default OpenTransferList

import { useTranslation } from 'react-i18next'

import Card from '@/components/Card'
import type { IconName } from '@/components/Icon'
import ListRow from '@/components/ListRow'
import { useHasLargeText } from '@/hooks/useHasLargeText'
import type { Vehicle } from '@/services/vehicleService'
import { joinDetails } from '@/utils/format'
import type { HistoryCounts } from '@/utils/serviceEntries'
import { getMakeAndModel } from '@/utils/vehicles'

interface HistoryContentsCardProps {
  vehicle: Pick<Vehicle, 'make' | 'model' | 'plate' | 'vin'>
  counts: HistoryCounts
  /** Null while the seller has not decided. */
  includeCostsAndReceipts: boolean | null
}

/** What an export or a transfer holds. */
const HistoryContentsCard = ({
  vehicle,
  counts,
  includeCostsAndReceipts,
}: HistoryContentsCardProps) => {
  const { t } = useTranslation()
  const hasLargeText = useHasLargeText()
  // With large text, the VIN needs the width of the icon.
  const getIcon = (icon: IconName): IconName | undefined => (hasLargeText ? undefined : icon)
  const receipts =
    counts.receiptCount > 0
      ? t('serviceBook.receiptCount', { count: counts.receiptCount })
      : t('serviceBook.contents.noReceipts')
  const isExcluded = includeCostsAndReceipts === false

  return (
    <Card isDivided>
      <ListRow
        icon={getIcon('car-outline')}
        title={joinDetails(getMakeAndModel(vehicle), vehicle.plate)}
        subtitle={vehicle.vin ?? undefined}
      />
      <ListRow
        icon={getIcon('wrench-outline')}
        title={joinDetails(
          t('serviceBook.entryCount', { count: counts.entryCount }),
          counts.photoCount > 0 && t('serviceBook.photoCount', { count: counts.photoCount }),
        )}
        subtitle={t('serviceBook.contents.entryDetails')}
      />
      <ListRow
        icon={getIcon(isExcluded ? 'eye-off-outline' : 'receipt-text-outline')}
        tone={includeCostsAndReceipts ? 'accent' : 'neutral'}
        title={t('serviceBook.contents.costsAndReceipts')}
        subtitle={
          isExcluded
            ? t('serviceBook.contents.excluded')
            : joinDetails(
                receipts,
                includeCostsAndReceipts === null && t('serviceBook.contents.undecided'),
              )
        }
      />
    </Card>
  )
}

export default HistoryContentsCard

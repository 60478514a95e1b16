import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import Banner from '@/components/Banner'
import type { Transfer } from '@/services/transferService'
import { joinDetails } from '@/utils/format'
import { getMakeAndModel } from '@/utils/vehicles'

interface IncomingTransferBannerProps {
  transfer: Transfer
}

/** Announces a history that was addressed to this user and is not redeemed yet. */
const IncomingTransferBanner = ({
  transfer: { summary, transferCode },
}: IncomingTransferBannerProps) => {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <Banner
      icon="book-check-outline"
      tone="ok"
      message={t('transfers.receive.waitingTitle')}
      actionLabel={joinDetails(
        summary && getMakeAndModel(summary.vehicle),
        t('transfers.receive.view'),
      )}
      onPress={() => navigation.navigate('RedeemTransfer', { transferCode })}
    />
  )
}

export default IncomingTransferBanner

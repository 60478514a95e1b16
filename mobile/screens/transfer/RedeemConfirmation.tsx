import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import AppText from '@/components/AppText'
import Button from '@/components/Button'
import Card from '@/components/Card'
import ChoiceGroup from '@/components/ChoiceGroup'
import Screen from '@/components/Screen'
import SectionHeading from '@/components/SectionHeading'
import { useAction } from '@/hooks/useAction'
import HistoryContentsCard from '@/screens/serviceBook/HistoryContentsCard'
import type { TransferPreview } from '@/services/transferService'
import { redeemTransfer } from '@/stores/transfers'
import { vehicles } from '@/stores/vehicles'
import { playHaptic } from '@/utils/haptics'
import { showToast } from '@/utils/toast'
import { getVehicleName } from '@/utils/vehicles'

interface RedeemConfirmationProps {
  transferCode: string
  summary: TransferPreview['summary']
  /** The buyer's own vehicle that can take the entries. */
  mergeCandidateId?: string
  onRedeemed: (vehicleId: string) => void
}

const RedeemConfirmation = ({
  transferCode,
  summary,
  mergeCandidateId,
  onRedeemed,
}: RedeemConfirmationProps) => {
  const { t } = useTranslation()
  const mergeCandidate = vehicles.useRecord(mergeCandidateId)
  const [shouldMerge, setShouldMerge] = useState(true)

  const redeem = useAction(async () => {
    const mergeVehicleId = shouldMerge ? mergeCandidate?.id : undefined
    const vehicleId = await redeemTransfer({ transferCode, mergeVehicleId })
    playHaptic('success')
    showToast(t('transfers.receive.received'))
    onRedeemed(vehicleId)
  })

  return (
    <Screen
      title={t('transfers.receive.title')}
      footer={
        <Button
          label={t('transfers.receive.accept')}
          onPress={redeem.run}
          isLoading={redeem.isPending}
        />
      }
    >
      {mergeCandidate && (
        <Card>
          <AppText variant="bodyStrong">
            {t('transfers.receive.mergeQuestion', { vehicle: getVehicleName(mergeCandidate) })}
          </AppText>
          <ChoiceGroup
            isLabelHidden
            label={t('transfers.receive.accept')}
            hint={t(`transfers.receive.${shouldMerge ? 'mergeHint' : 'keepSeparateHint'}`)}
            choices={[
              { value: true, label: t('transfers.receive.merge') },
              { value: false, label: t('transfers.receive.keepSeparate') },
            ]}
            value={shouldMerge}
            onSelect={setShouldMerge}
          />
        </Card>
      )}
      <SectionHeading title={t('transfers.receive.contents')} />
      <HistoryContentsCard
        vehicle={summary.vehicle}
        counts={summary}
        includeCostsAndReceipts={summary.includeCostsAndReceipts}
      />
    </Screen>
  )
}

export default RedeemConfirmation

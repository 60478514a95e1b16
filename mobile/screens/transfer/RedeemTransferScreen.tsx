import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'

import AppText from '@/components/AppText'
import Button from '@/components/Button'
import Card from '@/components/Card'
import CodeEntry from '@/components/CodeEntry'
import ListRow from '@/components/ListRow'
import Screen from '@/components/Screen'
import { useAction } from '@/hooks/useAction'
import type { ScreenProps } from '@/navigation/types'
import RedeemConfirmation from '@/screens/transfer/RedeemConfirmation'
import type { TransferPreview } from '@/services/transferService'
import { previewTransfer } from '@/stores/transfers'
import { CODE_LENGTH_BY_KIND } from '@/utils/links'

/** Takes the seller's code, typed or from the route, and shows its contents before the redeem. */
const RedeemTransferScreen = ({ navigation, route }: ScreenProps<'RedeemTransfer'>) => {
  const { transferCode: routeCode, vehicleId } = route.params
  const { t } = useTranslation()
  const [code, setCode] = useState('')
  const [error, setError] = useState<string>()
  const [found, setFound] = useState<{ transferCode: string; preview: TransferPreview }>()

  const changeCode = (nextCode: string): void => {
    setCode(nextCode)
    setError(undefined)
    setFound(undefined)
  }

  const lookUpCode = useAction(async (transferCode: string) => {
    if (transferCode.length < CODE_LENGTH_BY_KIND.transfer) {
      setError(t('transfers.codeIncomplete'))
      return
    }
    const preview = await previewTransfer(transferCode)
    if (preview.receivedVehicleId) {
      navigation.replace('ServiceBook', { vehicleId: preview.receivedVehicleId })
    } else {
      setFound({ transferCode, preview })
    }
  }, setError)

  const openRouteCode = useEffectEvent((transferCode: string) => {
    changeCode(transferCode)
    void lookUpCode.run(transferCode)
  })
  useEffect(() => {
    if (routeCode) {
      openRouteCode(routeCode)
    }
  }, [routeCode])

  if (found) {
    return (
      <RedeemConfirmation
        transferCode={found.transferCode}
        summary={found.preview.summary}
        mergeCandidateId={vehicleId ?? found.preview.matchingVehicleId ?? undefined}
        onRedeemed={(receivedId) => navigation.replace('ServiceBook', { vehicleId: receivedId })}
      />
    )
  }
  return (
    <Screen
      title={t('transfers.receive.title')}
      footer={
        <Button
          label={t('common.continue')}
          onPress={() => lookUpCode.run(code)}
          isLoading={lookUpCode.isPending}
        />
      }
    >
      <Card>
        <AppText isSecondary>{t('transfers.receive.instruction')}</AppText>
        <CodeEntry
          kind="transfer"
          label={t('transfers.code')}
          code={code}
          error={error}
          onChange={changeCode}
          onComplete={lookUpCode.run}
        />
      </Card>
      <Card isDivided>
        <ListRow
          icon="qrcode"
          tone="buyer"
          title={t('transfers.receive.showOwnCode')}
          subtitle={t('transfers.receive.showOwnCodeHint')}
          onPress={() => navigation.replace('RequestHistory')}
        />
      </Card>
    </Screen>
  )
}

export default RedeemTransferScreen

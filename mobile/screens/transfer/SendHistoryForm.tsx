import { useNavigation } from '@react-navigation/native'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller'

import AppText from '@/components/AppText'
import Banner from '@/components/Banner'
import Button from '@/components/Button'
import Card from '@/components/Card'
import ChoiceGroup from '@/components/ChoiceGroup'
import CodeEntry from '@/components/CodeEntry'
import LoadingState from '@/components/LoadingState'
import Screen from '@/components/Screen'
import SectionHeading from '@/components/SectionHeading'
import { useAction } from '@/hooks/useAction'
import type { RefreshState } from '@/hooks/useRefresh'
import { requirePremium } from '@/navigation/requirePremium'
import CostsChoice from '@/screens/serviceBook/CostsChoice'
import HistoryContentsCard from '@/screens/serviceBook/HistoryContentsCard'
import OpenTransferList from '@/screens/transfer/OpenTransferList'
import { ApiError } from '@/services/ApiError'
import type { Transfer } from '@/services/transferService'
import type { Vehicle } from '@/services/vehicleService'
import { serviceEntries, useServiceEntries } from '@/stores/serviceEntries'
import { sendHistory, useOpenTransfers } from '@/stores/transfers'
import { useQueuedWrites } from '@/stores/writeQueue'
import { playHaptic } from '@/utils/haptics'
import { CODE_LENGTH_BY_KIND } from '@/utils/links'
import { countHistory } from '@/utils/serviceEntries'
import { showErrorToast } from '@/utils/toast'

const CODE_ERRORS = [
  'transferCodeUnknown',
  'transferCodeExpired',
  'transferCodeUsed',
  'ownTransferCode',
]

interface SendHistoryFormProps {
  vehicle: Vehicle
  initialBuyerCode?: string
  contractId?: string
  refreshState: RefreshState
  onSent: (transfer: Transfer) => void
}

const SendHistoryForm = ({
  vehicle,
  initialBuyerCode = '',
  contractId,
  refreshState,
  onSent,
}: SendHistoryFormProps) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null)
  const choiceOffsetY = useRef(0)
  const entries = useServiceEntries(vehicle.id)
  const hasLoaded = serviceEntries.cache.useHasLoaded()
  const openTransfers = useOpenTransfers('outgoing').filter(
    ({ vehicleId }) => vehicleId === vehicle.id,
  )
  // The server takes the snapshot, so it must first have everything that this screen shows.
  const hasQueuedWrites = useQueuedWrites((writes) =>
    writes.some(({ partitionKey }) => partitionKey === vehicle.id),
  )
  const [includeCosts, setIncludeCosts] = useState<boolean | null>(null)
  const [usesBuyerCode, setUsesBuyerCode] = useState(initialBuyerCode !== '')
  const [buyerCode, setBuyerCode] = useState(initialBuyerCode)
  const [errors, setErrors] = useState<{ choice?: string; code?: string }>({})

  const showErrors = (nextErrors: typeof errors): void => {
    playHaptic('error')
    setErrors(nextErrors)
    if (nextErrors.choice) {
      scrollRef.current?.scrollTo({ y: choiceOffsetY.current })
    } else {
      scrollRef.current?.scrollToEnd()
    }
  }

  const selectMethod = (isBuyerCode: boolean): void => {
    setUsesBuyerCode(isBuyerCode)
    // The code field appears below the fold, and exists only after the next render.
    requestAnimationFrame(() => scrollRef.current?.scrollToEnd())
  }

  const send = useAction(
    async () => {
      if (includeCosts === null) {
        showErrors({ choice: t('transfers.send.choiceRequired') })
      } else if (usesBuyerCode && buyerCode.length < CODE_LENGTH_BY_KIND.request) {
        showErrors({ code: t('transfers.codeIncomplete') })
      } else if (await requirePremium()) {
        const transfer = await sendHistory({
          vehicleId: vehicle.id,
          includeCostsAndReceipts: includeCosts,
          transferCode: usesBuyerCode ? buyerCode : undefined,
          contractId,
        })
        playHaptic('success')
        onSent(transfer)
      }
    },
    (message, error) =>
      error instanceof ApiError && CODE_ERRORS.includes(error.errorCode)
        ? showErrors({ code: message })
        : showErrorToast(message),
  )

  if (!hasLoaded) {
    return (
      <Screen title={t('transfers.send.title')}>
        <LoadingState refreshState={refreshState} />
      </Screen>
    )
  }
  const footer = (
    <>
      {hasQueuedWrites && (
        <Banner
          icon="cloud-clock-outline"
          message={t('transfers.send.unsyncedChanges')}
          onPress={() => navigation.navigate('PendingWrites')}
        />
      )}
      <Button
        label={t(`transfers.send.${usesBuyerCode || contractId ? 'sendToBuyer' : 'createCode'}`)}
        onPress={send.run}
        isLoading={send.isPending}
        isDisabled={hasQueuedWrites}
      />
    </>
  )

  return (
    <Screen title={t('transfers.send.title')} scrollRef={scrollRef} footer={footer}>
      <OpenTransferList transfers={openTransfers} />
      <SectionHeading title={t('transfers.send.contents')} />
      <HistoryContentsCard
        vehicle={vehicle}
        counts={countHistory(entries)}
        includeCostsAndReceipts={includeCosts}
      />
      <AppText variant="caption" isSecondary>
        {t('transfers.send.contentsHint')}
      </AppText>
      <View
        onLayout={({ nativeEvent }) => {
          choiceOffsetY.current = nativeEvent.layout.y
        }}
      >
        <Card>
          <CostsChoice
            value={includeCosts}
            error={includeCosts === null ? errors.choice : undefined}
            onSelect={setIncludeCosts}
          />
          {!contractId && (
            <ChoiceGroup
              label={t('transfers.send.method')}
              hint={t(`transfers.send.${usesBuyerCode ? 'buyerCodeHint' : 'ownCodeHint'}`)}
              choices={[
                { value: false, label: t('transfers.send.ownCode') },
                { value: true, label: t('transfers.send.buyerCode') },
              ]}
              value={usesBuyerCode}
              onSelect={selectMethod}
            />
          )}
          {usesBuyerCode && (
            <CodeEntry
              kind="request"
              label={t('transfers.send.buyerCode')}
              code={buyerCode}
              error={errors.code}
              onChange={(code) => {
                setBuyerCode(code)
                setErrors({})
              }}
            />
          )}
        </Card>
      </View>
    </Screen>
  )
}

export default SendHistoryForm

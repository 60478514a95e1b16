import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'

import AppText from '@/components/AppText'
import Banner from '@/components/Banner'
import ButtonRow from '@/components/ButtonRow'
import Screen from '@/components/Screen'
import { MAX_BAR_FONT_SCALE } from '@/config/theme'
import { useAction } from '@/hooks/useAction'
import { useLiveContract } from '@/hooks/useLiveContract'
import type { ScreenProps } from '@/navigation/types'
import SignatureCanvas from '@/screens/signing/SignatureCanvas'
import { findSigningBlocker } from '@/utils/contracts'
import { useContractContent } from '@/screens/signing/useContractContent'
import { ApiError } from '@/services/ApiError'
import { signContract } from '@/services/contractService'
import { useIsOnline } from '@/stores/connectivity'
import { storeContract, useContract, useHasPendingEdits } from '@/stores/contracts'
import { formatShortAmount, joinDetails } from '@/utils/format'
import { playHaptic } from '@/utils/haptics'
import { isMoreThanDot } from '@/utils/signature'
import type { Stroke } from '@/utils/signature'
import { showErrorToast } from '@/utils/toast'

const SignaturePadScreen = ({ navigation, route }: ScreenProps<'SignaturePad'>) => {
  const { t } = useTranslation()
  const { contractId, stage, role, contentHash } = route.params
  useLiveContract(contractId)
  const contract = useContract(contractId)
  const [content] = useContractContent(contractId, stage)
  const isOnline = useIsOnline()
  const hasPendingEdits = useHasPendingEdits(contractId)
  const [strokes, setStrokes] = useState<Stroke[]>([])
  const blocker = contract && findSigningBlocker(contract, { isOnline, hasPendingEdits })
  const isWithdrawn = !contract || contract.status === 'cancelled'
  const hasContentChanged = content !== undefined && content.contentHash !== contentHash
  const signerName = content?.parties.find((party) => party.role === role)?.name
  const warnings = content?.warnings ?? []
  const price = contract?.priceCents ? formatShortAmount(contract.priceCents) : null
  const subject = joinDetails(t(`signing.stages.${stage}`), price, contract?.vehicleTitle)

  useEffect(() => {
    if (isWithdrawn) {
      // The editor explains the cancellation or the removal.
      navigation.popTo('ContractEditor', { contractId })
    } else if (hasContentChanged) {
      showErrorToast(t('signing.pad.contentChanged'))
      navigation.popTo('ContractReview', { contractId, stage })
    }
  }, [isWithdrawn, hasContentChanged, navigation, contractId, stage, t])

  const confirmSignature = useAction(
    async () => {
      await storeContract(await signContract(contractId, { stage, role, contentHash, strokes }))
      playHaptic('success')
      navigation.goBack()
    },
    (message, error) => {
      showErrorToast(message)
      // After a lost connection the strokes stay, so that Confirm can be repeated.
      if (error instanceof ApiError && error.status === 409) {
        navigation.goBack()
      }
    },
  )

  return (
    <Screen
      title={t('signing.pad.title')}
      isScrollable={false}
      banner={null}
      footer={
        <>
          <AppText variant="caption" isSecondary maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {t(`signing.pad.consent.${stage}`)}
          </AppText>
          <ButtonRow
            secondary={{
              label: t('signing.pad.clear'),
              isDisabled: strokes.length === 0,
              onPress: () => setStrokes([]),
            }}
            primary={{
              label: t('signing.pad.confirm'),
              isDisabled: blocker !== null || !isMoreThanDot(strokes),
              isLoading: confirmSignature.isPending,
              onPress: confirmSignature.run,
            }}
          />
        </>
      }
    >
      <SignatureCanvas
        subject={subject}
        signerName={joinDetails(t(`contract.roles.${role}`), signerName)}
        strokes={strokes}
        onChange={setStrokes}
      />
      {/* The notices scroll once the canvas is down to its minimum height. */}
      {(blocker || warnings.length > 0) && (
        <ScrollView style={styles.notices} contentContainerStyle={styles.noticeList}>
          {blocker && <Banner message={t(`signing.pad.blockers.${blocker}`)} />}
          {warnings.map((warning) => (
            <Banner key={warning} icon="alert-outline" message={warning} />
          ))}
        </ScrollView>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  notices: { flexGrow: 0, flexShrink: 1 },
  noticeList: { gap: 8, paddingHorizontal: 24, paddingBottom: 16 },
})

export default SignaturePadScreen

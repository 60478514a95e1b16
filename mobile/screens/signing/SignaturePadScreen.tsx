import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import AppText from '@/components/AppText'
import Banner from '@/components/Banner'
import ButtonRow from '@/components/ButtonRow'
import Screen from '@/components/Screen'
import { useAction } from '@/hooks/useAction'
import { useLiveContract } from '@/hooks/useLiveContract'
import type { ScreenProps } from '@/navigation/types'
import SignatureCanvas from '@/screens/signing/SignatureCanvas'
import { findSigningBlocker } from '@/screens/signing/signingRules'
import { useContractContent } from '@/screens/signing/useContractContent'
import { ApiError } from '@/services/ApiError'
import { signContract } from '@/services/contractService'
import { useIsOnline } from '@/stores/connectivity'
import { storeContract, useContract, useHasPendingEdits } from '@/stores/contracts'
import { joinDetails } from '@/utils/format'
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
  const hasContentChanged = content !== undefined && content.contentHash !== contentHash
  const signerName = content?.parties.find((party) => party.role === role)?.name

  useEffect(() => {
    if (hasContentChanged) {
      showErrorToast(t('signing.pad.contentChanged'))
      navigation.popTo('ContractReview', { contractId, stage })
    }
  }, [hasContentChanged, navigation, contractId, stage, t])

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
      banner={
        blocker ? <Banner isFullWidth message={t(`signing.pad.blockers.${blocker}`)} /> : null
      }
      footer={
        <>
          {content?.warnings.map((warning) => (
            <Banner key={warning} icon="alert-outline" message={warning} />
          ))}
          <AppText variant="caption" isSecondary>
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
        signerName={joinDetails(t(`contract.roles.${role}`), signerName)}
        strokes={strokes}
        onChange={setStrokes}
      />
    </Screen>
  )
}

export default SignaturePadScreen

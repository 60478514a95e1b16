import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'

import LoadingState from '@/components/LoadingState'
import Screen from '@/components/Screen'
import { useLiveContract } from '@/hooks/useLiveContract'
import type { ScreenProps } from '@/navigation/types'
import ChangesSheet from '@/screens/signing/ChangesSheet'
import ReviewContent from '@/screens/signing/ReviewContent'
import ReviewFooter from '@/screens/signing/ReviewFooter'
import { useContentChanges } from '@/screens/signing/useContentChanges'
import { useContractContent } from '@/screens/signing/useContractContent'
import type { ContractRole } from '@/services/contractTypes'
import { useContract } from '@/stores/contracts'
import { playHaptic } from '@/utils/haptics'

const ContractReviewScreen = ({ navigation, route }: ScreenProps<'ContractReview'>) => {
  const { t } = useTranslation()
  const { contractId, stage } = route.params
  useLiveContract(contractId)
  const contract = useContract(contractId)
  const [content, refreshState] = useContractContent(contractId, stage)
  const { changes, markAsReviewed } = useContentChanges(contractId, stage, content)
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const isSignedByBoth = contract?.lockedStages.includes(stage) ?? false
  const isOpenForSigning = contract?.activeStage === stage

  useFocusEffect(
    useCallback(() => {
      if (isSignedByBoth) {
        playHaptic('success')
        navigation.reset({
          index: 1,
          routes: [
            { name: 'Tabs', state: { routes: [{ name: 'Tools' }] } },
            { name: 'ContractSummary', params: { contractId } },
          ],
        })
      } else if (!isOpenForSigning) {
        // The editor explains a cancellation, a removal or an amendment.
        navigation.popTo('ContractEditor', { contractId })
      }
    }, [navigation, contractId, isSignedByBoth, isOpenForSigning]),
  )

  const title = t(`signing.review.titles.${stage}`)
  if (!contract || !content) {
    return (
      <Screen title={title}>
        <LoadingState refreshState={refreshState} />
      </Screen>
    )
  }

  const openSignaturePad = (role: ContractRole): void => {
    markAsReviewed()
    const { contentHash } = content
    navigation.navigate('SignaturePad', { contractId, stage, role, contentHash })
  }

  return (
    <>
      <Screen
        title={title}
        actions={[
          {
            icon: 'file-eye-outline',
            label: t('signing.review.showPdf'),
            onPress: () => navigation.navigate('ContractPreview', { contractId, stage }),
          },
        ]}
        footer={
          <ReviewFooter
            contract={contract}
            changeCount={changes.previousTextByKey.size + changes.removedBlocks.length}
            onShowChanges={() => setIsSheetOpen(true)}
            onCompleteField={(fieldKey) =>
              navigation.popTo('ContractEditor', { contractId, fieldKey })
            }
            onSign={openSignaturePad}
          />
        }
      >
        <ReviewContent content={content} changes={changes} />
      </Screen>
      {isSheetOpen && (
        <ChangesSheet content={content} changes={changes} onDismiss={() => setIsSheetOpen(false)} />
      )}
    </>
  )
}

export default ContractReviewScreen

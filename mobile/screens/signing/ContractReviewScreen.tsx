import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'

import Banner from '@/components/Banner'
import Button from '@/components/Button'
import LoadingState from '@/components/LoadingState'
import Screen from '@/components/Screen'
import { useLiveContract } from '@/hooks/useLiveContract'
import type { ScreenProps } from '@/navigation/types'
import ReviewContent from '@/screens/signing/ReviewContent'
import { findMissingOwnField, listUnsignedRoles } from '@/screens/signing/signingRules'
import { useContentChanges } from '@/screens/signing/useContentChanges'
import { useContractContent } from '@/screens/signing/useContractContent'
import { useContract } from '@/stores/contracts'
import { playHaptic } from '@/utils/haptics'

const ContractReviewScreen = ({ navigation, route }: ScreenProps<'ContractReview'>) => {
  const { t } = useTranslation()
  const { contractId, stage } = route.params
  useLiveContract(contractId)
  const contract = useContract(contractId)
  const [content, refreshState] = useContractContent(contractId, stage)
  const { changes, markAsReviewed } = useContentChanges(contractId, stage, content)
  const changeCount = changes.previousTextByKey.size + changes.removedBlocks.length
  const isSignedByBoth = contract?.lockedStages.includes(stage) ?? false
  const isOpenForSigning = contract?.activeStage === stage && !contract.hasDeletedParty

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

  const renderAction = () => {
    if (!contract || !content) {
      return null
    }
    const fieldKey = findMissingOwnField(contract)
    if (fieldKey) {
      return (
        <Button
          label={t('signing.review.completeFields')}
          onPress={() => navigation.popTo('ContractEditor', { contractId, fieldKey })}
        />
      )
    }
    const [role] = listUnsignedRoles(contract, stage)
    if (!role) {
      return <Banner tone="ok" icon="check-circle-outline" message={t('signing.review.waiting')} />
    }
    const openSignaturePad = (): void => {
      markAsReviewed()
      navigation.navigate('SignaturePad', {
        contractId,
        stage,
        role,
        contentHash: content.contentHash,
      })
    }
    return (
      <Button
        icon="draw-pen"
        label={t(`signing.review.signAs.${role}`)}
        onPress={openSignaturePad}
      />
    )
  }

  return (
    <Screen
      title={t('signing.review.title')}
      actions={[
        {
          icon: 'file-eye-outline',
          label: t('signing.review.showPdf'),
          onPress: () => navigation.navigate('ContractPreview', { contractId, stage }),
        },
      ]}
      footer={
        content && (
          <>
            {changeCount > 0 && (
              <Banner
                icon="pencil-outline"
                message={t('signing.review.changeCount', { count: changeCount })}
              />
            )}
            {renderAction()}
          </>
        )
      }
    >
      {content ? (
        <ReviewContent content={content} changes={changes} />
      ) : (
        <LoadingState refreshState={refreshState} />
      )}
    </Screen>
  )
}

export default ContractReviewScreen

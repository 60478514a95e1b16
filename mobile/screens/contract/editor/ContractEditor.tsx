import { useFocusEffect, useNavigation } from '@react-navigation/native'
import { useCallback, useEffect, useMemo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { ViewInstance } from 'react-native'
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller'
import { useReducedMotion } from 'react-native-reanimated'

import type { IconButtonProps } from '@/components/IconButton'
import Screen from '@/components/Screen'
import { useAction } from '@/hooks/useAction'
import type { ContractParamList } from '@/navigation/contractScreens'
import { confirmContractAction } from '@/screens/contract/contractActions'
import type { ConfirmedAction } from '@/screens/contract/contractActions'
import ActionsSheet, { listMenuActions } from '@/screens/contract/editor/ActionsSheet'
import {
  createEditorStore,
  EditorContext,
  revealField,
} from '@/screens/contract/editor/editorContext'
import type { Editor } from '@/screens/contract/editor/editorContext'
import EditorFooter from '@/screens/contract/editor/EditorFooter'
import EditorSection from '@/screens/contract/editor/EditorSection'
import InviteSheet from '@/screens/contract/editor/InviteSheet'
import LiveBanners from '@/screens/contract/editor/LiveBanners'
import PresenceBar from '@/screens/contract/editor/PresenceBar'
import StatusBanners from '@/screens/contract/editor/StatusBanners'
import SuggestionsBanner from '@/screens/contract/editor/SuggestionsBanner'
import type { Contract, ContractCatalogue, ContractSection } from '@/services/contractTypes'
import { reportFocusedField } from '@/stores/contractConnection'
import { getContract, useContractSelector } from '@/stores/contracts'
import { findMissingOwnField } from '@/utils/contracts'

// Keeps the previous field or the section's heading in view above a revealed field.
const SCROLL_MARGIN = 72

interface ContractEditorProps {
  params: ContractParamList['ContractEditor']
  catalogue: ContractCatalogue
}

/** Returns the section of `fieldKey`, or else of the user's first missing field of the purchase. */
const findInitialSection = ({
  params,
  catalogue,
}: ContractEditorProps): ContractSection | undefined => {
  const contract = getContract(params.contractId)
  const firstMissingKey =
    contract?.activeStage === 'purchase' ? findMissingOwnField(contract) : undefined
  return catalogue.fields.find(({ key }) => key === (params.fieldKey ?? firstMissingKey))?.section
}

const isAwaitingInvite = (contract: Contract | undefined): boolean =>
  contract?.mode === 'live' && contract.status === 'draft' && contract.isHost

/** Reads no field value, so that a keystroke never re-renders the form. */
const ContractEditor = ({ params, catalogue }: ContractEditorProps) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isMotionReduced = useReducedMotion()
  const { contractId } = params
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null)
  const contentRef = useRef<ViewInstance>(null)
  const allowedActions =
    useContractSelector(contractId, (contract) => contract.allowedActions) ?? []
  const [store] = useState(() => createEditorStore(findInitialSection({ params, catalogue })))
  const [sheet, setSheet] = useState<'invite' | 'actions' | null>(
    isAwaitingInvite(getContract(contractId)) ? 'invite' : null,
  )

  const editor = useMemo((): Editor => {
    const scrollToView = (view: ViewInstance): void => {
      if (contentRef.current) {
        view.measureLayout(contentRef.current, (_x, y) =>
          scrollRef.current?.scrollTo({
            y: Math.max(y - SCROLL_MARGIN, 0),
            animated: !isMotionReduced,
          }),
        )
      }
    }
    return { contractId, catalogue, store, scrollToView }
  }, [contractId, catalogue, store, isMotionReduced])

  // `params` is a new object for each navigation, also for one to the same field.
  useEffect(() => {
    if (params.fieldKey) {
      revealField(editor, params.fieldKey)
    }
  }, [editor, params])

  // A choice has no blur event, and the room stays joined under the next screen.
  useFocusEffect(useCallback(() => () => reportFocusedField(contractId, null), [contractId]))

  const openInviteSheet = (): void => setSheet('invite')
  const closeSheet = useCallback(() => setSheet(null), [])

  const contractAction = useAction(async (action: ConfirmedAction) => {
    closeSheet()
    const isPerformed = await confirmContractAction(contractId, action)
    if (isPerformed && action === 'switchToLive') {
      openInviteSheet()
    } else if (isPerformed && action === 'delete') {
      navigation.goBack()
    }
  })

  const headerActions: IconButtonProps[] = []
  if (allowedActions.includes('removeGuest')) {
    const label = t('contract.invite.guestTitle')
    headerActions.push({ icon: 'account-check', label, onPress: openInviteSheet })
  } else if (allowedActions.includes('invite')) {
    const label = t('contract.invite.title')
    headerActions.push({ icon: 'account-plus', label, onPress: openInviteSheet })
  }
  if (listMenuActions(allowedActions).length > 0) {
    headerActions.push({
      icon: 'dots-vertical',
      label: t('contract.actions.title'),
      isLoading: contractAction.isPending,
      onPress: () => setSheet('actions'),
    })
  }

  return (
    <EditorContext value={editor}>
      <Screen
        title={t('contract.title')}
        actions={headerActions}
        scrollRef={scrollRef}
        banner={<LiveBanners />}
        toolbar={<PresenceBar onInvite={openInviteSheet} />}
        footer={
          <EditorFooter onInvite={openInviteSheet} onDelete={() => contractAction.run('delete')} />
        }
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <StatusBanners onAction={contractAction.run} />
          <SuggestionsBanner />
          {catalogue.sections.map((section) => (
            <EditorSection key={section} section={section} />
          ))}
        </View>
      </Screen>
      {sheet === 'invite' && <InviteSheet contractId={contractId} onDismiss={closeSheet} />}
      {sheet === 'actions' && (
        <ActionsSheet
          allowedActions={allowedActions}
          onSelect={contractAction.run}
          onDismiss={closeSheet}
        />
      )}
    </EditorContext>
  )
}

const styles = StyleSheet.create({
  content: { gap: 12 },
})

export default ContractEditor

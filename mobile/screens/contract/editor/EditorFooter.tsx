import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, View } from 'react-native'

import Button from '@/components/Button'
import type { ButtonProps } from '@/components/Button'
import {
  findFollowingField,
  revealField,
  useEditor,
  useEditorState,
} from '@/screens/contract/editor/editorContext'
import PreviewButton from '@/screens/contract/editor/PreviewButton'
import { useMissingFields } from '@/screens/contract/editor/useMissingFields'
import { useContractSelector } from '@/stores/contracts'
import { findNextSignerRole, getOppositeRole } from '@/utils/contracts'

interface EditorFooterProps {
  onInvite: () => void
  onDelete: () => void
}

const EditorFooter = ({ onInvite, onDelete }: EditorFooterProps) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const editor = useEditor()
  const { contractId } = editor
  const missingFields = useMissingFields()
  const isHandoverOpen = useEditorState(({ isOpenBySection }) => isOpenBySection.handover ?? false)
  const state = useContractSelector(contractId, (contract) => ({
    isCancelled: contract.status === 'cancelled',
    activeStage: contract.activeStage,
    editableFieldKeys: contract.editableFieldKeys,
    hasSigned: !findNextSignerRole(contract),
    roleToInvite: contract.allowedActions.includes('invite') && getOppositeRole(contract.ownRole),
  }))
  if (!state) {
    return null
  }
  if (state.isCancelled) {
    return (
      <Button variant="outline" label={t('contract.actions.delete.label')} onPress={onDelete} />
    )
  }

  // A later handover can be days away, so it leads the footer only while its section is open.
  const stageToSign = state.activeStage === 'handover' && !isHandoverOpen ? null : state.activeStage
  const stage = stageToSign ?? 'purchase'
  const ownMissingKeys = missingFields
    .map(({ key }) => key)
    .filter((key) => state.editableFieldKeys.includes(key))

  const openStageScreen = (name: 'ContractPreview' | 'ContractReview'): void => {
    Keyboard.dismiss()
    navigation.navigate(name, { contractId, stage }, { pop: true })
  }

  const getPrimaryAction = (): ButtonProps => {
    const [firstMissingKey] = ownMissingKeys
    if (stageToSign && firstMissingKey) {
      return {
        label: t('contract.footer.nextField'),
        onPress: () =>
          revealField(editor, findFollowingField(editor, ownMissingKeys)?.key ?? firstMissingKey),
      }
    }
    if (state.roleToInvite) {
      return { label: t(`contract.presence.invite.${state.roleToInvite}`), onPress: onInvite }
    }
    if (stageToSign) {
      return {
        label: t(state.hasSigned ? 'contract.footer.signatures' : 'contract.footer.review'),
        onPress: () => openStageScreen('ContractReview'),
      }
    }
    return {
      label: t('contract.footer.summary'),
      onPress: () => navigation.navigate('ContractSummary', { contractId }, { pop: true }),
    }
  }

  // One row at every label length, because the footer stays above the keyboard.
  return (
    <View style={styles.row}>
      <PreviewButton onPress={() => openStageScreen('ContractPreview')} />
      <Button style={styles.primary} {...getPrimaryAction()} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  primary: { flex: 1, paddingHorizontal: 6, paddingVertical: 4 },
})

export default EditorFooter

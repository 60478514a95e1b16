import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import Pill from '@/components/Pill'
import { useIsConnectionInterrupted } from '@/hooks/useLiveContract'
import { revealField, useEditor } from '@/screens/contract/editor/editorContext'
import PartyStatus from '@/screens/contract/editor/PartyStatus'
import { useCounterpartyPresence } from '@/screens/contract/editor/useCounterpartyPresence'
import { getOppositeRole } from '@/utils/contracts'
import { useContractSelector } from '@/stores/contracts'

const Counterparty = () => {
  const { t } = useTranslation()
  const editor = useEditor()
  const isInterrupted = useIsConnectionInterrupted()
  const presence = useCounterpartyPresence(editor.contractId, (party) => party)
  const party = useContractSelector(
    editor.contractId,
    ({ ownRole, fields, activeStage, hasDeletedParty }) => {
      const role = getOppositeRole(ownRole)
      return {
        role,
        canEdit: activeStage !== null,
        isDeleted: hasDeletedParty,
        firstName: fields[`${role}.firstName`]?.value.trim() ?? '',
        lastName: fields[`${role}.lastName`]?.value.trim() ?? '',
      }
    },
  )
  if (!party) {
    return null
  }
  const names = [party.firstName, party.lastName].filter(Boolean)
  const fieldKey = party.canEdit ? presence?.fieldKey : undefined

  const getStatus = (): string => {
    if (party.isDeleted) {
      return t('contract.presence.deleted')
    }
    if (fieldKey) {
      return t('contract.presence.inField', { label: t(`contractFields.labels.${fieldKey}`) })
    }
    if (presence) {
      return t('contract.presence.online')
    }
    return t(isInterrupted ? 'contract.presence.unknown' : 'contract.presence.away')
  }

  return (
    <PartyStatus
      icon="account-outline"
      tone={party.role}
      initials={names.map(([initial = '']) => initial.toUpperCase()).join('')}
      title={names.join(' ') || t(`contract.roles.${party.role}`)}
      status={getStatus()}
      isOnline={presence !== undefined}
      onPress={fieldKey ? () => revealField(editor, fieldKey) : undefined}
    />
  )
}

interface PresenceBarProps {
  onInvite: () => void
}

const PresenceBar = ({ onInvite }: PresenceBarProps) => {
  const { t } = useTranslation()
  const state = useContractSelector(useEditor().contractId, (contract) => ({
    ownRole: contract.ownRole,
    isSolo: contract.mode === 'solo',
    canInvite: contract.allowedActions.includes('invite'),
  }))
  if (!state) {
    return null
  }

  return (
    <View style={styles.bar}>
      {state.isSolo && (
        <PartyStatus
          icon="cellphone"
          title={t('contract.presence.soloTitle')}
          status={t('contract.presence.soloStatus')}
        />
      )}
      {!state.isSolo && state.canInvite && (
        <PartyStatus
          icon="account-plus-outline"
          tone="accent"
          title={t(`contract.presence.invite.${getOppositeRole(state.ownRole)}`)}
          status={t('contract.presence.notJoined')}
          onPress={onInvite}
        />
      )}
      {!state.isSolo && !state.canInvite && <Counterparty />}
      <Pill tone={state.ownRole} label={t(`contract.presence.ownRole.${state.ownRole}`)} />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 8, marginVertical: -8 },
})

export default PresenceBar

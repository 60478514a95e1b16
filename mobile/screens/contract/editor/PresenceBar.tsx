import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import AppText from '@/components/AppText'
import Icon from '@/components/Icon'
import type { IconName } from '@/components/Icon'
import Pill from '@/components/Pill'
import { layout } from '@/config/theme'
import type { Tone } from '@/config/theme'
import { useIsConnectionInterrupted } from '@/hooks/useLiveContract'
import { createThemedStyles, useColors } from '@/hooks/useTheme'
import { revealField, useEditor } from '@/screens/contract/editor/editorContext'
import { useCounterpartyPresence } from '@/screens/contract/editor/useCounterpartyPresence'
import { getOppositeRole } from '@/screens/contract/roles'
import { useContractSelector } from '@/stores/contracts'

interface PartyProps {
  title: string
  status: string
  icon: IconName
  initials?: string
  tone?: Tone
  isOnline?: boolean
  onPress?: () => void
}

const Party = ({
  title,
  status,
  icon,
  initials,
  tone = 'neutral',
  isOnline,
  onPress,
}: PartyProps) => {
  const styles = useStyles()
  const colors = useColors()

  return (
    <Pressable
      role={onPress && 'button'}
      disabled={!onPress}
      onPress={onPress}
      style={({ pressed }) => [styles.party, pressed && styles.pressed]}
    >
      <View aria-hidden style={[styles.avatar, { backgroundColor: colors.tones[tone].fill }]}>
        {initials ? (
          <AppText variant="pill" tone={tone} allowFontScaling={false}>
            {initials}
          </AppText>
        ) : (
          <Icon name={icon} tone={tone} size={18} />
        )}
        {isOnline && <View style={styles.onlineDot} />}
      </View>
      <View style={styles.texts}>
        <AppText variant="captionStrong" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        <AppText variant="caption" isSecondary numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {status}
        </AppText>
      </View>
    </Pressable>
  )
}

const Counterparty = () => {
  const { t } = useTranslation()
  const editor = useEditor()
  const isInterrupted = useIsConnectionInterrupted()
  const presence = useCounterpartyPresence(editor.contractId, (party) => party)
  const party = useContractSelector(editor.contractId, ({ ownRole, fields }) => {
    const role = getOppositeRole(ownRole)
    return {
      role,
      firstName: fields[`${role}.firstName`]?.value.trim() ?? '',
      lastName: fields[`${role}.lastName`]?.value.trim() ?? '',
    }
  })
  if (!party) {
    return null
  }
  const names = [party.firstName, party.lastName].filter(Boolean)
  const fieldKey = presence?.fieldKey

  const getStatus = (): string => {
    if (fieldKey) {
      return t('contract.presence.inField', { label: t(`contractFields.labels.${fieldKey}`) })
    }
    if (presence) {
      return t('contract.presence.online')
    }
    return t(isInterrupted ? 'contract.presence.unknown' : 'contract.presence.away')
  }

  return (
    <Party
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
  const styles = useStyles()
  const state = useContractSelector(useEditor().contractId, (contract) => ({
    ownRole: contract.ownRole,
    isSolo: contract.mode === 'solo',
    canInvite: !contract.hasGuest && contract.allowedActions.includes('invite'),
  }))
  if (!state) {
    return null
  }

  return (
    <View style={styles.bar}>
      {state.isSolo && (
        <Party
          icon="cellphone"
          title={t('contract.presence.soloTitle')}
          status={t('contract.presence.soloStatus')}
        />
      )}
      {!state.isSolo && state.canInvite && (
        <Party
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

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 8, marginVertical: -8 },
  party: {
    flex: 1,
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  pressed: { opacity: 0.6 },
  avatar: {
    width: 34,
    height: 34,
    borderRadius: 17,
    alignItems: 'center',
    justifyContent: 'center',
  },
  onlineDot: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 13,
    height: 13,
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.tones.ok.solid,
  },
  texts: { flex: 1 },
}))

export default PresenceBar

import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import AppText from '@/components/AppText'
import Banner from '@/components/Banner'
import BottomSheet from '@/components/BottomSheet'
import Button from '@/components/Button'
import Card from '@/components/Card'
import CodeCard from '@/components/CodeCard'
import ListRow from '@/components/ListRow'
import { useAction } from '@/hooks/useAction'
import { confirmContractAction } from '@/screens/contract/contractActions'
import { getOppositeRole } from '@/utils/contracts'
import { createInvite } from '@/services/contractService'
import type { Contract } from '@/services/contractTypes'
import { refreshContract, useContract } from '@/stores/contracts'
import { getServerTimeMs } from '@/stores/serverClock'
import { playHaptic } from '@/utils/haptics'
import { showToast } from '@/utils/toast'

const InviteCode = ({ contract }: { contract: Contract }) => {
  const { t } = useTranslation()
  const [error, setError] = useState<string>()
  const { id, inviteCode, inviteExpiresAt } = contract
  const isValid = inviteExpiresAt !== null && Date.parse(inviteExpiresAt) > getServerTimeMs()
  const code = isValid ? inviteCode : null
  const guestRole = getOppositeRole(contract.ownRole)

  const renewCode = useAction(
    async () => {
      setError(undefined)
      await createInvite(id)
      await refreshContract(id)
    },
    (message) => setError(message),
  )
  const createMissingCode = useEffectEvent(() => code ?? renewCode.run())
  useEffect(() => void createMissingCode(), [])

  return (
    <>
      <AppText isSecondary>{t(`contract.invite.message.${guestRole}`)}</AppText>
      {code ? (
        <CodeCard
          kind="join"
          code={code}
          expiresAt={inviteExpiresAt}
          shareMessage={t('contract.invite.shareMessage')}
        />
      ) : null}
      {error ? <Banner tone="defect" icon="alert-circle-outline" message={error} /> : null}
      <Button
        variant={code ? 'text' : 'primary'}
        label={t(code ? 'contract.invite.renew' : 'contract.invite.create')}
        isLoading={renewCode.isPending}
        onPress={renewCode.run}
      />
    </>
  )
}

const GuestDetails = ({ contract }: { contract: Contract }) => {
  const { t } = useTranslation()
  const guestRole = getOppositeRole(contract.ownRole)
  const removeGuest = useAction(() => confirmContractAction(contract.id, 'removeGuest'))

  return (
    <>
      <Card isDivided>
        <ListRow
          icon="account-check-outline"
          tone={guestRole}
          title={contract.counterpartyName ?? t(`contract.roles.${guestRole}`)}
          subtitle={contract.counterpartyEmail ?? undefined}
        />
      </Card>
      <AppText isSecondary>{t('contract.invite.guestMessage')}</AppText>
      {contract.allowedActions.includes('removeGuest') && (
        <Button
          variant="destructiveText"
          icon="account-remove-outline"
          label={t('contract.actions.removeGuest.label')}
          isLoading={removeGuest.isPending}
          onPress={removeGuest.run}
        />
      )}
    </>
  )
}

interface InviteSheetProps {
  contractId: string
  onDismiss: () => void
}

/** Shows the invite code, or the person who used it. It closes when someone joins. */
const InviteSheet = ({ contractId, onDismiss }: InviteSheetProps) => {
  const { t } = useTranslation()
  const contract = useContract(contractId)
  const hasGuest = contract?.hasGuest ?? false
  const hadGuest = useRef(hasGuest)

  const announceGuest = useEffectEvent(() => {
    playHaptic('success')
    showToast(t('contract.invite.joined', { email: contract?.counterpartyEmail }))
    onDismiss()
  })
  useEffect(() => {
    if (hasGuest && !hadGuest.current) {
      announceGuest()
    }
    hadGuest.current = hasGuest
  }, [hasGuest])

  if (!contract) {
    return null
  }
  return (
    <BottomSheet
      title={t(hasGuest ? 'contract.invite.guestTitle' : 'contract.invite.title')}
      onDismiss={onDismiss}
    >
      {hasGuest ? <GuestDetails contract={contract} /> : <InviteCode contract={contract} />}
    </BottomSheet>
  )
}

export default InviteSheet

import { useTranslation } from 'react-i18next'

import Banner from '@/components/Banner'
import type { ConfirmedAction } from '@/screens/contract/contractActions'
import { useEditor } from '@/screens/contract/editor/editorContext'
import { useContractSelector } from '@/stores/contracts'
import { findSignerRole } from '@/utils/contracts'

interface StatusBannersProps {
  onAction: (action: ConfirmedAction) => void
}

/** Explains why fields are locked, and what an edit would undo. */
const StatusBanners = ({ onAction }: StatusBannersProps) => {
  const { t } = useTranslation()
  const { contractId } = useEditor()
  const state = useContractSelector(contractId, (contract) => ({
    status: contract.status,
    isAmending: contract.isAmending,
    hasDeletedParty: contract.hasDeletedParty,
    allowedActions: contract.allowedActions,
    activeStage: contract.activeStage,
    signerRole: findSignerRole(contract),
  }))
  if (!state) {
    return null
  }

  const getActionProps = (action: ConfirmedAction) =>
    state.allowedActions.includes(action) && {
      actionLabel: t(`contract.actions.${action}.label`),
      onPress: () => onAction(action),
    }

  if (state.hasDeletedParty) {
    return <Banner icon="account-off-outline" message={t('contract.notices.partyDeleted')} />
  }
  if (state.status === 'cancelled') {
    return (
      <Banner tone="defect" icon="file-cancel-outline" message={t('contract.notices.cancelled')} />
    )
  }
  return (
    <>
      {state.isAmending && (
        <Banner
          icon="file-edit-outline"
          message={t('contract.notices.amending')}
          {...getActionProps('discardAmendment')}
        />
      )}
      {state.status === 'completed' && (
        <Banner
          tone="ok"
          icon="lock-check-outline"
          message={t(
            state.activeStage ? 'contract.notices.handoverOpen' : 'contract.notices.locked',
          )}
          {...getActionProps('amend')}
        />
      )}
      {state.signerRole && (
        <Banner
          tone={state.signerRole}
          icon="signature-freehand"
          message={t(`contract.notices.signedBy.${state.signerRole}`)}
        />
      )}
    </>
  )
}

export default StatusBanners

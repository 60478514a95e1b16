import { useTranslation } from 'react-i18next'

import BottomSheet from '@/components/BottomSheet'
import Card from '@/components/Card'
import ListRow from '@/components/ListRow'
import { isDestructiveAction } from '@/screens/contract/contractActions'
import type { ConfirmedAction } from '@/screens/contract/contractActions'
import type { Schemas } from '@/services/apiTypes'

const MENU_ACTIONS = [
  { action: 'switchToLive', icon: 'cellphone-wireless' },
  { action: 'amend', icon: 'file-edit-outline' },
  { action: 'discardAmendment', icon: 'undo-variant' },
  { action: 'cancel', icon: 'file-cancel-outline' },
  { action: 'delete', icon: 'trash-can-outline' },
] as const

/** Omits `cancel` for a draft that nobody else has seen, which can simply be deleted. */
export const listMenuActions = (allowedActions: Schemas['ContractAction'][]) =>
  MENU_ACTIONS.filter(
    ({ action }) =>
      allowedActions.includes(action) &&
      !(action === 'cancel' && allowedActions.includes('delete')),
  )

interface ActionsSheetProps {
  allowedActions: Schemas['ContractAction'][]
  onSelect: (action: ConfirmedAction) => void
  onDismiss: () => void
}

const ActionsSheet = ({ allowedActions, onSelect, onDismiss }: ActionsSheetProps) => {
  const { t } = useTranslation()

  return (
    <BottomSheet title={t('contract.actions.title')} onDismiss={onDismiss}>
      <Card isDivided>
        {listMenuActions(allowedActions).map(({ action, icon }) => (
          <ListRow
            key={action}
            icon={icon}
            tone={isDestructiveAction(action) ? 'defect' : 'accent'}
            title={t(`contract.actions.${action}.label`)}
            subtitle={t(`contract.actions.${action}.summary`)}
            onPress={() => onSelect(action)}
          />
        ))}
      </Card>
    </BottomSheet>
  )
}

export default ActionsSheet

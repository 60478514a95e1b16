import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import Button from '@/components/Button'
import { useAction } from '@/hooks/useAction'
import type { Transfer } from '@/services/transferService'
import { requestConfirmation } from '@/stores/dialog'
import { revokeTransfer } from '@/stores/transfers'
import { formatCode } from '@/utils/links'
import { showToast } from '@/utils/toast'

interface RevokeButtonProps {
  transfer: Transfer
}

/** Revokes `transfer` after a confirmation, and leaves the screen. */
const RevokeButton = ({ transfer }: RevokeButtonProps) => {
  const { t } = useTranslation()
  const navigation = useNavigation()

  const revoke = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('transfers.revokeTitle'),
      message: t('transfers.revokeMessage', { transferCode: formatCode(transfer.transferCode) }),
      confirmLabel: t('transfers.revoke'),
      isDestructive: true,
    })
    if (isConfirmed) {
      await revokeTransfer(transfer.id)
      showToast(t('transfers.revoked'))
      navigation.goBack()
    }
  })

  return (
    <Button
      variant="destructiveText"
      label={t('transfers.revokeAction')}
      onPress={revoke.run}
      isLoading={revoke.isPending}
    />
  )
}

export default RevokeButton

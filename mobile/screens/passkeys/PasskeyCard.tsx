import { useTranslation } from 'react-i18next'

import AppText from '@/components/AppText'
import Card from '@/components/Card'
import IconButton from '@/components/IconButton'
import ListRow from '@/components/ListRow'
import { useAction } from '@/hooks/useAction'
import { useColors } from '@/hooks/useTheme'
import type { Passkey } from '@/services/passkeyService'
import { requestConfirmation } from '@/stores/dialog'
import { removePasskey } from '@/stores/passkeys'
import { formatDate } from '@/utils/format'
import { showToast } from '@/utils/toast'

interface PasskeyCardProps {
  passkey: Passkey
}

const PasskeyCard = ({ passkey }: PasskeyCardProps) => {
  const { t } = useTranslation()
  const colors = useColors()
  const name = passkey.deviceName || t('passkeys.unnamed')

  const remove = useAction(async () => {
    await removePasskey(passkey.id)
    showToast(t('passkeys.removed'))
  })

  const confirmRemoval = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('passkeys.removeTitle'),
      message: t('passkeys.removeMessage', { name }),
      confirmLabel: t('passkeys.remove'),
      isDestructive: true,
    })
    if (isConfirmed) {
      await remove.run()
    }
  }

  return (
    <Card isDivided>
      <ListRow
        icon="cellphone-key"
        title={name}
        subtitle={t('passkeys.addedOn', { date: formatDate(passkey.createdAt) })}
        trailing={
          <IconButton
            icon="trash-can-outline"
            label={t('passkeys.removeLabel', { name })}
            color={colors.textSecondary}
            isLoading={remove.isPending}
            onPress={confirmRemoval}
          />
        }
      >
        <AppText variant="caption" isSecondary>
          {passkey.lastUsedAt
            ? t('passkeys.lastUsedOn', { date: formatDate(passkey.lastUsedAt) })
            : t('passkeys.neverUsed')}
        </AppText>
      </ListRow>
    </Card>
  )
}

export default PasskeyCard

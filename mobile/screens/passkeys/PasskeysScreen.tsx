import { useTranslation } from 'react-i18next'

import AppText from '@/components/AppText'
import Banner from '@/components/Banner'
import Button from '@/components/Button'
import RecordList from '@/components/RecordList'
import Screen from '@/components/Screen'
import { getDevice } from '@/device/registry'
import { useAction } from '@/hooks/useAction'
import { useRefresh } from '@/hooks/useRefresh'
import PasskeyCard from '@/screens/passkeys/PasskeyCard'
import { addPasskey, refreshPasskeys, useHasLoadedPasskeys, usePasskeys } from '@/stores/passkeys'
import { showErrorToast, showToast } from '@/utils/toast'

const PasskeysScreen = () => {
  const { t } = useTranslation()
  const passkeys = usePasskeys()
  const hasLoaded = useHasLoadedPasskeys()
  const refreshState = useRefresh(refreshPasskeys)

  const add = useAction(async () => {
    const outcome = await addPasskey()
    if (outcome === 'succeeded') {
      showToast(t('passkeys.added'))
    } else if (outcome === 'alreadyRegistered') {
      showErrorToast(t('passkeys.alreadyRegistered'))
    } else if (outcome !== 'cancelled') {
      showErrorToast(t('passkeys.addFailed'))
    }
  })

  const addAction = getDevice().passkeys.isSupported() ? (
    <Button icon="plus" label={t('passkeys.add')} isLoading={add.isPending} onPress={add.run} />
  ) : (
    <Banner message={t('passkeys.unsupported')} />
  )

  return (
    <Screen title={t('passkeys.title')} isScrollable={false} footer={hasLoaded && addAction}>
      <RecordList
        items={passkeys}
        hasLoaded={hasLoaded}
        refreshState={refreshState}
        header={passkeys.length > 0 && <AppText isSecondary>{t('passkeys.explanation')}</AppText>}
        emptyState={{
          icon: 'fingerprint',
          title: t('passkeys.emptyTitle'),
          message: t('passkeys.explanation'),
        }}
        renderItem={(passkey) => <PasskeyCard passkey={passkey} />}
      />
    </Screen>
  )
}

export default PasskeysScreen

import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import AppText from '@/components/AppText'
import Banner from '@/components/Banner'
import Button from '@/components/Button'
import Card from '@/components/Card'
import CodeEntry from '@/components/CodeEntry'
import IconTile from '@/components/IconTile'
import Screen from '@/components/Screen'
import { useAction } from '@/hooks/useAction'
import type { ScreenProps } from '@/navigation/types'
import { joinContract } from '@/services/contractService'
import { storeContract } from '@/stores/contracts'
import { confirmDisclaimer } from '@/stores/disclaimer'
import { CODE_LENGTH_BY_KIND } from '@/utils/links'

const JoinContractScreen = ({ navigation, route }: ScreenProps<'JoinContract'>) => {
  const { t } = useTranslation()
  const linkedCode = route.params?.inviteCode ?? ''
  const [code, setCode] = useState(linkedCode)
  const [error, setError] = useState<string>()

  // A link can arrive while this screen is open.
  useEffect(() => {
    setCode(linkedCode)
    setError(undefined)
  }, [linkedCode])

  const join = useAction(
    async (inviteCode: string) => {
      if (inviteCode.length < CODE_LENGTH_BY_KIND.join) {
        setError(t('contract.join.incomplete'))
      } else if (await confirmDisclaimer('contract')) {
        const contract = await joinContract(inviteCode)
        await storeContract(contract)
        navigation.replace('ContractEditor', { contractId: contract.id })
      }
    },
    (message) => setError(message),
  )

  const changeCode = (nextCode: string): void => {
    setCode(nextCode)
    setError(undefined)
  }

  return (
    <Screen
      title={t('contract.join.title')}
      footer={
        <Button
          label={t('contract.join.submit')}
          isLoading={join.isPending}
          onPress={() => join.run(code)}
        />
      }
    >
      <Card>
        <IconTile icon="account-arrow-right-outline" tone="buyer" />
        <AppText role="heading" variant="title">
          {t(linkedCode ? 'contract.join.invitedHeading' : 'contract.join.heading')}
        </AppText>
        <AppText isSecondary>{t('contract.join.message')}</AppText>
        <CodeEntry
          kind="join"
          label={t('contract.join.code')}
          code={code}
          error={error}
          onChange={changeCode}
          onComplete={join.run}
        />
      </Card>
      <Banner tone="neutral" icon="shield-account-outline" message={t('contract.join.privacy')} />
    </Screen>
  )
}

export default JoinContractScreen

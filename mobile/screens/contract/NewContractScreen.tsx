import { randomUUID } from 'expo-crypto'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import Banner from '@/components/Banner'
import Button from '@/components/Button'
import FieldMessage from '@/components/FieldMessage'
import Screen from '@/components/Screen'
import SectionHeading from '@/components/SectionHeading'
import { useAction } from '@/hooks/useAction'
import { requirePremium } from '@/navigation/requirePremium'
import type { ScreenProps } from '@/navigation/types'
import OptionCard from '@/screens/contract/OptionCard'
import type { Schemas } from '@/services/apiTypes'
import { createContract } from '@/services/contractService'
import type { ContractRole } from '@/services/contractTypes'
import { storeContract } from '@/stores/contracts'
import { confirmDisclaimer } from '@/stores/disclaimer'

const ROLE_OPTIONS = [
  { role: 'seller', icon: 'tag-outline' },
  { role: 'buyer', icon: 'car-key' },
] as const

const MODE_OPTIONS = [
  { mode: 'live', icon: 'cellphone-wireless' },
  { mode: 'solo', icon: 'cellphone' },
] as const

interface Selection {
  id: string
  hostRole?: ContractRole
  mode: Schemas['ContractMode']
}

const NewContractScreen = ({ navigation, route }: ScreenProps<'NewContract'>) => {
  const { t } = useTranslation()
  const preset = route.params ?? {}
  const [selection, setSelection] = useState<Selection>(() => ({
    id: randomUUID(),
    hostRole: preset.hostRole,
    mode: 'live',
  }))
  const [error, setError] = useState<string>()

  // A repeated ID returns the first contract, so a different selection needs a new one.
  const changeSelection = (changes: Partial<Selection>): void => {
    setSelection({ ...selection, ...changes, id: randomUUID() })
    setError(undefined)
  }

  const submit = useAction(
    async () => {
      const { hostRole } = selection
      setError(hostRole ? undefined : t('contract.new.roleMissing'))
      if (hostRole && (await requirePremium()) && (await confirmDisclaimer('contract'))) {
        const contract = await createContract({ ...preset, ...selection, hostRole })
        await storeContract(contract)
        navigation.replace('ContractEditor', { contractId: contract.id })
      }
    },
    (message) => setError(message),
  )

  return (
    <Screen
      title={t('contract.new.title')}
      footer={
        <>
          <FieldMessage error={error} />
          <Button
            label={t('contract.new.start')}
            isLoading={submit.isPending}
            onPress={submit.run}
          />
        </>
      }
    >
      {preset.initialFields && (
        <Banner tone="ok" icon="check-circle-outline" message={t('contract.new.prefilled')} />
      )}
      {preset.suggestions && (
        <Banner tone="buyer" icon="clipboard-check-outline" message={t('contract.new.suggested')} />
      )}
      {!preset.hostRole && (
        <View role="radiogroup" aria-label={t('contract.new.roleQuestion')} style={styles.group}>
          <SectionHeading title={t('contract.new.roleQuestion')} />
          {ROLE_OPTIONS.map(({ role, icon }) => (
            <OptionCard
              key={role}
              icon={icon}
              tone={role}
              title={t(`contract.new.${role}.title`)}
              description={t(`contract.new.${role}.description`)}
              isSelected={selection.hostRole === role}
              onPress={() => changeSelection({ hostRole: role })}
            />
          ))}
        </View>
      )}
      <View role="radiogroup" aria-label={t('contract.new.modeQuestion')} style={styles.group}>
        <SectionHeading title={t('contract.new.modeQuestion')} />
        {MODE_OPTIONS.map(({ mode, icon }) => (
          <OptionCard
            key={mode}
            icon={icon}
            title={t(`contract.new.${mode}.title`)}
            description={t(`contract.new.${mode}.description`)}
            isSelected={selection.mode === mode}
            onPress={() => changeSelection({ mode })}
          />
        ))}
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  group: { gap: 12 },
})

export default NewContractScreen

import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import Button from '@/components/Button'
import MissingRecordScreen from '@/components/MissingRecordScreen'
import Screen from '@/components/Screen'
import { useAction } from '@/hooks/useAction'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { buildCheckInput, checkSchema } from '@/models/checkForm'
import type { CheckSetup } from '@/models/checkForm'
import type { ScreenProps } from '@/navigation/types'
import CheckSetupFields from '@/screens/check/CheckSetupFields'
import { addCheck, updateCheck, useCheck } from '@/stores/checks'

const CheckSetupScreen = ({ navigation, route }: ScreenProps<'CheckSetup'>) => {
  const { t } = useTranslation()
  const check = useCheck(route.params?.checkId)
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(checkSchema),
    defaultValues: buildCheckInput(check),
  })
  const allowLeaving = useDiscardGuard(formState.isDirty)

  const save = useAction(async (setup: CheckSetup) => {
    allowLeaving()
    if (check) {
      await updateCheck(check.id, setup)
      navigation.goBack()
    } else {
      navigation.replace('CheckPreparation', { checkId: await addCheck(setup), isNewCheck: true })
    }
  })

  if (route.params && !check) {
    return <MissingRecordScreen title={t('checks.name')} record="check" />
  }
  return (
    <Screen
      title={t(check ? 'checks.setup.editTitle' : 'checks.setup.newTitle')}
      footer={
        <Button
          label={t(check ? 'common.save' : 'common.continue')}
          isLoading={save.isPending}
          onPress={handleSubmit((setup) => save.run(setup))}
        />
      }
    >
      <CheckSetupFields control={control} />
    </Screen>
  )
}

export default CheckSetupScreen

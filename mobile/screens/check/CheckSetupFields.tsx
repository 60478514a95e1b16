import { useController } from 'react-hook-form'
import type { Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import AppText from '@/components/AppText'
import Card from '@/components/Card'
import ChoiceGroup from '@/components/ChoiceGroup'
import DateField from '@/components/DateField'
import FormTextField from '@/components/FormTextField'
import SectionHeading from '@/components/SectionHeading'
import type { CheckFormInput, CheckSetup } from '@/models/checkForm'
import { listApplicableEntries } from '@/utils/checks'

const DRIVETRAINS = ['petrol', 'diesel', 'hybrid', 'plugInHybrid', 'electric'] as const
const GEARBOXES = ['manual', 'automatic'] as const

interface CheckSetupFieldsProps {
  control: Control<CheckFormInput, unknown, CheckSetup>
}

const CheckSetupFields = ({ control }: CheckSetupFieldsProps) => {
  const { t } = useTranslation()
  const { field: drivetrain } = useController({ control, name: 'drivetrain' })
  const { field: gearbox } = useController({ control, name: 'gearbox' })
  const { field: date } = useController({ control, name: 'date' })
  const entries = listApplicableEntries({ drivetrain: drivetrain.value, gearbox: gearbox.value })
  const fieldProps = { control, returnKeyType: 'next', autoComplete: 'off' } as const

  return (
    <>
      <SectionHeading title={t('checks.setup.vehicle')} />
      <Card>
        <FormTextField
          {...fieldProps}
          name="make"
          label={t('checks.fields.make')}
          autoCapitalize="words"
        />
        <FormTextField
          {...fieldProps}
          name="model"
          label={t('checks.fields.model')}
          autoCapitalize="words"
          returnKeyType="done"
        />
        <ChoiceGroup
          label={t('checks.fields.drivetrain')}
          choices={DRIVETRAINS.map((value) => ({ value, label: t(`checks.drivetrains.${value}`) }))}
          value={drivetrain.value}
          onSelect={drivetrain.onChange}
        />
        {drivetrain.value !== 'electric' && (
          <ChoiceGroup
            label={t('checks.fields.gearbox')}
            choices={GEARBOXES.map((value) => ({ value, label: t(`checks.gearboxes.${value}`) }))}
            value={gearbox.value}
            onSelect={gearbox.onChange}
          />
        )}
        <AppText variant="caption" isSecondary>
          {t('checks.setup.itemCount', { total: entries.length })}
        </AppText>
      </Card>

      <SectionHeading title={t('checks.setup.viewing')} />
      <Card>
        <DateField label={t('checks.fields.date')} value={date.value} onChange={date.onChange} />
        <FormTextField
          {...fieldProps}
          name="location"
          label={t('common.optional', { label: t('checks.fields.location') })}
          autoCapitalize="words"
        />
      </Card>

      <SectionHeading title={t('checks.setup.sellerData')} />
      <Card>
        <FormTextField
          {...fieldProps}
          name="askingPriceCents"
          label={t('checks.fields.askingPrice')}
          inputMode="decimal"
          trailing={<AppText isSecondary>€</AppText>}
        />
        <FormTextField
          {...fieldProps}
          name="mileageKm"
          label={t('checks.fields.mileage')}
          inputMode="numeric"
          trailing={<AppText isSecondary>km</AppText>}
        />
        <FormTextField
          {...fieldProps}
          name="firstRegistrationMonth"
          label={t('checks.fields.firstRegistration')}
          hint={t('checks.setup.firstRegistrationHint')}
          inputMode="decimal"
        />
        <FormTextField
          {...fieldProps}
          name="vin"
          label={t('checks.fields.vin')}
          autoCapitalize="characters"
        />
        <FormTextField
          {...fieldProps}
          name="sellerContact"
          label={t('checks.fields.sellerContact')}
          hint={t('checks.setup.sellerContactHint')}
          returnKeyType="done"
        />
      </Card>
    </>
  )
}

export default CheckSetupFields

import { useState } from 'react'
import { Controller } from 'react-hook-form'
import type { Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import AppText from '@/components/AppText'
import Button from '@/components/Button'
import Card from '@/components/Card'
import DateField from '@/components/DateField'
import FormTextField from '@/components/FormTextField'
import Pill from '@/components/Pill'
import SectionHeading from '@/components/SectionHeading'
import { useIsNarrow } from '@/hooks/useIsNarrow'
import type { VehicleFormInput, VehicleFormOutput } from '@/models/vehicleForm'
import { CERTIFICATE_CODES } from '@/screens/garage/certificateFields'
import type { CertificateField } from '@/screens/garage/certificateFields'
import CertificateSheet from '@/screens/garage/CertificateSheet'
import ColorField from '@/screens/garage/ColorField'

interface VehicleFieldsProps {
  control: Control<VehicleFormInput, unknown, VehicleFormOutput>
  mileageHint?: string
}

const VehicleFields = ({ control, mileageHint }: VehicleFieldsProps) => {
  const { t } = useTranslation()
  const isNarrow = useIsNarrow()
  const [isCertificateOpen, setIsCertificateOpen] = useState(false)
  const inputProps = { control, autoComplete: 'off', returnKeyType: 'next' } as const

  const getCertificateProps = (name: CertificateField) => {
    const code = CERTIFICATE_CODES[name]
    return {
      label: t(`garage.fields.${name}`),
      // The bare code leaves a narrow field enough room for a VIN.
      trailing: <Pill label={isNarrow ? code : t('garage.certificate.field', { code })} />,
    }
  }

  return (
    <>
      <Card>
        <FormTextField
          {...inputProps}
          {...getCertificateProps('make')}
          name="make"
          autoCapitalize="words"
        />
        <FormTextField
          {...inputProps}
          {...getCertificateProps('model')}
          name="model"
          autoCapitalize="words"
        />
        <FormTextField
          {...inputProps}
          name="mileageKm"
          label={t('garage.fields.mileageKm')}
          hint={mileageHint}
          inputMode="numeric"
          trailing={<AppText isSecondary>km</AppText>}
        />
      </Card>

      <SectionHeading title={t('garage.form.certificateHeading')} />
      <Card>
        <FormTextField
          {...inputProps}
          {...getCertificateProps('plate')}
          name="plate"
          autoCapitalize="characters"
        />
        <FormTextField
          {...inputProps}
          {...getCertificateProps('vin')}
          name="vin"
          autoCapitalize="characters"
          hint={t('garage.form.vinHint')}
        />
        <FormTextField
          {...inputProps}
          {...getCertificateProps('hsn')}
          name="hsn"
          inputMode="numeric"
        />
        <FormTextField
          {...inputProps}
          {...getCertificateProps('tsn')}
          name="tsn"
          autoCapitalize="characters"
          hint={t('garage.form.typeCodeHint')}
        />
        <Controller
          control={control}
          name="firstRegistration"
          render={({ field }) => (
            <DateField
              {...getCertificateProps('firstRegistration')}
              value={field.value}
              maximumDate={new Date()}
              onChange={field.onChange}
              onClear={() => field.onChange(null)}
            />
          )}
        />
        <Button
          variant="text"
          icon="card-text-outline"
          label={t('garage.certificate.title')}
          onPress={() => setIsCertificateOpen(true)}
        />
      </Card>

      <SectionHeading title={t('garage.form.appearanceHeading')} />
      <Card>
        <FormTextField
          {...inputProps}
          name="nickname"
          label={t('garage.fields.nickname')}
          autoCapitalize="words"
          returnKeyType="done"
        />
        <Controller
          control={control}
          name="color"
          render={({ field }) => <ColorField value={field.value} onChange={field.onChange} />}
        />
      </Card>
      {isCertificateOpen && <CertificateSheet onDismiss={() => setIsCertificateOpen(false)} />}
    </>
  )
}

export default VehicleFields

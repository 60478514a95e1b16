import { useController } from 'react-hook-form'
import type { Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import AppText from '@/components/AppText'
import AttachmentPicker from '@/components/attachments/AttachmentPicker'
import Card from '@/components/Card'
import DateField from '@/components/DateField'
import FormTextField from '@/components/FormTextField'
import { MAX_ATTACHMENT_COUNT } from '@/models/serviceEntryForm'
import type { ServiceEntryFormInput, ServiceEntryFormOutput } from '@/models/serviceEntryForm'
import WorkshopSuggestions from '@/screens/serviceBook/WorkshopSuggestions'
import type { PickOrigin } from '@/stores/pendingPick'
import { ATTACHMENT_KINDS } from '@/utils/serviceEntries'

interface ServiceEntryFieldsProps {
  control: Control<ServiceEntryFormInput, unknown, ServiceEntryFormOutput>
  mileageHint?: string
  getPickOrigin: () => PickOrigin
}

const ServiceEntryFields = ({ control, mileageHint, getPickOrigin }: ServiceEntryFieldsProps) => {
  const { t } = useTranslation()
  const date = useController({ control, name: 'date' }).field
  const workshop = useController({ control, name: 'workshop' }).field
  const attachments = useController({ control, name: 'attachments' }).field

  return (
    <>
      <Card>
        <DateField
          label={t('serviceBook.entry.date')}
          value={date.value}
          maximumDate={new Date()}
          onChange={date.onChange}
        />
        <FormTextField
          control={control}
          name="mileageKm"
          label={t('serviceBook.entry.mileage')}
          hint={mileageHint}
          keyboardType="number-pad"
          trailing={<AppText isSecondary>km</AppText>}
          returnKeyType="next"
        />
        <FormTextField
          multiline
          control={control}
          name="description"
          label={t('serviceBook.entry.description')}
          hint={t('serviceBook.entry.descriptionHint')}
        />
        <FormTextField
          control={control}
          name="workshop"
          label={t('common.optional', { label: t('serviceBook.entry.workshop') })}
          autoCapitalize="words"
          returnKeyType="next"
        />
        <WorkshopSuggestions typedText={workshop.value} onSelect={workshop.onChange} />
        <FormTextField
          control={control}
          name="costCents"
          label={t('common.optional', { label: t('serviceBook.entry.costInEuros') })}
          keyboardType="decimal-pad"
          returnKeyType="done"
        />
      </Card>
      <Card>
        {ATTACHMENT_KINDS.map((kind) => {
          const otherAttachments = attachments.value.filter((item) => item.kind !== kind)
          return (
            <AttachmentPicker
              key={kind}
              kind={kind}
              label={t(`serviceBook.entry.${kind}s`)}
              attachments={attachments.value.filter((item) => item.kind === kind)}
              maxCount={MAX_ATTACHMENT_COUNT}
              siblingCount={otherAttachments.length}
              getOrigin={getPickOrigin}
              onChange={(items) => attachments.onChange([...otherAttachments, ...items])}
            />
          )
        })}
      </Card>
    </>
  )
}

export default ServiceEntryFields

import { Controller, useWatch } from 'react-hook-form'
import type { UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import Button from '@/components/Button'
import Card from '@/components/Card'
import ChoiceGroup from '@/components/ChoiceGroup'
import DateField from '@/components/DateField'
import FormTextField from '@/components/FormTextField'
import { useHasLargeText } from '@/hooks/useHasLargeText'
import { useIsNarrow } from '@/hooks/useIsNarrow'
import { buildAppointmentInput, remindDaysBefore } from '@/models/appointmentForm'
import type { AppointmentFormInput, AppointmentFormOutput } from '@/models/appointmentForm'
import { ICON_BY_TYPE } from '@/screens/calendar/appointmentAppearance'
import IntervalField from '@/screens/calendar/IntervalField'
import VehicleField from '@/screens/calendar/VehicleField'
import type { AppointmentType } from '@/services/appointmentService'
import { getNextTyreChangeDate } from '@/utils/appointments'
import { getToday } from '@/utils/dates'
import { formatDate } from '@/utils/format'
import { getReminderTime } from '@/utils/reminders'

const TYPES = Object.keys(ICON_BY_TYPE) as AppointmentType[]
const TYRE_CHANGE_INTERVAL_MONTHS = '6'

const getSuggestedInterval = (type: AppointmentType): string | null =>
  buildAppointmentInput({ type }).repeatIntervalMonths

interface AppointmentFieldsProps {
  form: UseFormReturn<AppointmentFormInput, unknown, AppointmentFormOutput>
  /** Offers the tyre-change template. */
  hasTemplate: boolean
  /** Reports the date field's offset within the first card. */
  onDueDateLayout: (offsetY: number) => void
}

const AppointmentFields = ({
  form: { control, getValues, setValue },
  hasTemplate,
  onDueDateLayout,
}: AppointmentFieldsProps) => {
  const { t } = useTranslation()
  const isNarrow = useIsNarrow()
  const hasLargeText = useHasLargeText()
  const [type, dueDate, typedLeadTime, intervalMonths] = useWatch({
    control,
    name: ['type', 'dueDate', 'remindDaysBefore', 'repeatIntervalMonths'],
  })

  /** The interval follows the type until the user chooses another. */
  const selectType = (nextType: AppointmentType): void => {
    if (intervalMonths === getSuggestedInterval(type)) {
      setValue('repeatIntervalMonths', getSuggestedInterval(nextType), { shouldDirty: true })
    }
    setValue('type', nextType, { shouldDirty: true })
  }

  const applyTyreChange = (): void => {
    const { dueDate, note } = getValues()
    const title = t('calendar.tyreChange')
    const options = { shouldDirty: true, shouldValidate: true }
    setValue('type', 'other', options)
    setValue('dueDate', dueDate || getNextTyreChangeDate(getToday()), options)
    setValue('repeatIntervalMonths', TYRE_CHANGE_INTERVAL_MONTHS, options)
    setValue('note', note.startsWith(title) ? note : `${title}\n${note}`.trim(), options)
  }

  const describeReminder = (): string | undefined => {
    const leadTime = remindDaysBefore.safeParse(typedLeadTime)
    if (!dueDate || !leadTime.success) {
      return undefined
    }
    const time = getReminderTime({ dueDate, remindDaysBefore: leadTime.data })
    return time > new Date()
      ? t('calendar.reminder.scheduled', { time: formatDate(time, 'dateTime') })
      : t('calendar.reminder.elapsed')
  }

  return (
    <>
      <Card>
        <Controller
          control={control}
          name="vehicleId"
          render={({ field, fieldState }) => (
            <VehicleField
              vehicleId={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
        <ChoiceGroup
          label={t('calendar.fields.type')}
          choices={TYPES.map((value) => ({
            value,
            label: t(
              value === 'inspection' ? 'calendar.form.inspectionChoice' : `calendar.types.${value}`,
            ),
            icon: isNarrow ? undefined : ICON_BY_TYPE[value],
          }))}
          value={type}
          columnCount={hasLargeText ? 1 : 2}
          onSelect={selectType}
        />
        {hasTemplate && (
          <Button
            variant="text"
            icon="tire"
            label={t('calendar.form.tyreChangeTemplate')}
            onPress={applyTyreChange}
          />
        )}
        <View onLayout={({ nativeEvent }) => onDueDateLayout(nativeEvent.layout.y)}>
          <Controller
            control={control}
            name="dueDate"
            render={({ field, fieldState }) => (
              <DateField
                label={t('calendar.fields.dueDate')}
                value={field.value}
                hint={type === 'inspection' ? t('calendar.form.inspectionHint') : undefined}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
        </View>
      </Card>
      <Card>
        <IntervalField
          control={control}
          name="remindDaysBefore"
          label={t('calendar.reminder.leadTime')}
          offLabel={t('calendar.reminder.off')}
          customLabel={t('calendar.reminder.customLabel')}
          presets={[0, 7, 14, 30]}
          formatPreset={(count) =>
            count === 0 ? t('calendar.reminder.sameDay') : t('calendar.reminder.days', { count })
          }
          hint={describeReminder()}
        />
      </Card>
      <Card>
        <IntervalField
          control={control}
          name="repeatIntervalMonths"
          label={t('calendar.fields.repeat')}
          offLabel={t('calendar.repeat.off')}
          customLabel={t('calendar.repeat.customLabel')}
          presets={[6, 12, 24]}
          formatPreset={(count) => t('calendar.repeat.months', { count })}
          hint={intervalMonths === null ? undefined : t('calendar.repeat.hint')}
        />
      </Card>
      <Card>
        <FormTextField
          control={control}
          name="note"
          multiline
          label={t('common.optional', { label: t('calendar.fields.note') })}
          hint={type === 'other' ? t('calendar.form.otherNoteHint') : undefined}
        />
      </Card>
    </>
  )
}

export default AppointmentFields

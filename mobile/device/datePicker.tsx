import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useEffect, useEffectEvent, useState } from 'react'
import type { ComponentType } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet } from 'react-native'

import BottomSheet from '@/components/BottomSheet'
import Button from '@/components/Button'
import { useSchemeName } from '@/hooks/useTheme'

export interface DatePickerProps {
  title: string
  mode: 'date' | 'datetime'
  initialDate: Date
  minimumDate?: Date
  maximumDate?: Date
  onConfirm: (date: Date) => void
  onDismiss: () => void
}

/** Open while mounted. */
export type DatePickerComponent = ComponentType<DatePickerProps>

const IosDatePicker = ({
  title,
  initialDate,
  onConfirm,
  onDismiss,
  ...pickerProps
}: DatePickerProps) => {
  const { t, i18n } = useTranslation()
  const schemeName = useSchemeName()
  const [date, setDate] = useState(initialDate)

  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <DateTimePicker
        display="spinner"
        locale={i18n.language === 'de' ? 'de-DE' : 'en-GB'}
        themeVariant={schemeName}
        value={date}
        onValueChange={(_event, nextDate) => setDate(nextDate)}
        style={styles.picker}
        {...pickerProps}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(date)} />
    </BottomSheet>
  )
}

/** Android has no combined dialog, so mode `datetime` opens the time dialog after the date. */
const AndroidDatePicker = ({
  mode,
  initialDate,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DatePickerProps) => {
  const openDialogs = useEffectEvent(() => {
    const openTimeDialog = (date: Date): void =>
      DateTimePickerAndroid.open({
        mode: 'time',
        is24Hour: true,
        value: date,
        onValueChange: (_event, dateTime) => onConfirm(dateTime),
        onDismiss,
        onError: onDismiss,
      })
    DateTimePickerAndroid.open({
      mode: 'date',
      value: initialDate,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => (mode === 'date' ? onConfirm(date) : openTimeDialog(date)),
      onDismiss,
      onError: onDismiss,
    })
  })
  useEffect(() => openDialogs(), [])

  return null
}

export const NativeDatePicker: DatePickerComponent =
  Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
})

import { parseISO } from 'date-fns'
import { useState } from 'react'

import type { FieldFrameProps } from '@/components/FieldFrame'
import PickerField from '@/components/PickerField'
import { getDevice } from '@/device/registry'
import { toCalendarDate } from '@/utils/dates'
import { formatDate } from '@/utils/format'

interface DateFieldProps extends FieldFrameProps {
  /** A calendar date in mode `date`, an ISO timestamp in mode `datetime`. */
  value: string | null
  onChange: (value: string) => void
  onClear?: () => void
  mode?: 'date' | 'datetime'
  minimumDate?: Date
  maximumDate?: Date
}

const DateField = ({
  value,
  onChange,
  mode = 'date',
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateFieldProps) => {
  const [isOpen, setIsOpen] = useState(false)
  const { DatePicker } = getDevice()

  const confirmDate = (date: Date): void => {
    setIsOpen(false)
    onChange(mode === 'date' ? toCalendarDate(date) : date.toISOString())
  }

  return (
    <>
      <PickerField
        icon="calendar-blank-outline"
        displayValue={value ? formatDate(value, mode === 'date' ? 'medium' : 'dateTime') : null}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <DatePicker
          title={fieldProps.label}
          mode={mode}
          initialDate={value ? parseISO(value) : new Date()}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={confirmDate}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  )
}

export default DateField

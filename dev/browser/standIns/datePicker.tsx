import { format, parseISO } from 'date-fns'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import BottomSheet from '@/components/BottomSheet'
import Button from '@/components/Button'
import type { DatePickerProps } from '@/device/datePicker'

export const DatePickerStandIn = ({
  title,
  mode,
  initialDate,
  onConfirm,
  onDismiss,
}: DatePickerProps) => {
  const { t } = useTranslation()
  const [text, setText] = useState(
    format(initialDate, mode === 'date' ? 'yyyy-MM-dd' : "yyyy-MM-dd'T'HH:mm"),
  )

  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <input
        aria-label={title}
        type={mode === 'date' ? 'date' : 'datetime-local'}
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={{ padding: 14, fontSize: 16 }}
      />
      <Button
        label={t('common.done')}
        isDisabled={!text}
        onPress={() => onConfirm(parseISO(text))}
      />
    </BottomSheet>
  )
}

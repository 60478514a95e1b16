import { useController } from 'react-hook-form'
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form'

import TextField from '@/components/TextField'
import type { TextFieldProps } from '@/components/TextField'

interface FormTextFieldProps<TInput extends FieldValues, TOutput> extends TextFieldProps {
  control: Control<TInput, unknown, TOutput>
  name: FieldPathByValue<TInput, string>
}

/** A failed submit focuses the first invalid field, which scrolls it into view. */
const FormTextField = <TInput extends FieldValues, TOutput>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<TInput, TOutput>) => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name })

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  )
}

export default FormTextField

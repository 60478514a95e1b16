import { useState } from 'react'
import type { Ref } from 'react'
import { TextInput } from 'react-native'
import type { TextInputInstance, TextInputProps } from 'react-native'
import { KeyboardController } from 'react-native-keyboard-controller'

import FieldFrame from '@/components/FieldFrame'
import type { FieldFrameProps } from '@/components/FieldFrame'
import { layout, typography } from '@/config/theme'
import { useSelectionColors } from '@/hooks/useSelectionColors'
import { createThemedStyles, useColors } from '@/hooks/useTheme'

export interface TextFieldProps extends FieldFrameProps, TextInputProps {
  ref?: Ref<TextInputInstance>
}

/** With `returnKeyType="next"`, the return key moves to the next input. */
const TextField = ({
  label,
  error,
  hint,
  highlight,
  isReadOnly,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) => {
  const styles = useStyles()
  const colors = useColors()
  const selectionColors = useSelectionColors()
  const [isFocused, setIsFocused] = useState(false)
  const nextKeyProps: TextInputProps = {
    submitBehavior: 'submit',
    onSubmitEditing: () => KeyboardController.setFocusTo('next'),
  }

  return (
    <FieldFrame
      label={label}
      error={error}
      hint={hint}
      highlight={isFocused && !isReadOnly ? 'accent' : highlight}
      isReadOnly={isReadOnly}
      trailing={trailing}
    >
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        readOnly={isReadOnly}
        autoCorrect={inputProps.multiline ?? false}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSecondary}
        {...selectionColors}
        onFocus={(event) => {
          setIsFocused(true)
          onFocus?.(event)
        }}
        onBlur={(event) => {
          setIsFocused(false)
          onBlur?.(event)
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
        {...(inputProps.returnKeyType === 'next' && nextKeyProps)}
        {...inputProps}
      />
    </FieldFrame>
  )
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    ...typography.input,
    position: 'relative',
    flex: 1,
    minWidth: 0,
    minHeight: layout.controlHeight,
    paddingHorizontal: 14,
    paddingVertical: 14,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
}))

export default TextField

import { useTranslation } from 'react-i18next'
import { Keyboard, Pressable, StyleSheet } from 'react-native'

import AppText from '@/components/AppText'
import FieldFrame from '@/components/FieldFrame'
import type { FieldFrameProps } from '@/components/FieldFrame'
import Icon from '@/components/Icon'
import type { IconName } from '@/components/Icon'
import IconButton from '@/components/IconButton'
import { layout } from '@/config/theme'
import { useColors } from '@/hooks/useTheme'

interface PickerFieldProps extends FieldFrameProps {
  displayValue: string | null
  icon: IconName
  onPress: () => void
  onClear?: () => void
}

/** A field whose value is chosen in a sheet or a system picker. */
const PickerField = ({ displayValue, icon, onPress, onClear, ...frameProps }: PickerFieldProps) => {
  const { t } = useTranslation()
  const colors = useColors()
  const { label, isReadOnly } = frameProps
  const text = displayValue ?? (isReadOnly ? '' : t('common.select'))
  const isClearable = onClear && displayValue && !isReadOnly

  return (
    <FieldFrame {...frameProps}>
      <Pressable
        role="button"
        aria-label={text ? `${label}: ${text}` : label}
        disabled={isReadOnly}
        onPress={() => {
          Keyboard.dismiss()
          onPress()
        }}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <AppText variant="input" isSecondary={!displayValue} style={styles.value}>
          {text}
        </AppText>
        {!isReadOnly && !isClearable && <Icon name={icon} />}
      </Pressable>
      {isClearable && (
        <IconButton
          icon="close"
          color={colors.textSecondary}
          label={t('common.clear', { label })}
          onPress={onClear}
        />
      )}
    </FieldFrame>
  )
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: layout.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  value: { flex: 1 },
  pressed: { opacity: 0.6 },
})

export default PickerField

import { useTranslation } from 'react-i18next'
import { TextInput, View } from 'react-native'

import Icon from '@/components/Icon'
import IconButton from '@/components/IconButton'
import { layout, MAX_BAR_FONT_SCALE, typography } from '@/config/theme'
import { useSelectionColors } from '@/hooks/useSelectionColors'
import { createThemedStyles, useColors } from '@/hooks/useTheme'

interface SearchFieldProps {
  label: string
  value: string
  onChangeText: (text: string) => void
}

const SearchField = ({ label, value, onChangeText }: SearchFieldProps) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const colors = useColors()
  const selectionColors = useSelectionColors()

  return (
    <View style={styles.field}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        {...selectionColors}
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          label={t('common.clear', { label })}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 14,
    borderWidth: 1,
    borderRadius: layout.radius,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: layout.controlHeight,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}))

export default SearchField

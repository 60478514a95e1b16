import { Platform } from 'react-native'
import type { TextInputProps } from 'react-native'

import { useColors } from '@/hooks/useTheme'

const HIGHLIGHT_ALPHA_HEX = '4d'

/** iOS lightens `selectionColor` for the highlight. Android paints it as given, hiding the text. */
export const useSelectionColors = (): TextInputProps => {
  const { accent } = useColors()
  return {
    cursorColor: accent,
    selectionHandleColor: accent,
    selectionColor: Platform.OS === 'android' ? accent + HIGHLIGHT_ALPHA_HEX : accent,
  }
}

import { useWindowDimensions } from 'react-native'

const MIN_LARGE_FONT_SCALE = 1.3

/** True if the system's text size leaves no room for two columns of text. */
export const useHasLargeText = (): boolean =>
  useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE

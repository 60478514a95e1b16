import { StyleSheet, useColorScheme } from 'react-native'
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native'

import { colorsByScheme } from '@/config/theme'
import type { Colors } from '@/config/theme'

export const useSchemeName = (): 'light' | 'dark' =>
  useColorScheme() === 'dark' ? 'dark' : 'light'

export const useColors = (): Colors => colorsByScheme[useSchemeName()]

/** Builds a style sheet once per colour scheme and returns the hook that selects one. */
export const createThemedStyles = <T extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (colors: Colors) => T,
): (() => Readonly<T>) => {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(colorsByScheme.light)),
    dark: StyleSheet.create(buildStyles(colorsByScheme.dark)),
  }
  return function useStyles() {
    return stylesByScheme[useSchemeName()]
  }
}

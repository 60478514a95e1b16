import type { ReactNode } from 'react'
import { MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper'

import { useColors, useSchemeName } from '@/hooks/useTheme'

interface ThemeProviderProps {
  children: ReactNode
}

/** Themes react-native-paper and hosts its portals. */
const ThemeProvider = ({ children }: ThemeProviderProps) => {
  const colors = useColors()
  const baseTheme = useSchemeName() === 'dark' ? MD3DarkTheme : MD3LightTheme
  const paperColors = {
    ...baseTheme.colors,
    primary: colors.accent,
    surface: colors.surface,
    backdrop: colors.scrim,
  }

  return <PaperProvider theme={{ ...baseTheme, colors: paperColors }}>{children}</PaperProvider>
}

export default ThemeProvider

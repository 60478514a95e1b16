const lightColors = {
  accent: '#c2410c',
  onAccent: '#ffffff',
  header: '#c2410c',
  onHeader: '#ffffff',
  background: '#f5f5f4',
  surface: '#ffffff',
  surfaceMuted: '#fafaf9',
  border: '#e2dfdb',
  inputBorder: '#8c8680',
  text: '#1c1917',
  textSecondary: '#57534e',
  toast: '#292524',
  onToast: '#ffffff',
  pressed: 'rgba(28, 25, 23, 0.06)',
  scrim: 'rgba(28, 25, 23, 0.5)',
  shadow: 'rgba(28, 25, 23, 0.25)',
  // `text` is readable on `fill` and on the surface; `solid` is for bars and dots.
  tones: {
    accent: { text: '#c2410c', fill: '#feeee4', solid: '#c2410c' },
    neutral: { text: '#57534e', fill: '#eeecea', solid: '#a8a29e' },
    ok: { text: '#1b6b2f', fill: '#dff3e3', solid: '#2e9e4b' },
    notice: { text: '#8a4b00', fill: '#fdecc8', solid: '#e8960c' },
    defect: { text: '#b3261e', fill: '#fbdfde', solid: '#d93a30' },
    buyer: { text: '#0d5aa7', fill: '#d9e7f4', solid: '#0d5aa7' },
    seller: { text: '#6b3fa0', fill: '#ece3f7', solid: '#6b3fa0' },
  },
}

export type Colors = typeof lightColors
export type Tone = keyof Colors['tones']

const darkColors: Colors = {
  accent: '#fb923c',
  onAccent: '#2b1204',
  header: '#7c2d12',
  onHeader: '#ffffff',
  background: '#141210',
  surface: '#211e1b',
  surfaceMuted: '#1b1816',
  border: '#38332f',
  inputBorder: '#8c8680',
  text: '#f5f5f4',
  textSecondary: '#b8b2ac',
  toast: '#e7e5e4',
  onToast: '#1c1917',
  pressed: 'rgba(255, 255, 255, 0.08)',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.5)',
  tones: {
    accent: { text: '#fdab67', fill: '#43220f', solid: '#fb923c' },
    neutral: { text: '#c9c4be', fill: '#332f2b', solid: '#78716c' },
    ok: { text: '#8bdc9f', fill: '#17351f', solid: '#46b864' },
    notice: { text: '#f8c86b', fill: '#402d0b', solid: '#f0a826' },
    defect: { text: '#ffa8a1', fill: '#491b18', solid: '#f0625a' },
    buyer: { text: '#96c6f7', fill: '#162f49', solid: '#5ea6ee' },
    seller: { text: '#d0b3f5', fill: '#33234a', solid: '#af87e6' },
  },
}

export const colorsByScheme = { light: lightColors, dark: darkColors }

/** Colours of physical objects, which do not follow the colour scheme. */
export const objectColors = {
  paper: '#ffffff',
  ink: '#14213d',
  black: '#111111',
  plateBlue: '#003399',
  plateStars: '#ffcc00',
  tyre: '#292524',
  rim: '#d6d3d1',
  glass: '#dbeafe',
  headlight: '#fde68a',
  tailLight: '#dc2626',
  certificatePaper: '#e3efdc',
  certificatePrint: '#a9c4a0',
}

export const paintColors = {
  black: '#26272b',
  grey: '#5b6573',
  silver: '#b4bac2',
  white: '#f3f2ef',
  blue: '#1f5fbf',
  teal: '#0f7f76',
  green: '#3d7d3a',
  yellow: '#f0bf24',
  orange: '#e8721c',
  red: '#d32a2a',
  burgundy: '#98173c',
  brown: '#77523a',
}

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
}

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 42 },
  headline: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
  subtitle: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 23 },
  button: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 21 },
  input: { fontFamily: fonts.regular, fontSize: 16 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  pill: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
}

/** The largest text scale in bars that cannot scroll and would crowd out the content. */
export const MAX_BAR_FONT_SCALE = 1.4

export const layout = {
  radius: 10,
  screenPadding: 16,
  controlHeight: 52,
  tabBarHeight: 58,
  touchTarget: 44,
  maxContentWidth: 480,
}

/** The centred column that holds a screen's content. */
export const contentColumn = {
  width: '100%',
  maxWidth: layout.maxContentWidth,
  alignSelf: 'center',
} as const

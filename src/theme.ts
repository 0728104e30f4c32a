// Widgets, scripts and the PDF import this module, so it must not import react-native at runtime.

const INK = '#231A14';
const PAPER = '#FFFDF7';

/** Colours of saturated cards and illustration tiles, which stay pale in both themes. */
const fixedColors = {
  ink: INK,
  paper: PAPER,
  onPrimary: INK,
  onPrimarySecondary: '#4A3620',
  inkTrack: '#231A1429',
  cheeseTile: '#FFEFC6',
  charcuterieTile: '#FAE3D2',
  onTabBar: '#C2AF9A',
};

const lightPalette = {
  ...fixedColors,
  background: '#F8F1E2',
  surface: PAPER,
  surfaceMuted: '#EEE3CC',
  text: INK,
  textSecondary: '#665342',
  outline: INK,
  divider: '#DCCBAE',
  track: '#EEE3CC',
  fieldBorder: '#8F7A63',
  primary: '#F9B934',
  charcuterie: '#E8A87C',
  accent: '#2F5D9B',
  accentSurface: '#E1EAF7',
  paid: '#6E4796',
  paidSurface: '#EDE3F7',
  onPaid: PAPER,
  error: '#A8321F',
  errorSurface: '#FBE4DD',
  onError: PAPER,
  tabBar: INK,
  toast: INK,
  scrim: '#231A148C',
  shadow: INK,
  cardShadow: '#231A1424',
};

export type ColorName = keyof typeof lightPalette;
export type Palette = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const darkPalette: Palette = {
  ...fixedColors,
  background: '#16120E',
  surface: '#241D17',
  surfaceMuted: '#1C1712',
  text: '#F7EEDF',
  textSecondary: '#C2AF9A',
  outline: '#46392E',
  divider: '#46392E',
  track: '#3A2F26',
  fieldBorder: '#85725F',
  primary: '#FFC857',
  charcuterie: '#EBAA80',
  accent: '#8DB6F0',
  accentSurface: '#222D3D',
  paid: '#C4A2E8',
  paidSurface: '#332741',
  onPaid: INK,
  error: '#FF9480',
  errorSurface: '#3D211B',
  onError: INK,
  tabBar: '#241D17',
  toast: '#46392E',
  scrim: '#000000A6',
  shadow: '#00000000',
  cardShadow: '#00000000',
};

export const palettes: Record<ColorScheme, Palette> = { light: lightPalette, dark: darkPalette };

export const fontFamilies = {
  heading: 'BricolageGrotesque_700Bold',
  body: 'NunitoSans_400Regular',
  bodyStrong: 'NunitoSans_800ExtraBold',
  figure: 'SpaceGrotesk_700Bold',
} as const;

function createTextStyle(
  family: keyof typeof fontFamilies,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
) {
  return { fontFamily: fontFamilies[family], fontSize, lineHeight, letterSpacing };
}

export const typography = {
  display: createTextStyle('heading', 36, 42, -0.7),
  title: createTextStyle('heading', 25, 30, -0.3),
  heading: createTextStyle('heading', 19, 24),
  body: createTextStyle('body', 17, 24),
  bodyStrong: createTextStyle('bodyStrong', 17, 24),
  detail: createTextStyle('body', 15, 21),
  detailStrong: createTextStyle('bodyStrong', 15, 21),
  caption: createTextStyle('body', 13, 18),
  captionStrong: createTextStyle('bodyStrong', 13, 18),
  label: createTextStyle('bodyStrong', 11.5, 16, 1.1),
  figureHero: createTextStyle('figure', 52, 58, -1.5),
  figureLarge: createTextStyle('figure', 34, 40, -0.7),
  figure: createTextStyle('figure', 21, 26, -0.2),
  figureSmall: createTextStyle('figure', 17, 22),
};

export type TextVariant = keyof typeof typography;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 28 } as const;

export const radii = {
  field: 14,
  button: 16,
  card: 22,
  featuredCard: 26,
  sheet: 30,
  pill: 999,
} as const;

export const OUTLINE_WIDTH = 2;

export const shadowOffsets = { button: 3, card: 4, featuredCard: 5 } as const;

export type Elevation = keyof typeof shadowOffsets;

export const motion = {
  pressInMs: 90,
  pressOutMs: 160,
  fadeMs: 140,
  sheetSpring: { mass: 1, stiffness: 460, damping: 36, overshootClamping: true },
  indicatorSpring: { mass: 1, stiffness: 380, damping: 30 },
} as const;

/** Returns a `boxShadow` value without blur. Shadows are transparent in the dark palette. */
export function getBoxShadow(
  colors: Palette,
  elevation: Elevation,
  offset: number = shadowOffsets[elevation],
): string {
  return `${offset}px ${offset}px 0px ${elevation === 'card' ? colors.cardShadow : colors.shadow}`;
}

export interface ThemeOptions {
  colorScheme: ColorScheme;
  hasLargeControls: boolean;
  hapticsEnabled: boolean;
  isMotionReduced: boolean;
}

export interface Theme {
  colors: Palette;
  isDark: boolean;
  textScale: 1 | 1.25;
  /** The limit that TextScaleLimit sets on `textScale` times the system font scale. */
  maxTextScale?: number;
  targetSize: 44 | 56;
  hapticsEnabled: boolean;
  isMotionReduced: boolean;
}

export function createTheme({
  colorScheme,
  hasLargeControls,
  hapticsEnabled,
  isMotionReduced,
}: ThemeOptions): Theme {
  return {
    colors: palettes[colorScheme],
    isDark: colorScheme === 'dark',
    textScale: hasLargeControls ? 1.25 : 1,
    targetSize: hasLargeControls ? 56 : 44,
    hapticsEnabled,
    isMotionReduced,
  };
}

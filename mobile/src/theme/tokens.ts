import type { TextStyle } from 'react-native';
import type { MapPalette } from '../services/mapView';

export const WHITE = '#ffffff';
export const BLACK = '#000000';

const lightColors = {
  background: '#eef2f0',
  surface: '#ffffff',
  surfaceMuted: '#f3f6f4',
  /** A selected part that sits on `surfaceMuted`. */
  surfaceRaised: '#ffffff',
  text: '#18211d',
  textSecondary: '#59635e',
  textMuted: '#656e69',
  border: '#e1e7e4',
  /** The track of a switch that is off, and drag handles. */
  inactive: '#8a938e',
  accent: '#0a7f58',
  onAccent: '#ffffff',
  accentText: '#0a6f4d',
  accentSurface: '#e6f4ed',
  danger: '#c2352b',
  onDanger: '#ffffff',
  dangerSurface: '#fdeeec',
  warning: '#8a5a00',
  warningSurface: '#fdf3dc',
  favorite: '#c98300',
  inverseSurface: '#18211d',
  onInverse: '#eef1f0',
  inverseAccent: '#44c391',
  scrim: 'rgba(12, 18, 15, 0.45)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  background: '#14171a',
  surface: '#1b2023',
  surfaceMuted: '#232a2d',
  surfaceRaised: '#343d42',
  text: '#eef1f0',
  textSecondary: '#a8b0ad',
  textMuted: '#939b97',
  border: '#2c3338',
  inactive: '#687177',
  accent: '#44c391',
  onAccent: '#0b1f17',
  accentText: '#44c391',
  accentSurface: '#163528',
  danger: '#ff8a80',
  onDanger: '#2b0b08',
  dangerSurface: '#3b1d1b',
  warning: '#f2c261',
  warningSurface: '#382c10',
  favorite: '#e8a317',
  inverseSurface: '#343d42',
  onInverse: '#eef1f0',
  inverseAccent: '#6fdcb1',
  scrim: 'rgba(0, 0, 0, 0.62)',
};

export interface Theme {
  isDark: boolean;
  colors: Colors;
  /** Values for the `boxShadow` style. */
  shadows: Record<'card' | 'control' | 'floating' | 'dragged', string>;
  mapPalette: MapPalette;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  shadows: {
    card: '0 2px 6px rgba(0, 0, 0, 0.06)',
    control: '0 2px 6px rgba(0, 0, 0, 0.09)',
    floating: '0 8px 20px rgba(0, 0, 0, 0.07), 0 1px 4px rgba(0, 0, 0, 0.06)',
    dragged: '0 10px 30px rgba(0, 0, 0, 0.13)',
  },
  mapPalette: {
    land: '#e8efe9',
    park: '#d0e6d3',
    water: '#cfe0e8',
    road: '#ffffff',
    highway: '#ffffff',
    label: '#59635e',
    labelOutline: '#ffffff',
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  // A shadow is faint on a dark background, so floating parts also get a one-point outline.
  shadows: {
    card: '0 2px 6px rgba(0, 0, 0, 0.2)',
    control: `0 2px 6px rgba(0, 0, 0, 0.3), 0 0 0 1px ${darkColors.border}`,
    floating: `0 8px 20px rgba(0, 0, 0, 0.35), 0 0 0 1px ${darkColors.border}`,
    dragged: `0 10px 30px rgba(0, 0, 0, 0.5), 0 0 0 1px ${darkColors.border}`,
  },
  mapPalette: {
    land: '#1a2220',
    park: '#1a2e24',
    water: '#14283a',
    road: '#2a3235',
    highway: '#323b40',
    label: '#a8b0ad',
    labelOutline: '#14171a',
  },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { sm: 12, md: 16, card: 22, sheet: 30, pill: 999 } as const;

/** In milliseconds. */
export const durations = { fast: 120, normal: 160, slow: 220 } as const;

export const sizes = {
  touchTarget: 44,
  control: 50,
  icon: 20,
  smallIcon: 16,
  tabBar: 56,
  adSlot: 52,
  /** The maximum width of a screen's content. */
  column: 640,
  /** The window width from which the tablet layouts apply. */
  tabletBreakpoint: 720,
  mapPanel: 400,
} as const;

/** Each weight is its own family: `fontWeight` would make Android fall back to the system font. */
export const fonts = {
  regular: 'BricolageGrotesque-Regular',
  medium: 'BricolageGrotesque-Medium',
  semiBold: 'BricolageGrotesque-SemiBold',
  bold: 'BricolageGrotesque-Bold',
  mono: 'JetBrainsMono-Regular',
  monoSemiBold: 'JetBrainsMono-SemiBold',
} as const;

export const typography = {
  countdown: { fontFamily: fonts.bold, fontSize: 76, lineHeight: 82, letterSpacing: -2 },
  screenTitle: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 33, letterSpacing: -0.6 },
  sheetTitle: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 27, letterSpacing: -0.4 },
  cardTitle: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 23, letterSpacing: -0.2 },
  rowTitle: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21, letterSpacing: -0.1 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  input: { fontFamily: fonts.medium, fontSize: 16 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 16 },
  badgeLarge: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 21 },
  meta: { fontFamily: fonts.mono, fontSize: 12, lineHeight: 17 },
  time: { fontFamily: fonts.mono, fontSize: 14, lineHeight: 20 },
  timeStrong: { fontFamily: fonts.monoSemiBold, fontSize: 14, lineHeight: 20 },
  timeLarge: { fontFamily: fonts.monoSemiBold, fontSize: 20, lineHeight: 26 },
  monoInput: { fontFamily: fonts.monoSemiBold, fontSize: 15 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

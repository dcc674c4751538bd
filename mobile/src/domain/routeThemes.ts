import { FREE_ROUTE_COLORS, type RouteColor } from './routeColors';

export interface RouteTheme {
  name: string;
  description: string;
  isPremium: boolean;
  /** Each `hex` is lower case, and occurs in one theme only. */
  colors: readonly RouteColor[];
}

function definePremiumTheme(
  name: string,
  description: string,
  hexByColorName: Record<string, string>,
): RouteTheme {
  const colors = Object.entries(hexByColorName).map(([colorName, hex]) => ({
    name: colorName,
    hex,
  }));
  return { name, description, isPremium: true, colors };
}

export const STANDARD_ROUTE_THEME: RouteTheme = {
  name: 'Standard',
  description: 'the original seven',
  isPremium: false,
  colors: FREE_ROUTE_COLORS,
};

export const METRO_ROUTE_THEME = definePremiumTheme('Metro', 'bold and classic', {
  Scarlet: '#d9261c',
  Navy: '#1b2f9b',
  Emerald: '#00843d',
  Tangerine: '#f07d12',
  Cerulean: '#009ddc',
  Mulberry: '#9b1b64',
  Gold: '#f2c200',
});

const COAST_ROUTE_THEME = definePremiumTheme('Coast', 'sea, sand and sky', {
  Ocean: '#0b5a94',
  Coral: '#f26b5b',
  Lagoon: '#14b0ad',
  Sand: '#dcae55',
  Kelp: '#3a7d44',
  Urchin: '#7d3f7a',
  Periwinkle: '#8391f7',
});

const SUNSET_ROUTE_THEME = definePremiumTheme('Sunset', 'warm evening light', {
  Flame: '#d63c12',
  Dusk: '#3f51c4',
  Amber: '#f7a21b',
  Plum: '#7d2382',
  Rose: '#f2559b',
  Wine: '#7d1f2c',
  Twilight: '#22708a',
});

const WOODLAND_ROUTE_THEME = definePremiumTheme('Woodland', 'deep and earthy', {
  Pine: '#1b6650',
  Rust: '#b5481f',
  Ochre: '#d19a2a',
  Lake: '#2f6ca3',
  Moss: '#7fa336',
  Bramble: '#8e2f5f',
  Bark: '#5e4a3c',
});

export const NEON_ROUTE_THEME = definePremiumTheme('Neon', 'made for the dark', {
  Fuchsia: '#ff4fa3',
  Cyan: '#22c7f2',
  Blaze: '#ff8a2b',
  Violet: '#9333ea',
  Lime: '#a3e022',
  Cobalt: '#1a66ff',
  Mint: '#12dba4',
});

const SORBET_ROUTE_THEME = definePremiumTheme('Sorbet', 'soft pastels', {
  Strawberry: '#fa8ca6',
  Blueberry: '#85b0fa',
  Peach: '#ffa672',
  Pistachio: '#94d67f',
  Grape: '#cf94f0',
  Lemon: '#f2d75c',
  Spearmint: '#66d9d4',
});

export const PREMIUM_ROUTE_THEMES: readonly RouteTheme[] = [
  METRO_ROUTE_THEME,
  COAST_ROUTE_THEME,
  SUNSET_ROUTE_THEME,
  WOODLAND_ROUTE_THEME,
  NEON_ROUTE_THEME,
  SORBET_ROUTE_THEME,
];

export const ROUTE_THEMES: readonly RouteTheme[] = [...PREMIUM_ROUTE_THEMES, STANDARD_ROUTE_THEME];

export function hasThemeColor(theme: RouteTheme, color: string): boolean {
  return theme.colors.some(({ hex }) => hex === color.toLowerCase());
}

/** Returns the theme that has all of `colors`; `undefined` if none does, or `colors` is empty. */
export function findRouteTheme(colors: readonly string[]): RouteTheme | undefined {
  return colors.length === 0
    ? undefined
    : ROUTE_THEMES.find(theme => colors.every(color => hasThemeColor(theme, color)));
}

/**
 * Returns the Route Editor's swatches: the theme of `color` if the user may use it, or else the
 * standard one. `initialColor` comes first when the user could not otherwise return to it.
 */
export function listColorOptions(
  color: string,
  initialColor: string,
  isPremium: boolean,
): readonly RouteColor[] {
  const usableThemes = isPremium ? ROUTE_THEMES : [STANDARD_ROUTE_THEME];
  const { colors } =
    usableThemes.find(theme => hasThemeColor(theme, color)) ?? STANDARD_ROUTE_THEME;
  return usableThemes.some(theme => hasThemeColor(theme, initialColor))
    ? colors
    : [{ name: 'Original colour', hex: initialColor }, ...colors];
}

import { BLACK, WHITE, type Theme } from './tokens';

/** WCAG's minimum contrast ratios for text and for graphics. */
const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const MIX_STEP_COUNT = 20;

type Channels = [red: number, green: number, blue: number];

/** Every `color` parameter in this module is `#rrggbb`. */
function parseChannels(color: string): Channels {
  const parseChannel = (start: number): number => parseInt(color.slice(start, start + 2), 16);
  return [parseChannel(1), parseChannel(3), parseChannel(5)];
}

function linearizeChannel(channel: number): number {
  const value = channel / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function getLuminance(color: string): number {
  const [red, green, blue] = parseChannels(color);
  return (
    0.2126 * linearizeChannel(red) +
    0.7152 * linearizeChannel(green) +
    0.0722 * linearizeChannel(blue)
  );
}

/** Returns the WCAG contrast ratio, from 1 to 21. */
export function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Moves `color` towards `targetColor`; a `fraction` of 1 returns `targetColor`. */
export function mixColors(color: string, targetColor: string, fraction: number): string {
  const targetChannels = parseChannels(targetColor);
  const hexChannels = parseChannels(color).map((channel, index) => {
    const mixed = channel + ((targetChannels[index] ?? channel) - channel) * fraction;
    return Math.round(mixed).toString(16).padStart(2, '0');
  });
  return `#${hexChannels.join('')}`;
}

/** Returns white or black. One of the two reaches 4.5:1 on any `backgroundColor`. */
export function getTextColorOn(backgroundColor: string): string {
  return getContrastRatio(WHITE, backgroundColor) >= MIN_TEXT_CONTRAST ? WHITE : BLACK;
}

/** Lightens or darkens `color` until it reaches `minRatio` against `backgroundColor`. */
function ensureContrast(color: string, backgroundColor: string, minRatio: number): string {
  const targetColor = getTextColorOn(backgroundColor);
  for (let step = 0; step < MIX_STEP_COUNT; step += 1) {
    const candidate = mixColors(color, targetColor, step / MIX_STEP_COUNT);
    if (getContrastRatio(candidate, backgroundColor) >= minRatio) {
      return candidate;
    }
  }
  return targetColor;
}

/** Returns the shade of `routeColor` for lines and pins, visible on the theme's map and cards. */
export function getLineColor(routeColor: string, theme: Theme): string {
  const minRatio = theme.isDark ? MIN_TEXT_CONTRAST : MIN_GRAPHIC_CONTRAST;
  return ensureContrast(routeColor, theme.mapPalette.land, minRatio);
}

import { PREMIUM_ROUTE_THEMES } from '../domain/routeThemes';
import { getContrastRatio, getLineColor, getTextColorOn } from './contrast';
import { MAP_STYLES } from './mapStyles';

/** CIE76 distances. About 2.3 is just noticeable. */
const MIN_BADGE_DISTANCE = 25;
const MIN_LINE_DISTANCE = 18;

const MAP_THEMES = Object.values(MAP_STYLES).flatMap(({ name, light, dark }) => [
  { name: `${name}, light`, mapTheme: light },
  { name: `${name}, dark`, mapTheme: dark },
]);

/** Converts `#rrggbb` to CIELAB under D65. */
function toLab(color: string): number[] {
  const [red, green, blue] = [1, 3, 5]
    .map(start => parseInt(color.slice(start, start + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  const [x, y, z] = [
    (0.4124 * red! + 0.3576 * green! + 0.1805 * blue!) / 0.95047,
    0.2126 * red! + 0.7152 * green! + 0.0722 * blue!,
    (0.0193 * red! + 0.1192 * green! + 0.9505 * blue!) / 1.08883,
  ].map(value => (value > 0.008856 ? Math.cbrt(value) : 7.787 * value + 16 / 116));
  return [116 * y! - 16, 500 * (x! - y!), 200 * (y! - z!)];
}

function getDistance(first: string, second: string): number {
  const secondLab = toLab(second);
  return Math.hypot(...toLab(first).map((value, index) => value - secondLab[index]!));
}

function findClosePairs(colors: string[], minDistance: number, toShade = (hex: string) => hex) {
  return colors.flatMap((first, index) =>
    colors
      .slice(index + 1)
      .filter(second => getDistance(toShade(first), toShade(second)) < minDistance)
      .map(second => `${first} ${second}`),
  );
}

describe.each(PREMIUM_ROUTE_THEMES)('the route theme $name', theme => {
  const colors = theme.colors.map(({ hex }) => hex);

  test('every colour reaches 4.5:1 with its badge text', () => {
    expect(colors.filter(hex => getContrastRatio(hex, getTextColorOn(hex)) < 4.5)).toEqual([]);
  });

  test('its badges are distinguishable', () => {
    expect(findClosePairs(colors, MIN_BADGE_DISTANCE)).toEqual([]);
  });

  test('its lines are distinguishable on every map', () => {
    const closePairs = MAP_THEMES.flatMap(({ mapTheme }) =>
      findClosePairs(colors, MIN_LINE_DISTANCE, hex => getLineColor(hex, mapTheme)),
    );

    expect([...new Set(closePairs)]).toEqual([]);
  });
});

describe.each(MAP_THEMES)('the map style $name', ({ mapTheme }) => {
  const { land, label, labelOutline } = mapTheme.mapPalette;

  test('every theme’s lines reach 3:1 on its land', () => {
    const ratios = PREMIUM_ROUTE_THEMES.flatMap(theme => theme.colors).map(({ hex }) =>
      getContrastRatio(getLineColor(hex, mapTheme), land),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(3);
  });

  test('its labels reach 4.5:1 on the land and on their outline', () => {
    const ratios = [land, labelOutline].map(background => getContrastRatio(label, background));

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });
});

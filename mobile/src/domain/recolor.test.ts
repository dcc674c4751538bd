import fc from 'fast-check';
import { SEEDED } from '../../test/arbitraries';
import { buildNetwork, buildRoute, STOP_A, STOP_B, STOP_C } from '../../test/builders';
import { applyChanges } from './network';
import { assignThemeColors, planRecolor } from './recolor';
import { hasThemeColor, METRO_ROUTE_THEME, ROUTE_THEMES } from './routeThemes';

const colorArbitrary = fc.constantFrom(
  ...ROUTE_THEMES.flatMap(theme => theme.colors.slice(0, 3).map(({ hex }) => hex)),
);
const networkArbitrary = fc
  .array(fc.record({ color: colorArbitrary, stops: fc.subarray([STOP_A, STOP_B, STOP_C]) }), {
    maxLength: 16,
    size: 'max',
  })
  .map(routes => buildNetwork({ routes: routes.map(buildRoute) }));
const themeArbitrary = fc.constantFrom(...ROUTE_THEMES);

test('every route gets a colour of the theme', () => {
  fc.assert(
    fc.property(networkArbitrary, themeArbitrary, (network, theme) => {
      const colors = [...assignThemeColors(network, theme).values()];

      expect(colors.filter(color => hasThemeColor(theme, color))).toHaveLength(network.routes.size);
    }),
    SEEDED,
  );
});

test('routes that shared a colour still share one', () => {
  fc.assert(
    fc.property(networkArbitrary, themeArbitrary, (network, theme) => {
      const assigned = assignThemeColors(network, theme);
      const routes = [...network.routes.values()];

      const colorPairs = new Set(routes.map(({ id, color }) => `${color}${assigned.get(id)}`));

      expect(colorPairs.size).toBe(new Set(routes.map(route => route.color)).size);
    }),
    SEEDED,
  );
});

test('colours merge only once the theme has none left', () => {
  fc.assert(
    fc.property(networkArbitrary, themeArbitrary, (network, theme) => {
      const colorCount = new Set(Array.from(network.routes.values(), route => route.color)).size;

      const assignedColors = new Set(assignThemeColors(network, theme).values());

      expect(assignedColors.size).toBe(Math.min(colorCount, theme.colors.length));
    }),
    SEEDED,
  );
});

test('applying a theme a second time changes nothing', () => {
  fc.assert(
    fc.property(networkArbitrary, themeArbitrary, (network, theme) => {
      const themed = applyChanges(network, planRecolor(network, assignThemeColors(network, theme)));

      expect(planRecolor(themed, assignThemeColors(themed, theme))).toEqual([]);
    }),
    SEEDED,
  );
});

test('colours that differ only in case are one colour', () => {
  const routes = ['#aabbcc', '#AABBCC'].map(color => buildRoute({ color }));

  const assigned = assignThemeColors(buildNetwork({ routes }), METRO_ROUTE_THEME);

  expect([...assigned.values()]).toEqual(['#d9261c', '#d9261c']);
});

test('a repeated colour avoids the routes at the same stop', () => {
  const routes = [1, 2, 3, 4, 5, 6, 7, 8].map(number =>
    buildRoute({
      name: `Line ${number}`,
      color: `#00000${number}`,
      stops: number === 1 || number === 8 ? [STOP_A] : [STOP_B],
    }),
  );

  const colors = [...assignThemeColors(buildNetwork({ routes }), METRO_ROUTE_THEME).values()];

  expect([colors[0], colors[7]]).toEqual(['#d9261c', '#1b2f9b']);
});

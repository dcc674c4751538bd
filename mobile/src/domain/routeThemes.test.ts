import { findRouteTheme, listColorOptions, ROUTE_THEMES } from './routeThemes';

const BLUE = '#1f5fd6';
const SCARLET = '#d9261c';

function listFirstNames(...args: Parameters<typeof listColorOptions>): string[] {
  return listColorOptions(...args)
    .slice(0, 2)
    .map(({ name }) => name);
}

test.each(['hex', 'name'] as const)('no two theme colours have the same %s', field => {
  const values = ROUTE_THEMES.flatMap(theme => theme.colors.map(color => color[field]));

  expect(new Set(values).size).toBe(values.length);
});

test('findRouteTheme finds no theme for colours from two themes', () => {
  expect(findRouteTheme([BLUE, SCARLET])).toBeUndefined();
});

test('a subscriber gets the swatches of the selected colour’s theme', () => {
  expect(listFirstNames(SCARLET, BLUE, true)).toEqual(['Scarlet', 'Navy']);
});

test('after a lapse, a route’s Premium colour stays selectable without its theme', () => {
  expect(listFirstNames(SCARLET, SCARLET, false)).toEqual(['Original colour', 'Blue']);
});

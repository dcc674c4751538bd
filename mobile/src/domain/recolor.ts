import type { Route } from './model';
import type { Network, NetworkChange } from './network';
import { hasThemeColor, type RouteTheme } from './routeThemes';
import { compareByName } from './text';

export type ColorByRouteId = ReadonlyMap<string, string>;

/** Returns the routes by lower-case colour, in name order. */
export function groupRoutesByColor(routes: Network['routes']): Map<string, Route[]> {
  const groups = new Map<string, Route[]>();
  for (const route of [...routes.values()].sort(compareByName)) {
    const color = route.color.toLowerCase();
    groups.set(color, [...(groups.get(color) ?? []), route]);
  }
  return groups;
}

/** Returns the ids of the routes that share a stop with one of `routes`. */
function findAdjacentRouteIds(network: Network, routes: readonly Route[]): Set<string> {
  const stopIds = new Set(routes.flatMap(route => route.stopIds));
  return new Set([...stopIds].flatMap(stopId => network.routeIdsByStopId.get(stopId) ?? []));
}

/**
 * Returns a colour of `theme` for each route. Routes that share a colour still share one, and a
 * colour that is already in `theme` stays. Each other group takes the least used colour, preferring
 * those that no route at its stops has.
 */
export function assignThemeColors(network: Network, theme: RouteTheme): ColorByRouteId {
  const colorByRouteId = new Map<string, string>();
  const groupCounts = new Map(theme.colors.map(({ hex }) => [hex, 0]));
  const getGroupCount = (color: string): number => groupCounts.get(color) ?? 0;

  function assignColor(routes: readonly Route[], color: string): void {
    routes.forEach(route => colorByRouteId.set(route.id, color));
    groupCounts.set(color, getGroupCount(color) + 1);
  }

  function chooseColor(routes: readonly Route[]): string {
    const adjacentColors = new Set(
      Array.from(findAdjacentRouteIds(network, routes), id => colorByRouteId.get(id)),
    );
    const allColors = [...groupCounts.keys()];
    const unsharedColors = allColors.filter(color => !adjacentColors.has(color));
    return (unsharedColors.length > 0 ? unsharedColors : allColors).reduce((best, color) =>
      getGroupCount(color) < getGroupCount(best) ? color : best,
    );
  }

  const groups = [...groupRoutesByColor(network.routes)];
  groups
    .filter(([color]) => hasThemeColor(theme, color))
    .forEach(([color, routes]) => assignColor(routes, color));
  groups
    .filter(([color]) => !hasThemeColor(theme, color))
    .forEach(([, routes]) => assignColor(routes, chooseColor(routes)));
  return colorByRouteId;
}

/** Changes only the colours. It skips a route that is deleted or already has its colour. */
export function planRecolor(network: Network, colorByRouteId: ColorByRouteId): NetworkChange[] {
  return [...colorByRouteId].flatMap(([id, color]): NetworkChange[] => {
    const route = network.routes.get(id);
    return route && route.color !== color
      ? [{ kind: 'route', id, value: { ...route, color } }]
      : [];
  });
}

/** Restores the colours of `before`, on the routes that still have those of `appliedColors`. */
export function planRecolorUndo(
  network: Network,
  before: Network,
  appliedColors: ColorByRouteId,
): NetworkChange[] {
  const previousColors = [...before.routes.values()]
    .filter(({ id }) => network.routes.get(id)?.color === appliedColors.get(id))
    .map(({ id, color }) => [id, color] as const);
  return planRecolor(network, new Map(previousColors));
}

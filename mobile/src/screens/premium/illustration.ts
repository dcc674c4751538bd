import type { RoutePath } from '../../components/RouteMap/mapFeatures';

/** Each line's points as [x, y], in thousandths of a degree. */
const LINES = [
  [
    [0, 2],
    [6, 6.4],
    [12, 4.2],
    [19.5, 8.6],
  ],
  [
    [3.6, 10.6],
    [6, 6.4],
    [8.2, 0],
  ],
  [
    [10.6, 11],
    [12, 4.2],
    [20.2, 1.2],
  ],
] as const;

/** Returns an invented network with one line for each of the first three `colors`. */
export function buildIllustrationPaths(colors: readonly string[]): RoutePath[] {
  return colors.slice(0, LINES.length).map((color, index) => ({
    id: String(index),
    color,
    coordinates: (LINES[index] ?? []).map(([x, y]) => ({ lat: y / 1000, lng: x / 1000 })),
  }));
}

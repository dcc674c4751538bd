import type { MapLine } from '../../services/mapView';
import { getLineColor, mixColors } from '../../theme/contrast';
import type { Theme } from '../../theme/tokens';
import type { RoutePath } from './mapFeatures';

const LINE_WIDTH = 5;
const THIN_LINE_WIDTH = 3;
const MAX_FULL_WIDTH_PATH_COUNT = 12;
const DIMMED_FRACTION = 0.72;

interface LineColors {
  full: string;
  dimmed: string;
}

/** Keyed by theme, then by route colour: the contrast search is too slow to repeat on each pan. */
const colorCaches = new WeakMap<Theme, Map<string, LineColors>>();

function computeLineColors(routeColor: string, theme: Theme): LineColors {
  const full = getLineColor(routeColor, theme);
  return { full, dimmed: mixColors(full, theme.mapPalette.land, DIMMED_FRACTION) };
}

/** Returns the lines of `paths` in drawing order, without the paths that have under two points. */
export function toMapLines(paths: readonly RoutePath[], theme: Theme): MapLine[] {
  const { land, labelOutline } = theme.mapPalette;
  const dimmedPaths = paths.filter(path => path.isDimmed);
  const fullPaths = paths.filter(path => !path.isDimmed);
  const isCrowded = fullPaths.length > MAX_FULL_WIDTH_PATH_COUNT;
  const colorCache = colorCaches.get(theme) ?? new Map<string, LineColors>();
  colorCaches.set(theme, colorCache);
  return [...dimmedPaths, ...fullPaths]
    .filter(path => path.coordinates.length >= 2)
    .map(({ id, coordinates, color, isDimmed }) => {
      const lineColors = colorCache.get(color) ?? computeLineColors(color, theme);
      colorCache.set(color, lineColors);
      return {
        id,
        coordinates,
        color: isDimmed ? lineColors.dimmed : lineColors.full,
        casingColor: isDimmed ? land : labelOutline,
        width: isDimmed || isCrowded ? THIN_LINE_WIDTH : LINE_WIDTH,
      };
    });
}

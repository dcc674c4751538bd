import type { MapLine } from '../../services/mapView';
import { getLineColor, mixColors } from '../../theme/contrast';
import type { Theme } from '../../theme/tokens';
import type { RoutePath } from './mapFeatures';

const LINE_WIDTH = 5;
const THIN_LINE_WIDTH = 3;
const MAX_FULL_WIDTH_PATH_COUNT = 12;
const DIMMED_FRACTION = 0.72;

/** Returns the lines of `paths` in drawing order, without the paths that have under two points. */
export function toMapLines(paths: readonly RoutePath[], theme: Theme): MapLine[] {
  const { land, labelOutline } = theme.mapPalette;
  const dimmedPaths = paths.filter(path => path.isDimmed);
  const fullPaths = paths.filter(path => !path.isDimmed);
  const isCrowded = fullPaths.length > MAX_FULL_WIDTH_PATH_COUNT;
  return [...dimmedPaths, ...fullPaths]
    .filter(path => path.coordinates.length >= 2)
    .map(({ id, coordinates, color, isDimmed }) => {
      const lineColor = getLineColor(color, theme);
      return {
        id,
        coordinates,
        color: isDimmed ? mixColors(lineColor, land, DIMMED_FRACTION) : lineColor,
        casingColor: isDimmed ? land : labelOutline,
        width: isDimmed || isCrowded ? THIN_LINE_WIDTH : LINE_WIDTH,
      };
    });
}

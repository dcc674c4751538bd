import { memo, useMemo, type ReactElement } from 'react';
import { Polyline } from 'react-native-maps';
import type { MapLine } from '../../services/mapView';
import { toLatLng } from './coordinates';

/** The width of the outline on each side of the line. */
const CASING_WIDTH = 2;

export interface CasedLineProps extends MapLine {
  /** A line with a higher index is drawn above one with a lower index. */
  index: number;
}

/** Takes the fields of a line, so that an equal line in a new object does not render again. */
export const CasedLine = memo(function CasedLineView({
  coordinates,
  color,
  casingColor,
  width,
  index,
}: CasedLineProps): ReactElement {
  const points = useMemo(() => coordinates.map(toLatLng), [coordinates]);
  return (
    <>
      <Polyline
        coordinates={points}
        strokeColor={casingColor}
        strokeWidth={width + 2 * CASING_WIDTH}
        zIndex={2 * index}
      />
      <Polyline
        coordinates={points}
        strokeColor={color}
        strokeWidth={width}
        zIndex={2 * index + 1}
      />
    </>
  );
});

import { useMemo, type ReactElement } from 'react';
import { Polyline } from 'react-native-maps';
import type { MapLine } from '../../services/mapView';
import { toLatLng } from './coordinates';

/** The width of the outline on each side of the line. */
const CASING_WIDTH = 2;

export interface CasedLineProps {
  line: MapLine;
  /** A line with a higher index is drawn above one with a lower index. */
  index: number;
}

export function CasedLine({ line, index }: CasedLineProps): ReactElement {
  const coordinates = useMemo(() => line.coordinates.map(toLatLng), [line.coordinates]);
  return (
    <>
      <Polyline
        coordinates={coordinates}
        strokeColor={line.casingColor}
        strokeWidth={line.width + 2 * CASING_WIDTH}
        zIndex={2 * index}
      />
      <Polyline
        coordinates={coordinates}
        strokeColor={line.color}
        strokeWidth={line.width}
        zIndex={2 * index + 1}
      />
    </>
  );
}

import type { Coordinate } from '../../domain/model';
import type { MapPadding } from '../../services/mapView';

export interface RoutePath {
  id: string;
  /** The route's own colour. The map adjusts it to the theme. */
  color: string;
  coordinates: readonly Coordinate[];
  /** Fades the line, and draws it under the others. */
  isDimmed?: boolean;
}

export interface StopPinAppearance {
  /** `plain` is a ring, `numbered` is a disc with `number`, and `selected` has a halo. */
  variant?: 'plain' | 'numbered' | 'selected';
  /** A route's colour. Defaults to the accent. */
  color?: string;
  number?: number;
}

export interface MapPin extends StopPinAppearance {
  id: string;
  coordinate: Coordinate;
  /** The stop's name, for screen readers. */
  label: string;
}

export const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };

export function listCoordinates(
  paths: readonly RoutePath[],
  pins: readonly MapPin[],
): Coordinate[] {
  return [...paths.flatMap(path => path.coordinates), ...pins.map(pin => pin.coordinate)];
}

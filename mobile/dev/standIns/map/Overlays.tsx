import { useMemo, type ReactElement } from 'react';
import type { MapLine, MapMarker } from '../../../src/services/mapView';
import { projectCoordinate, projectPath, type Camera, type Viewport } from './camera';

const CASING_WIDTH = 1.5;

interface OverlayProps {
  camera: Camera;
  viewport: Viewport;
}

export function Line({ line, camera, viewport }: OverlayProps & { line: MapLine }): ReactElement {
  const coordinatesJson = useMemo(
    () => JSON.stringify(line.coordinates.map(({ lat, lng }) => ({ lat, lng }))),
    [line.coordinates],
  );
  const points = projectPath(line.coordinates, camera, viewport)
    .map(({ x, y }) => `${Math.round(x * 10) / 10},${Math.round(y * 10) / 10}`)
    .join(' ');
  return (
    <g
      className="map-line"
      data-testid="map-line"
      data-id={line.id}
      data-color={line.color}
      data-coordinates={coordinatesJson}
    >
      <polyline
        points={points}
        stroke={line.casingColor}
        strokeWidth={line.width + 2 * CASING_WIDTH}
      />
      <polyline points={points} stroke={line.color} strokeWidth={line.width} />
    </g>
  );
}

interface MarkerProps extends OverlayProps {
  marker: MapMarker;
  onPress?(markerId: string): void;
}

export function Marker({ marker, camera, viewport, onPress }: MarkerProps): ReactElement {
  const { x, y } = projectCoordinate(marker.coordinate, camera, viewport);
  return (
    <div
      className="map-marker"
      role="button"
      aria-label={marker.accessibilityLabel}
      data-testid="map-marker"
      data-id={marker.id}
      style={{ translate: `${x}px ${y}px` }}
      onClick={event => {
        event.stopPropagation();
        onPress?.(marker.id);
      }}
    >
      {marker.content}
    </div>
  );
}

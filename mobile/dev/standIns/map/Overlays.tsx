import { memo, useMemo, type ReactElement } from 'react';
import type { MapLine, MapMarker } from '../../../src/services/mapView';
import { projectCoordinate, projectPath, type Camera, type Viewport } from './camera';

const CASING_WIDTH = 1.5;
/** Chromium's compositor hangs on a layer that is scaled thousands of times. */
const MAX_LAYER_SCALE = 4;

interface OverlayProps {
  camera: Camera;
  viewport: Viewport;
}

function Line({ line, camera, viewport }: OverlayProps & { line: MapLine }): ReactElement {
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

function Marker({ marker, camera, viewport, onPress }: MarkerProps): ReactElement {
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

const MemoizedLine = memo(Line);
const MemoizedMarker = memo(Marker);

interface OverlaysProps extends OverlayProps {
  lines: readonly MapLine[];
  markers: readonly MapMarker[];
  /** The camera's last position at rest. During a gesture, it lags behind `camera`. */
  idleCamera: Camera;
  onMarkerPress?(markerId: string): void;
}

/** Follows a gesture with a CSS transform, because redrawing everything takes several frames. */
export function Overlays({
  lines,
  markers,
  idleCamera,
  camera,
  viewport,
  onMarkerPress,
}: OverlaysProps): ReactElement {
  const idleScale = camera.pixelsPerDegree / idleCamera.pixelsPerDegree;
  const drawnCamera = idleScale > MAX_LAYER_SCALE ? camera : idleCamera;
  const scale = camera.pixelsPerDegree / drawnCamera.pixelsPerDegree;
  const drawnCenter = projectCoordinate(drawnCamera.center, camera, viewport);
  const x = drawnCenter.x - viewport.center.x * scale;
  const y = drawnCenter.y - viewport.center.y * scale;
  return (
    <div className="map-layer" style={{ transform: `translate(${x}px, ${y}px) scale(${scale})` }}>
      <svg width="100%" height="100%" aria-hidden>
        {lines.map(line => (
          <MemoizedLine key={line.id} line={line} camera={drawnCamera} viewport={viewport} />
        ))}
      </svg>
      {markers.map(marker => (
        <MemoizedMarker
          key={marker.id}
          marker={marker}
          camera={drawnCamera}
          viewport={viewport}
          onPress={onMarkerPress}
        />
      ))}
    </div>
  );
}
